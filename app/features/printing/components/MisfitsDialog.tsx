import { groupBy } from '@domain/groupBy';
import { plural } from '@domain/plural';
import { Dialog, DialogBlock } from '@app/components/overlays/Dialog';
import { Detail, Tag, Text } from '@app/components/Text';

import type { MadeLabels } from '../makeLabels';

interface Props extends MadeLabels {
  onPrintRest: () => unknown;
  onDismiss: () => void;
}

export function MisfitsDialog({
  labels,
  misfits,
  onPrintRest,
  onDismiss,
}: Props) {
  return (
    <Dialog
      title={`${plural(misfits.length, 'tag')} can’t be printed`}
      message="Choose QR instead: it fits every tag."
      confirm={
        labels.length > 0
          ? { label: 'Print the rest', onPress: onPrintRest }
          : undefined
      }
      onDismiss={onDismiss}
    >
      {[...groupBy(misfits, ({ problem }) => problem)].map(
        ([problem, alike]) => (
          <DialogBlock key={problem}>
            <Text>
              <Tag>{alike.map(({ tag }) => tag).join('\n')}</Tag>
            </Text>
            <Detail colour="red">{problem}</Detail>
          </DialogBlock>
        ),
      )}
    </Dialog>
  );
}
