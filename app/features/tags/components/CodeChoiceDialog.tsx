import { type Code, excerpt, FORMAT_NAMES } from '@domain/tags';
import { Dialog } from '@app/components/overlays/Dialog';
import { LinkRow } from '@app/components/Row';
import { Tag } from '@app/components/Text';

interface Props {
  codes: Code[];
  onPick: (code: Code) => unknown;
  onDismiss: () => void;
}

export function CodeChoiceDialog({ codes, onPick, onDismiss }: Props) {
  return (
    <Dialog
      title="Several codes found"
      message="Pick the one that is the case’s tag."
      onDismiss={onDismiss}
    >
      {codes.map(code => (
        <LinkRow
          key={code.value}
          title={<Tag>{excerpt(code.value)}</Tag>}
          detail={
            code.format === 'unsupported'
              ? 'Another kind of code'
              : FORMAT_NAMES[code.format]
          }
          onPress={() => onPick(code)}
        />
      ))}
    </Dialog>
  );
}
