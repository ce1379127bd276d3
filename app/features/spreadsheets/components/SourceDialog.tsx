import { useForm } from 'react-hook-form';

import { excerpt } from '@domain/tags';
import { ChoiceRow } from '@app/components/ChoiceRow';
import { TextField } from '@app/components/fields/TextField';
import { Dialog } from '@app/components/overlays/Dialog';

import { COLUMNS, type Field } from '../caseColumns';
import { columnName, type Source } from '../mapping';
import type { Table } from '../readTable';

interface Props {
  field: Field;
  table: Table;
  source: Source | undefined;
  onChoose: (source: Source | undefined) => void;
  onDismiss: () => void;
}

export function SourceDialog({
  field,
  table: { headers, rows },
  source,
  onChoose,
  onDismiss,
}: Props) {
  const form = useForm({
    defaultValues: { value: source && 'value' in source ? source.value : '' },
  });
  const chooseValue = form.handleSubmit(({ value }) => onChoose({ value }));
  const canShareValue = field !== 'tag';
  return (
    <Dialog
      title={COLUMNS[field].header}
      message={
        canShareValue
          ? 'Give every row the same value, or pick a column.'
          : 'Pick the column that holds it.'
      }
      confirm={
        canShareValue ? { label: 'Use value', onPress: chooseValue } : undefined
      }
      onDismiss={onDismiss}
    >
      {canShareValue && (
        <TextField
          form={form}
          name="value"
          label="Value for all rows"
          placeholder="Type it"
          next={chooseValue}
        />
      )}
      {headers.map((_, column) => (
        <ChoiceRow
          key={column}
          role="radio"
          label={excerpt(columnName(headers, column))}
          detail={excerpt(rows[0]?.cells[column] ?? '')}
          checked={!!source && 'column' in source && source.column === column}
          onPress={() => onChoose({ column })}
        />
      ))}
      <ChoiceRow
        role="radio"
        label="Not in the file"
        detail="Existing cases keep what they have."
        checked={!source}
        onPress={() => onChoose(undefined)}
      />
    </Dialog>
  );
}
