import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import { takeBack } from '@domain/commands/returns';
import type { Booking } from '@domain/rental';
import { tagMismatch } from '@domain/tags';
import { Button } from '@app/components/Button';
import { ActionRow, Row } from '@app/components/Row';
import { Screen } from '@app/components/Screen';
import { ScrollBody } from '@app/components/ScrollBody';
import { Step } from '@app/components/Step';
import { Tag, Text } from '@app/components/Text';
import {
  LOST_CASE_ACTION,
  LostCaseDialog,
  SettlementRows,
  withBooking,
} from '@app/features/rentals';
import { ScanButton, TagVerify, useTagCapture } from '@app/features/tags';
import { useAnnouncement } from '@app/hooks/useAnnouncement';
import { useCommand } from '@app/hooks/useCommand';
import { useSchemaForm } from '@app/hooks/useSchemaForm';
import { useToday } from '@app/hooks/useToday';
import type { Routes } from '@app/navigation/routes';
import { useFinish } from '@app/navigation/useFinish';

import { ConditionStep } from '../components/ConditionStep';
import { OutcomeStep } from '../components/OutcomeStep';
import { blankReturn, type ReturnDraft, returnSchema } from '../returnForm';

export const ReturnScreen = withBooking<Routes['Return']>(ReturnInspection);

function ReturnInspection({
  booking,
  reading: initialReading,
}: Routes['Return'] & { booking: Booking }) {
  const { id: rentalId, accessoriesOut: wentOut } = booking;
  const { tag } = booking.caseTerms;
  const run = useCommand();
  const finish = useFinish();
  const today = useToday();
  const [reading, setReading] = useState(initialReading);
  const [isLostDialogOpen, setLostDialogOpen] = useState(false);
  const form = useSchemaForm(returnSchema(wentOut), blankReturn(wentOut));
  const draft = useWatch({ control: form.control }) as ReturnDraft;
  useAnnouncement(reading && `${tag} verified`);

  const capture = useTagCapture(`Scan the tag on ${tag}`, (read, refuse) => {
    const reason = tagMismatch(tag, read);
    if (reason) refuse({ reason });
    else setReading(read);
    return !reason;
  });

  const save = form.handleSubmit(async ({ accessoriesIn, ...inspection }) => {
    if (
      reading &&
      (await run(takeBack, { rentalId, reading, inspection, accessoriesIn }))
    ) {
      finish.atRental(rentalId);
    }
  });

  const step = { form, draft, wentOut, isLocked: !reading };
  return (
    <Screen
      title="Return inspection"
      hasUnsavedChanges={form.formState.isDirty}
      bottomBar={
        reading ? (
          <Button label="Save return" onPress={save} />
        ) : (
          <ScanButton capture={capture} />
        )
      }
    >
      <ScrollBody>
        {reading ? (
          <Step number={1} title="Verify tag" isDone>
            <Row
              icon="check"
              tone="green"
              title={
                <Text role="alert">
                  <Tag>{tag}</Tag> verified
                </Text>
              }
              detail={`${booking.traveller} · ${booking.destination}`}
            />
            <SettlementRows rental={booking} returnedOn={today} />
          </Step>
        ) : (
          <TagVerify
            step={1}
            tag={tag}
            capture={capture}
            hint="It must be the case that went out."
          >
            <ActionRow
              {...LOST_CASE_ACTION}
              onPress={() => setLostDialogOpen(true)}
            />
          </TagVerify>
        )}
        <ConditionStep {...step} />
        <OutcomeStep {...step} />
      </ScrollBody>
      {capture.overlays}
      {isLostDialogOpen && (
        <LostCaseDialog
          rentalId={rentalId}
          onSaved={() => finish.atRental(rentalId)}
          onDismiss={() => setLostDialogOpen(false)}
        />
      )}
    </Screen>
  );
}
