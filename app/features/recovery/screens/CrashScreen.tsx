import { View } from 'react-native';
import type { FallbackProps } from 'react-error-boundary';

import { Button } from '@app/components/Button';
import { EmptyState } from '@app/components/EmptyState';
import { Frame } from '@app/components/Frame';
import { Group } from '@app/components/Group';
import { Row } from '@app/components/Row';
import { ScrollBody } from '@app/components/ScrollBody';
import { layout } from '@app/theme/metrics';

export function CrashScreen({ error, resetErrorBoundary }: FallbackProps) {
  return (
    <View role="main" style={layout.fill}>
      <Frame
        title="Valise"
        bottomBar={
          <Button label="Back to Journeys" onPress={resetErrorBoundary} />
        }
      >
        <ScrollBody>
          <EmptyState
            icon="alert-circle-outline"
            tone="amber"
            message="This screen could not be shown."
            detail="Everything that was saved is safe."
          />
          <Group>
            <Row
              icon="information-outline"
              title="What happened"
              detail={String(error)}
            />
          </Group>
        </ScrollBody>
      </Frame>
    </View>
  );
}
