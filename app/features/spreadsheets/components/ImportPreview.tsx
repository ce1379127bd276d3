import { useState } from 'react';
import { View } from 'react-native';

import { importCases } from '@domain/commands/cases';
import { groupBy } from '@domain/groupBy';
import { formatCount, plural } from '@domain/plural';
import { Button } from '@app/components/Button';
import { Chip } from '@app/components/Chip';
import { Group } from '@app/components/Group';
import { GroupedList, listGroup } from '@app/components/GroupedList';
import { useFeedback } from '@app/components/overlays/Feedback';
import { Screen } from '@app/components/Screen';
import { Detail, Text } from '@app/components/Text';
import { useCommand } from '@app/hooks/useCommand';
import { useFinish } from '@app/navigation/useFinish';
import { useServices } from '@app/services/Services';
import { useRecords } from '@app/store/hooks';
import { layout } from '@app/theme/metrics';

import type { Mapping } from '../mapping';
import { planImport, type PlannedRow } from '../planImport';
import type { Table } from '../readTable';
import { ColumnsGroup } from './ColumnsGroup';
import { PreviewRow, VERDICTS } from './PreviewRow';

interface Props {
  fileName: string;
  table: Table;
  initialPreview: { mapping: Mapping; plan: PlannedRow[] };
  onChooseFile: () => unknown;
}

export function ImportPreview({
  fileName,
  table,
  initialPreview,
  onChooseFile,
}: Props) {
  const { newId } = useServices();
  const { toast, withProgress } = useFeedback();
  const run = useCommand();
  const finish = useFinish();
  const records = useRecords();
  const [{ mapping, plan }, setPreview] = useState(initialPreview);
  const byVerdict = groupBy(plan, row => row.verdict);
  const toSave = plan.filter(row => 'details' in row);

  async function changeMapping(newMapping: Mapping) {
    const newPlan = await withProgress('Checking the rows', reportProgress =>
      planImport(table, newMapping, records, reportProgress),
    );
    setPreview({ mapping: newMapping, plan: newPlan });
  }

  async function confirm() {
    const edits = toSave.map(({ id = newId(), details }) => ({ id, details }));
    if (!(await withProgress('Importing cases', () => run(importCases, edits))))
      return;
    finish.back();
    toast(`Imported ${plural(edits.length, 'case')}.`);
  }

  return (
    <Screen
      title="Import cases"
      bottomBar={
        <>
          <Button kind="tinted" label="Choose file" onPress={onChooseFile} />
          <Button
            label={`Import ${plural(toSave.length, 'case')}`}
            disabled={toSave.length === 0}
            onPress={confirm}
          />
        </>
      }
    >
      <GroupedList
        header={
          <>
            <Group padded>
              <Text variant="strong">{fileName}</Text>
              <View style={layout.wrapping}>
                {VERDICTS.map(({ verdict, tone }) => {
                  const count = byVerdict.get(verdict)?.length;
                  return (
                    count && (
                      <Chip
                        key={verdict}
                        label={`${formatCount(count)} ${verdict}`}
                        tone={tone}
                      />
                    )
                  );
                })}
              </View>
              <Detail>Nothing is saved until you confirm.</Detail>
            </Group>
            <ColumnsGroup
              table={table}
              mapping={mapping}
              onChange={newMapping => void changeMapping(newMapping)}
            />
          </>
        }
        groups={VERDICTS.map(({ verdict, title, ...look }) =>
          listGroup({
            title,
            items: byVerdict.get(verdict) ?? [],
            keyOf: row => String(row.line),
            render: row => <PreviewRow row={row} {...look} />,
          }),
        )}
      />
    </Screen>
  );
}
