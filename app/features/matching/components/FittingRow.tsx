import { StyleSheet, View } from 'react-native';

import { CATEGORY_NAMES } from '@domain/case';
import type { FittingCase } from '@domain/matching';
import { estimatedTotal } from '@domain/money';
import { RowButton } from '@app/components/Button';
import { Chip } from '@app/components/Chip';
import { IconTile } from '@app/components/Icon';
import { CATEGORY_LOOKS } from '@app/components/looks';
import { Meter } from '@app/components/Meter';
import { RowFrame } from '@app/components/Row';
import { Detail, Tag, Text } from '@app/components/Text';
import { useMoney } from '@app/store/hooks';
import { layout } from '@app/theme/metrics';

interface Props extends FittingCase {
  needL: number;
  days: number;
  onChoose: () => unknown;
}

export function FittingRow({
  suitcase,
  oversized,
  needL,
  days,
  onChoose,
}: Props) {
  const { tag, category, capacityL, dailyRate } = suitcase;
  const { icon, tone } = CATEGORY_LOOKS[category];
  const money = useMoney();
  return (
    <RowFrame lead={<IconTile name={icon} tone={tone} />}>
      <View style={[layout.wrapping, styles.top]}>
        <Text>
          <Tag>{tag}</Tag>
        </Text>
        {oversized ? (
          <Chip label="Oversized" tone="amber" />
        ) : (
          <Chip label="Good fit" tone="green" />
        )}
        <Text variant="strong" style={styles.total}>
          {money(estimatedTotal(dailyRate, days))}
        </Text>
      </View>
      <Detail>
        {CATEGORY_NAMES[category]} · {capacityL} L · {money(dailyRate)} a day
      </Detail>
      <View style={[layout.inline, styles.bottom]}>
        <View style={styles.fullness}>
          <Meter label="Space used" value={needL / capacityL} />
          <Detail>{Math.round((100 * needL) / capacityL)}% full</Detail>
        </View>
        <RowButton
          label="Choose"
          aria-label={`Choose ${tag}`}
          onPress={onChoose}
        />
      </View>
    </RowFrame>
  );
}

const styles = StyleSheet.create({
  top: { marginTop: 10 },
  total: { marginLeft: 'auto' },
  bottom: { marginTop: 4, marginBottom: 12, gap: 12 },
  fullness: { flex: 1, gap: 4, paddingTop: 8 },
});
