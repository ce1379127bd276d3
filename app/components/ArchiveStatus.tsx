import { plural } from '@domain/plural';
import type { ArchiveReading } from '@app/hooks/useArchive';

import { Group } from './Group';
import { Meter } from './Meter';
import { Notice } from './Notice';
import { Detail } from './Text';

/** How a reading of the archive is going, when there is anything to say. */
export function ArchiveStatus({
  reading,
}: {
  reading: ArchiveReading<unknown>;
}) {
  const { status, progress, damagedPages, more } = reading;
  return (
    <>
      {damagedPages > 0 && (
        <Notice
          tone="amber"
          message={`Some past records are left out, because of ${plural(damagedPages, 'damaged page')} in the archive. Open work is not affected. An earlier backup may still hold them.`}
        />
      )}
      {status === 'failed' && (
        <Notice
          message="The archive could not be read."
          actions={[{ label: 'Try again', onPress: more }]}
        />
      )}
      {status === 'reading' && progress > 0 && (
        <Group padded>
          <Detail>Looking through the archive…</Detail>
          <Meter label="Archive read" value={progress} />
        </Group>
      )}
    </>
  );
}
