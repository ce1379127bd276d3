import { saveSettings } from '@domain/commands/settings';
import { countCasesOut } from '@domain/lookups';
import { plural } from '@domain/plural';
import { settingsSchema } from '@domain/settings';
import { Button } from '@app/components/Button';
import { TextField } from '@app/components/fields/TextField';
import { LargeTitle } from '@app/components/Frame';
import { Group } from '@app/components/Group';
import { useFeedback } from '@app/components/overlays/Feedback';
import { Screen } from '@app/components/Screen';
import { ScrollBody } from '@app/components/ScrollBody';
import { BackupGroup } from '@app/features/backup';
import { EraseGroup } from '@app/features/recovery';
import { useCommand } from '@app/hooks/useCommand';
import { useSchemaForm } from '@app/hooks/useSchemaForm';
import { useRecords } from '@app/store/hooks';

import { About } from '../components/About';

export function SettingsScreen() {
  const records = useRecords();
  const run = useCommand();
  const { toast } = useFeedback();
  const form = useSchemaForm(settingsSchema, records.settings, 'onChange');
  const { isDirty } = form.formState;
  const casesOut = countCasesOut(records);

  const save = form.handleSubmit(async settings => {
    if (!(await run(saveSettings, settings))) return;
    form.reset(settings);
    toast('Settings saved.');
  });

  return (
    <Screen
      hasUnsavedChanges={isDirty}
      bottomBar={isDirty && <Button label="Save settings" onPress={save} />}
    >
      <ScrollBody>
        <LargeTitle>Settings</LargeTitle>
        <Group
          title="Counter"
          footnote="The name and terms are printed on each rental agreement."
        >
          <TextField
            form={form}
            name="counterName"
            label="Counter name"
            placeholder="Optional"
            keyboard="name"
            next="currency"
          />
          <TextField
            form={form}
            name="currency"
            label="Currency symbol"
            placeholder="Required"
            keyboard="name"
            next="terms"
          />
          <TextField
            form={form}
            name="terms"
            label="Agreement terms"
            placeholder="Optional"
            multiline
          />
        </Group>
        <Group
          title="Space needed"
          footnote="A journey needs 5 L plus these, rounded up."
        >
          <TextField
            form={form}
            name="litresPerDay"
            label="Litres per clothing day"
            keyboard="decimal"
            next="litresPerShoe"
          />
          <TextField
            form={form}
            name="litresPerShoe"
            label="Litres per shoe pair"
            keyboard="decimal"
            next="litresPerTech"
          />
          <TextField
            form={form}
            name="litresPerTech"
            label="Litres per tech item"
            keyboard="decimal"
          />
        </Group>
        <BackupGroup />
        <EraseGroup
          warning={
            casesOut > 0
              ? `${plural(casesOut, 'case')} ${casesOut === 1 ? 'is' : 'are'} out, and you will no longer know with whom.`
              : 'No cases are out.'
          }
        />
        <About />
      </ScrollBody>
    </Screen>
  );
}
