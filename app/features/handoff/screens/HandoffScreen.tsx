import { useWatch } from 'react-hook-form';

import { handoffObstacle } from '@domain/availability';
import { MAX_QUANTITY } from '@domain/case';
import { handOut } from '@domain/commands/handoff';
import {
  accessoriesSchema,
  type Booking,
  paperworkSchema,
} from '@domain/rental';
import { IconButton } from '@app/components/Button';
import { StepperField } from '@app/components/fields/StepperField';
import { TextField } from '@app/components/fields/TextField';
import { ToggleField } from '@app/components/fields/ToggleField';
import { Row } from '@app/components/Row';
import { Screen } from '@app/components/Screen';
import { ScrollBody } from '@app/components/ScrollBody';
import { Step } from '@app/components/Step';
import { usePrintAgreement } from '@app/features/printing';
import { HandoffNotice, withBooking } from '@app/features/rentals';
import { ScanButton, TagVerify, useTagCapture } from '@app/features/tags';
import { useCommand } from '@app/hooks/useCommand';
import { useSchemaForm } from '@app/hooks/useSchemaForm';
import { useToday } from '@app/hooks/useToday';
import { useFinish } from '@app/navigation/useFinish';
import { useRecords } from '@app/store/hooks';

export const HandoffScreen = withBooking(Handoff);

const depositSchema = paperworkSchema.pick({
  depositAmount: true,
  depositNote: true,
});

function Handoff({ booking }: { booking: Booking }) {
  const records = useRecords();
  const run = useCommand();
  const finish = useFinish();
  const printAgreement = usePrintAgreement();
  const obstacle = handoffObstacle(records, booking, useToday());
  const { tag } = booking.caseTerms;
  const { pieces = [], depositNote } = records.cases.get(booking.caseId) ?? {};

  const form = useSchemaForm(
    paperworkSchema,
    {
      depositAmount: '',
      depositNote: '',
      agreementSigned: false,
      accessoriesOut: pieces,
    },
    'onChange',
  );
  const typed = useWatch({ control: form.control });
  const hasDeposit = depositSchema.safeParse(typed).success;
  const isCounted = accessoriesSchema.safeParse(typed.accessoriesOut).success;

  function whatUnlocks(): string | undefined {
    if (obstacle) return 'Find another case to unlock this step.';
    if (!hasDeposit)
      return 'Enter the deposit and tick the agreement to unlock this step.';
    if (!typed.agreementSigned)
      return 'Tick the agreement to unlock this step.';
    return isCounted ? undefined : 'Correct the counts to unlock this step.';
  }
  const lock = whatUnlocks();

  const capture = useTagCapture(
    `Scan the tag on ${tag}`,
    async (reading, refuse) => {
      const paperwork = paperworkSchema.parse(form.getValues());
      const isOut = await run(
        handOut,
        { rentalId: booking.id, paperwork, reading },
        refuse,
      );
      if (isOut) finish.atRental(booking.id);
      return isOut;
    },
  );

  return (
    <Screen
      title="Handoff"
      hasUnsavedChanges={form.formState.isDirty}
      actions={
        <IconButton
          label="Print agreement"
          icon="printer-outline"
          onPress={form.handleSubmit(paperwork =>
            printAgreement({ ...booking, ...paperwork }),
          )}
        />
      }
      bottomBar={<ScanButton capture={capture} isLocked={!!lock} />}
    >
      <ScrollBody>
        {obstacle && <HandoffNotice booking={booking} obstacle={obstacle} />}
        <Step
          number={1}
          title="Deposit agreement"
          isDone={hasDeposit && typed.agreementSigned}
          footnote={depositNote && `This case: ${depositNote}`}
        >
          <TextField
            form={form}
            name="depositAmount"
            label="Deposit amount"
            unit={records.settings.currency}
            placeholder="Required"
            keyboard="decimal"
            next="depositNote"
            autoFocus
          />
          <TextField
            form={form}
            name="depositNote"
            label="Deposit note"
            placeholder="Optional"
          />
          <ToggleField
            form={form}
            name="agreementSigned"
            role="checkbox"
            label="Agreement signed on paper"
          />
        </Step>
        <Step number={2} title="Pieces" isDone={isCounted}>
          {pieces.map(({ name }, index) => (
            <StepperField
              key={name}
              form={form}
              name={`accessoriesOut.${index}.qty`}
              label={name}
              max={MAX_QUANTITY}
            />
          ))}
          {pieces.length === 0 && (
            <Row
              title="This case has no pieces to count."
              titleColour="secondary"
            />
          )}
        </Step>
        <TagVerify
          step={3}
          tag={tag}
          capture={capture}
          isLocked={!!lock}
          hint={lock ?? `A matching tag hands it out to ${booking.traveller}.`}
        />
      </ScrollBody>
      {capture.overlays}
    </Screen>
  );
}
