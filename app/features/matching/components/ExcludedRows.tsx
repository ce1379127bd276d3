import { StyleSheet, View } from 'react-native';

import { closeRental } from '@domain/commands/returns';
import { formatDay } from '@domain/dates';
import { groupBy } from '@domain/groupBy';
import {
  type ExcludedCase,
  type Exclusion,
  rentalToClose,
} from '@domain/matching';
import { Button } from '@app/components/Button';
import { Icon } from '@app/components/Icon';
import { CATEGORY_LOOKS } from '@app/components/looks';
import { Row } from '@app/components/Row';
import { Tappable } from '@app/components/Tappable';
import { Tag, Text } from '@app/components/Text';
import { useCommand } from '@app/hooks/useCommand';

interface ToggleProps {
  excluded: ExcludedCase[];
  isOpen: boolean;
  onPress: () => void;
}

export function ExcludedToggle({ excluded, isOpen, onPress }: ToggleProps) {
  const kinds = excluded.flatMap(({ exclusions }) => [
    ...new Set(exclusions.map(({ kind }) => kind)),
  ]);
  const summary = [...groupBy(kinds, kind => kind)]
    .map(([kind, { length }]) => `${length}\u00A0${kind}`)
    .join(' · ');
  return (
    <Tappable
      aria-label="Excluded cases"
      accessibilityHint={summary}
      aria-expanded={isOpen}
      onPress={onPress}
    >
      <Row
        title="Excluded cases"
        detail={!isOpen && summary}
        end={
          <>
            <Text colour="secondary">{excluded.length}</Text>
            <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} />
          </>
        }
      />
    </Tappable>
  );
}

const inBrief = (exclusion: Exclusion) =>
  exclusion.kind === 'handed out'
    ? `handed out, due ${formatDay(exclusion.rental.returnDate)}`
    : exclusion.kind;

export function ExcludedRow({ suitcase, exclusions }: ExcludedCase) {
  const run = useCommand();
  const returned = rentalToClose(exclusions);
  return (
    <Row
      icon={CATEGORY_LOOKS[suitcase.category].icon}
      title={<Tag>{suitcase.tag}</Tag>}
      detail={[...new Set(exclusions.map(inBrief))].join(' · ')}
      end={<Text colour="secondary">{suitcase.capacityL} L</Text>}
      below={
        returned && (
          <View style={styles.offer}>
            <Button
              kind="tinted"
              small
              label={`Close the rental of ${returned.traveller}`}
              onPress={() => run(closeRental, returned.id)}
            />
          </View>
        )
      }
    />
  );
}

const styles = StyleSheet.create({ offer: { marginBottom: 12 } });
