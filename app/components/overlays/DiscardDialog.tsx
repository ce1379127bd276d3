import { Dialog } from './Dialog';

interface Props {
  onDiscard: () => unknown;
  onKeepEditing: () => void;
}

export function DiscardDialog({ onDiscard, onKeepEditing }: Props) {
  return (
    <Dialog
      title="Discard changes?"
      message="What you entered here has not been saved."
      dismissLabel="Keep editing"
      onDismiss={onKeepEditing}
      confirm={{ label: 'Discard', tone: 'red', onPress: onDiscard }}
    />
  );
}
