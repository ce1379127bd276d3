import { useState } from 'react';

import { tagSchema } from '@domain/fields';
import { caseWithTag } from '@domain/lookups';
import { rentalAtHand } from '@domain/rentalAtHand';
import { excerpt, type TagReading, withoutReaderPrefix } from '@domain/tags';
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

  /** Only a reading proves that the case is here, so only a reading starts its return. */
  function open(tag: string, reading?: TagReading): boolean {
    const caseId = caseWithTag(records, tag)?.id;
    if (!caseId) return false;
    const rental = rentalAtHand(records, caseId, today);
    if (!rental) stack.navigate('Case', { caseId });
    else if (reading && rental.status === 'handed_out')
      stack.navigate('Return', { rentalId: rental.id, reading });
    else stack.navigate('Rental', { rentalId: rental.id });
    return true;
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
      if (!open(reading.tag, reading)) setUnknownTag(reading.tag);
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

  return {
    scan: capture.scan,
    openTyped: (typed: string) =>
      open(typed) || open(withoutReaderPrefix(typed)),
    overlays,
  };
}
