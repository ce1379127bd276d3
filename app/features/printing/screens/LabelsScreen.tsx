import { useState } from 'react';

import type { Id } from '@domain/fields';
import { inTagOrder } from '@domain/lookups';
import { plural } from '@domain/plural';
import { FORMAT_NAMES, TAG_FORMATS, type TagFormat } from '@domain/tags';
import { Button } from '@app/components/Button';
import { ChoiceRow } from '@app/components/ChoiceRow';
import { Group } from '@app/components/Group';
import { byId, GroupedList, listGroup } from '@app/components/GroupedList';
import { Screen } from '@app/components/Screen';
import { SegmentedRow } from '@app/components/Segmented';
import { Tag } from '@app/components/Text';
import { useFileTask } from '@app/hooks/useFileTask';
import type { ScreenProps } from '@app/navigation/routes';
import { useRecords } from '@app/store/hooks';

import { LabelPreview } from '../components/LabelPreview';
import { MisfitsDialog } from '../components/MisfitsDialog';
import { labelSheets } from '../labelSheets';
import { LABEL_STOCK, LABELS_PER_SHEET, type Paper } from '../labelStock';
import { type MadeLabels, makeLabels } from '../makeLabels';

const FORMATS = TAG_FORMATS.map(value => ({
  value,
  label: FORMAT_NAMES[value],
}));
const PAPERS = (['A4', 'Letter'] as const).map(value => ({
  value,
  label: value,
}));

export function LabelsScreen({ route }: ScreenProps<'Labels'>) {
  const cases = inTagOrder(useRecords().cases);
  const runFileTask = useFileTask();
  const [chosen, setChosen] = useState(new Set(route.params.caseIds));
  const [format, setFormat] = useState<TagFormat>('qr');
  const [paper, setPaper] = useState<Paper>('A4');
  const [incomplete, setIncomplete] = useState<MadeLabels>();

  const tags = cases.filter(({ id }) => chosen.has(id)).map(({ tag }) => tag);
  const previewTag = tags[0] ?? cases[0]?.tag;
  const hasAll = tags.length === cases.length;

  function toggle(id: Id) {
    const next = new Set(chosen);
    if (!next.delete(id)) next.add(id);
    setChosen(next);
  }

  function print({ labels }: MadeLabels) {
    setIncomplete(undefined);
    return runFileTask('Preparing the sheets', files =>
      files.print(labelSheets(labels, paper)),
    );
  }

  async function draw() {
    const made = await runFileTask('Drawing labels', (_, report) =>
      makeLabels(tags, format, paper, report),
    );
    if (made?.misfits.length === 0) await print(made);
    else setIncomplete(made);
  }

  return (
    <Screen
      title="Print labels"
      bottomBar={
        <Button
          icon="printer-outline"
          label={`Print ${plural(tags.length, 'label')}`}
          disabled={tags.length === 0}
          onPress={draw}
        />
      }
    >
      <GroupedList
        header={
          <>
            {previewTag !== undefined && (
              <LabelPreview tag={previewTag} format={format} paper={paper} />
            )}
            <Group
              title="Sheet"
              footnote={`${LABELS_PER_SHEET} labels a sheet, as on ${LABEL_STOCK[paper].product}. Print at actual size.`}
            >
              <SegmentedRow
                label="Code"
                segments={FORMATS}
                value={format}
                onChange={setFormat}
              />
              <SegmentedRow
                label="Paper"
                segments={PAPERS}
                value={paper}
                onChange={setPaper}
              />
              <ChoiceRow
                role="checkbox"
                label="All cases"
                checked={hasAll}
                onPress={() =>
                  setChosen(new Set(hasAll ? [] : cases.map(byId)))
                }
              />
            </Group>
          </>
        }
        groups={[
          listGroup({
            title: 'Cases',
            items: cases,
            keyOf: byId,
            render: ({ id, tag }) => (
              <ChoiceRow
                role="checkbox"
                label={tag}
                title={<Tag>{tag}</Tag>}
                checked={chosen.has(id)}
                onPress={() => toggle(id)}
              />
            ),
          }),
        ]}
      />
      {incomplete && (
        <MisfitsDialog
          {...incomplete}
          onPrintRest={() => print(incomplete)}
          onDismiss={() => setIncomplete(undefined)}
        />
      )}
    </Screen>
  );
}
