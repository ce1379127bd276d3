import { formatPieces } from '@domain/case';
import { failedParts, PARTS, type ReturnOutcome } from '@domain/inspection';
import { ENDING_NAMES } from '@domain/rental';
import { ChoiceRow } from '@app/components/ChoiceRow';
import { TextField } from '@app/components/fields/TextField';
import { Step } from '@app/components/Step';

import { assess, type StepProps } from '../returnForm';

export function OutcomeStep({ form, draft, wentOut, isLocked }: StepProps) {
  const { outcome, missing } = assess(draft, wentOut);
  const hasFailed = failedParts(draft).length > 0;
  const isSuggested = !hasFailed && missing.length > 0;
  const isDecided =
    outcome === 'exception' ||
    draft.picked !== undefined ||
    PARTS.every(part => draft[part] !== undefined);

  const option = (value: ReturnOutcome) => ({
    role: 'radio' as const,
    label: ENDING_NAMES[value],
    checked: isDecided && outcome === value,
    onPress: () => form.setValue('picked', value, { shouldDirty: true }),
  });

  return (
    <Step
      number={3}
      title="Outcome"
      footnote={isLocked ? 'Verify the tag to unlock this step.' : undefined}
    >
      <ChoiceRow
        {...option('clean')}
        detail={hasFailed ? 'A check failed' : undefined}
        disabled={isLocked || hasFailed}
      />
      <ChoiceRow
        {...option('exception')}
        detail={
          isSuggested
            ? `Suggested: ${formatPieces(missing)} did not come back. Holds the case`
            : 'Holds the case'
        }
        disabled={isLocked}
      />
      {outcome === 'exception' && (
        <TextField
          form={form}
          name="reason"
          label="Reason"
          placeholder="Required"
          multiline
        />
      )}
    </Step>
  );
}
