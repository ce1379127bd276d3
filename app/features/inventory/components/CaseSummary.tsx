import { StyleSheet, View } from 'react-native';

import type { CaseStatus } from '@domain/availability';
import {
  type Case,
  CATEGORY_NAMES,
  formatPieces,
  getFlagNames,
} from '@domain/case';
import { Chip } from '@app/components/Chip';
import { Group } from '@app/components/Group';
import { IconTile } from '@app/components/Icon';
import { CASE_STATUS_TONES, CATEGORY_LOOKS } from '@app/components/looks';
import { Row } from '@app/components/Row';
import { Detail, Heading, Tag } from '@app/components/Text';
import { useMoney } from '@app/store/hooks';
import { layout, MARGIN } from '@app/theme/metrics';

export function CaseSummary({
  suitcase,
  status,
}: {
  suitcase: Case;
  status: CaseStatus;
}) {
  const { tag, category, depositNote, pieces } = suitcase;
  const { icon, tone } = CATEGORY_LOOKS[category];
  const money = useMoney();
  const flagNames = getFlagNames(suitcase).filter(name => name !== status);
  return (
    <Group>
      <View style={[layout.inline, styles.head]}>
        <IconTile name={icon} tone={tone} size={52} />
        <View style={styles.headText}>
          <View style={layout.wrapping}>
            <Heading level={2} variant="title">
              <Tag>{tag}</Tag>
            </Heading>
            <Chip label={status} tone={CASE_STATUS_TONES[status]} />
          </View>
          <View style={layout.wrapping}>
            <Detail>{CATEGORY_NAMES[category]}</Detail>
            {flagNames.map(name => (
              <Chip key={name} label={name} />
            ))}
          </View>
        </View>
      </View>
      <Row title="Capacity" value={`${suitcase.capacityL} L`} />
      <Row title="Daily rate" value={money(suitcase.dailyRate)} />
      {depositNote !== '' && <Row title="Deposit note" detail={depositNote} />}
      {pieces.length > 0 && (
        <Row title="Included pieces" detail={formatPieces(pieces)} />
      )}
    </Group>
  );
}

const styles = StyleSheet.create({
  head: { gap: 12, padding: MARGIN },
  headText: { flex: 1, gap: 4 },
});
