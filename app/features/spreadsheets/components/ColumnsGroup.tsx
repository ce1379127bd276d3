import { useState } from 'react';

import { excerpt } from '@domain/tags';
import { Group, HeaderAction } from '@app/components/Group';
import { LinkRow, Row } from '@app/components/Row';

import { COLUMNS, type Field, FIELDS } from '../caseColumns';
import {
  columnName,
  getUnusedHeaders,
  type Mapping,
  type Source,
} from '../mapping';
import type { Table } from '../readTable';
import { SourceDialog } from './SourceDialog';

interface Props {
  table: Table;
  mapping: Mapping;
  onChange: (mapping: Mapping) => void;
}

const ESSENTIAL: Field[] = ['tag', 'category', 'capacityL', 'dailyRate'];

/** Where each field comes from. Folded away when all that a case needs was found. */
export function ColumnsGroup({ table, mapping, onChange }: Props) {
  const [isOpen, setOpen] = useState(ESSENTIAL.some(field => !mapping[field]));
  const [editing, setEditing] = useState<Field>();
  const unusedHeaders = getUnusedHeaders(table.headers, mapping).map(excerpt);
  const footnote =
    unusedHeaders.length > 0
      ? `Not imported: ${unusedHeaders.join(', ')}.`
      : undefined;

  function describe(source: Source | undefined): string {
    if (!source) return 'Not in the file';
    return excerpt(
      'value' in source
        ? `“${source.value}” for all`
        : columnName(table.headers, source.column),
    );
  }

  if (!isOpen) {
    return (
      <Group
        title="Columns"
        footnote={footnote}
        accessory={
          <HeaderAction label="Change" onPress={() => setOpen(true)} />
        }
      >
        <Row
          icon="check"
          tone="green"
          title={`Found ${Object.keys(mapping).length} of the ${FIELDS.length} fields`}
          detail={FIELDS.filter(field => mapping[field])
            .map(field => COLUMNS[field].header)
            .join(', ')}
        />
      </Group>
    );
  }

  return (
    <Group title="Columns" footnote={footnote}>
      {FIELDS.map(field => (
        <LinkRow
          key={field}
          title={COLUMNS[field].header}
          value={describe(mapping[field])}
          onPress={() => setEditing(field)}
        />
      ))}
      {editing && (
        <SourceDialog
          field={editing}
          table={table}
          source={mapping[editing]}
          onChoose={source => {
            onChange({ ...mapping, [editing]: source });
            setEditing(undefined);
          }}
          onDismiss={() => setEditing(undefined)}
        />
      )}
    </Group>
  );
}
