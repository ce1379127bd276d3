import { useState } from 'react';

import type { Refusal } from '@domain/command';
import { chooseCase, swapCase } from '@domain/commands/bookings';
import { tripLength } from '@domain/dates';
import type { Id } from '@domain/fields';
import { caseWithTag } from '@domain/lookups';
import { matchCases } from '@domain/matching';
import { excerpt } from '@domain/tags';
import { type Action, IconButton } from '@app/components/Button';
import { EmptyState } from '@app/components/EmptyState';
import { GoneScreen } from '@app/components/GoneScreen';
import { GroupedList, listGroup } from '@app/components/GroupedList';
import { Screen } from '@app/components/Screen';
import { useTagCapture } from '@app/features/tags';
import { useCommand } from '@app/hooks/useCommand';
import type { ScreenProps } from '@app/navigation/routes';
import { useFinish } from '@app/navigation/useFinish';
import { useRecords } from '@app/store/hooks';

import { ExcludedRow, ExcludedToggle } from '../components/ExcludedRows';
import { FittingRow } from '../components/FittingRow';
import { NeedCard } from '../components/NeedCard';

/** Chooses a case for a draft, or swaps the case of an Assigned rental. */
export function MatcherScreen({ navigation, route }: ScreenProps<'Matcher'>) {
  const { rentalId } = route.params;
  const records = useRecords();
  const run = useCommand();
  const finish = useFinish();
  const [showsExcluded, setShowsExcluded] = useState(false);
  const rental = records.rentals.get(rentalId);
  const [isSwap] = useState(rental?.status === 'assigned');

  async function choose(caseId: Id, onRefusal?: (refusal: Refusal) => void) {
    const isChosen = await run(
      isSwap ? swapCase : chooseCase,
      { rentalId, caseId },
      onRefusal,
    );
    if (isChosen) finish.atRental(rentalId);
    return isChosen;
  }

  const capture = useTagCapture('Scan the case in hand', ({ tag }, refuse) => {
    const suitcase = caseWithTag(records, tag);
    if (suitcase) return choose(suitcase.id, refuse);
    refuse({
      reason: `No case has the tag ${excerpt(tag)}. Scan another, or add it in Inventory.`,
    });
    return false;
  });

  if (!rental) return <GoneScreen record="Rental" />;
  const { need, fitting, excluded } = matchCases(records, rental);
  const days = tripLength(rental);

  const adjust: Action = {
    label: 'Adjust journey',
    onPress: () => navigation.popTo('Intake', { rentalId }),
  };
  const addCase: Action = {
    label: 'Add case',
    onPress: () => navigation.navigate('CaseEditor'),
  };

  return (
    <Screen
      title={isSwap ? 'Swap case' : 'Choose a case'}
      actions={
        <IconButton
          label="Scan tag"
          icon="barcode-scan"
          onPress={capture.scan}
        />
      }
    >
      <GroupedList
        initialRowCount={5}
        header={
          <>
            <NeedCard journey={rental} need={need} />
            {fitting.length === 0 && (
              <EmptyState
                icon="bag-suitcase-off-outline"
                message="No case fits. Adjust the journey or add a case."
                actions={isSwap ? [addCase] : [adjust, addCase]}
              />
            )}
          </>
        }
        groups={[
          listGroup({
            title: 'Available',
            items: fitting,
            keyOf: ({ suitcase }) => suitcase.id,
            render: match => (
              <FittingRow
                {...match}
                needL={need.total}
                days={days}
                onChoose={() => choose(match.suitcase.id)}
              />
            ),
          }),
          listGroup({
            items:
              excluded.length === 0
                ? []
                : ['toggle' as const, ...(showsExcluded ? excluded : [])],
            keyOf: item => (item === 'toggle' ? item : item.suitcase.id),
            render: item =>
              item === 'toggle' ? (
                <ExcludedToggle
                  excluded={excluded}
                  isOpen={showsExcluded}
                  onPress={() => setShowsExcluded(!showsExcluded)}
                />
              ) : (
                <ExcludedRow {...item} />
              ),
          }),
        ]}
      />
      {capture.overlays}
    </Screen>
  );
}
