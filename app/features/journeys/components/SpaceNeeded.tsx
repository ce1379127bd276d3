import { StyleSheet, View } from 'react-native';
import { useWatch } from 'react-hook-form';

import { type journeySchema, packingSchema } from '@domain/rental';
import { neededVolume } from '@domain/volume';
import { Detail, Text } from '@app/components/Text';
import type { FormOf } from '@app/hooks/useSchemaForm';
import { useSettings } from '@app/store/hooks';

export function SpaceNeeded({ form }: { form: FormOf<typeof journeySchema> }) {
  const settings = useSettings();
  const { data: packing } = packingSchema.safeParse(
    useWatch({ control: form.control }),
  );
  return (
    <View accessible aria-live="polite" style={styles.need}>
      <Detail>Space needed</Detail>
      <Text variant="title">
        {packing ? `${neededVolume(packing, settings).total} L` : '–'}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ need: { paddingRight: 24 } });
