import { useState } from 'react';

import { type Id, tagSchema } from '@domain/fields';
import { caseWithTag, findCaseByTypedTag } from '@domain/lookups';
import { rentalAtHand } from '@domain/rentalAtHand';
import { excerpt, type TagReading } from '@domain/tags';
import { Dialog } from '@app/components/overlays/Dialog';
import { useTagCapture } from '@app/features/tags';
import { useToday } from '@app/hooks/useToday';
import { useStack } from '@app/navigation/routes';
import { useRecords } from '@app/store/hooks';

/** Goes from a tag to whatever its case needs next. Render its `overlays`. */
export function useTagLookup() {
  const stack = useStack();
  const records = useRecords();
  const today = useToday();
  const [unknownTag, setUnknownTag] = useState<string>();

  /** Starts a return only with a `reading`, which proves that the case is at the counter. */
  function openCase(caseId: Id, reading?: TagReading) {
    const rental = rentalAtHand(records, caseId, today);
    if (!rental) stack.navigate('Case', { caseId });
    else if (reading && rental.status === 'handed_out')
      stack.navigate('Return', { rentalId: rental.id, reading });
    else stack.navigate('Rental', { rentalId: rental.id });
  }

  /** Returns whether `input` is the tag of a case. */
  function openTypedTag(input: string): boolean {
    const suitcase = findCaseByTypedTag(records, input);
    if (suitcase) openCase(suitcase.id);
    return suitcase !== undefined;
  }

  const capture = useTagCapture(
    'Scan the tag on any case',
    (reading, refuse) => {
      if (!tagSchema.safeParse(reading.tag).success) {
        refuse({
          reason: `That code is not a tag. It reads ${excerpt(reading.tag)}`,
        });
        return false;
      }
      const suitcase = caseWithTag(records, reading.tag);
      if (suitcase) openCase(suitcase.id, reading);
      else setUnknownTag(reading.tag);
      return true;
    },
  );

  function addCase() {
    setUnknownTag(undefined);
    stack.navigate('CaseEditor', { tag: unknownTag });
  }

  const overlays = (
    <>
      {capture.overlays}
      {unknownTag !== undefined && (
        <Dialog
          title="Not in the inventory"
          message={`No case has the tag ${unknownTag}.`}
          confirm={{ label: 'Add case', onPress: addCase }}
          onDismiss={() => setUnknownTag(undefined)}
        />
      )}
    </>
  );

  return { scan: capture.scan, openTypedTag, overlays };
}
