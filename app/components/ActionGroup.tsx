import type { Action } from './Button';
import { Group } from './Group';
import { ActionRow } from './Row';

export function ActionGroup({ actions }: { actions: Action[] }) {
  return (
    <Group title="Manage">
      {actions.map(action => (
        <ActionRow key={action.label} {...action} />
      ))}
    </Group>
  );
}
