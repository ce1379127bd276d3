import { Group } from '@app/components/Group';
import { LinkRow } from '@app/components/Row';
import { useStack } from '@app/navigation/routes';

/** Leads a counter with no cases to its first. */
export function FirstRun() {
  const stack = useStack();
  return (
    <Group title="Set up the counter">
      <LinkRow
        icon="plus"
        tone="accent"
        title="Add your first case"
        detail="A journey needs a case to match."
        onPress={() => stack.navigate('CaseEditor')}
      />
      <LinkRow
        icon="file-import-outline"
        tone="accent"
        title="Import a stock list"
        detail="Many cases at once, from a CSV file."
        onPress={() => stack.navigate('Import')}
      />
    </Group>
  );
}
