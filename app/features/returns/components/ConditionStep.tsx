import { MAX_QUANTITY } from '@domain/case';
import { PARTS } from '@domain/inspection';
import { StepperField } from '@app/components/fields/StepperField';
import { HeaderAction } from '@app/components/Group';
import { Step } from '@app/components/Step';
import { Detail } from '@app/components/Text';

import { assess, type StepProps } from '../returnForm';
import { PartCheck } from './PartCheck';

export function ConditionStep(props: StepProps) {
  const { form, draft, wentOut, isLocked } = props;
  const { missing } = assess(draft, wentOut);

  function passUncheckedParts() {
    const uncheckedParts = PARTS.filter(part => draft[part] === undefined);
    for (const part of uncheckedParts) {
      form.setValue(part, 'pass', { shouldDirty: true });
      form.clearErrors(part);
    }
  }

  return (
    <Step
      number={2}
      title="Condition"
      accessory={
        <HeaderAction
          label="All pass"
          onPress={passUncheckedParts}
          disabled={isLocked}
        />
      }
      footnote={isLocked ? 'Verify the tag to unlock this step.' : undefined}
    >
      {PARTS.map(part => (
        <PartCheck key={part} part={part} {...props} />
      ))}
      {wentOut.map(({ name, qty }, index) => {
        const short = missing.find(piece => piece.name === name);
        return (
          <StepperField
            key={name}
            form={form}
            name={`accessoriesIn.${index}.qty`}
            label={name}
            detail={
              <Detail colour={short ? 'amber' : 'secondary'}>
                {qty} went out{short && ` · ${short.qty} missing`}
              </Detail>
            }
            max={MAX_QUANTITY}
            disabled={isLocked}
          />
        );
      })}
    </Step>
  );
}
