import { Button } from '@app/components/Button';
import { EmptyState } from '@app/components/EmptyState';
import { Group } from '@app/components/Group';
import { Notice } from '@app/components/Notice';
import { ActionRow } from '@app/components/Row';
import { Screen } from '@app/components/Screen';
import { ScrollBody } from '@app/components/ScrollBody';
import { useFilePicker } from '@app/hooks/useFilePicker';
import { useRecords } from '@app/store/hooks';

import { ImportPreview } from '../components/ImportPreview';
import { recogniseColumns } from '../mapping';
import { planImport } from '../planImport';
import { readTable, TABLE_LIMITS } from '../readTable';
import { useExports } from '../useExports';

export function ImportScreen() {
  const records = useRecords();
  const { pick, picked, problem } = useFilePicker(
    'Reading the file',
    async (file, reportProgress) => {
      const table = await readTable(file);
      const mapping = recogniseColumns(table.headers, table.rows);
      const plan = await planImport(table, mapping, records, reportProgress);
      return { table, preview: { mapping, plan } };
    },
  );
  const { saveTemplate } = useExports();

  if (picked)
    return (
      <ImportPreview
        fileName={picked.file.name}
        table={picked.content.table}
        initialPreview={picked.content.preview}
        onChooseFile={pick}
      />
    );
  return (
    <Screen
      title="Import cases"
      bottomBar={
        <Button icon="file-outline" label="Choose file" onPress={pick} />
      }
    >
      <ScrollBody>
        {!!problem && <Notice message={problem} />}
        <Group>
          <EmptyState
            icon="file-import-outline"
            message="Bring in a stock list saved as CSV."
            detail="You will see what is new, changed and refused before anything is saved. A tag that you already have updates its case."
          />
        </Group>
        <Group footnote={`One row for each case, up to ${TABLE_LIMITS}.`}>
          <ActionRow
            label="Save a template"
            icon="table-arrow-down"
            tone="accent"
            onPress={saveTemplate}
          />
        </Group>
      </ScrollBody>
    </Screen>
  );
}
