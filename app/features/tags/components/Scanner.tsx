import { StatusBar, StyleSheet, View } from 'react-native';
import type { ReactNode } from 'react';

import { IconButton } from '@app/components/Button';
import { Frame } from '@app/components/Frame';
import { Group } from '@app/components/Group';
import { Overlay } from '@app/components/overlays/Overlay';
import { layout } from '@app/theme/metrics';
import { DARK, PaletteContext } from '@app/theme/palette';

import { OtherWays, type OtherWaysProps } from './OtherWays';
import { Viewfinder, type ViewfinderProps } from './Viewfinder';

interface Props extends ViewfinderProps, OtherWaysProps {
  notice: ReactNode;
  onClose: () => void;
}

/** The full-screen camera. It is dark in either theme, to keep the eye on the picture. */
export function Scanner({
  notice,
  onClose,
  onChoosePhoto,
  onEnterManually,
  ...viewfinder
}: Props) {
  return (
    <Overlay label="Scanner" onDismiss={onClose}>
      <PaletteContext value={DARK}>
        <StatusBar barStyle="light-content" />
        <Frame
          title="Scanner"
          lead={<IconButton label="Cancel" icon="close" onPress={onClose} />}
        >
          <Viewfinder {...viewfinder} />
          <View style={[layout.column, styles.below]}>
            {notice}
            <Group>
              <OtherWays
                onChoosePhoto={onChoosePhoto}
                onEnterManually={onEnterManually}
              />
            </Group>
          </View>
        </Frame>
      </PaletteContext>
    </Overlay>
  );
}

const styles = StyleSheet.create({ below: { paddingBottom: 16 } });
