import { CATEGORY_NAMES, formatPieces, getFlagNames } from '@domain/case';
import { excerpt } from '@domain/tags';
import type { Look } from '@app/components/looks';
import { Row } from '@app/components/Row';
import { Tag } from '@app/components/Text';
import { useMoney } from '@app/store/hooks';

import { COLUMNS } from '../caseColumns';
import type { PlannedRow } from '../planImport';

/** In the order that they need the operator's eye. */
export const VERDICTS: (Look & {
  verdict: PlannedRow['verdict'];
  title: string;
})[] = [
  {
    verdict: 'refused',
    title: 'Refused',
    icon: 'alert-circle-outline',
    tone: 'red',
  },
  {
    verdict: 'changed',
    title: 'Changed',
    icon: 'pencil-outline',
    tone: 'blue',
  },
  { verdict: 'new', title: 'New', icon: 'plus', tone: 'green' },
  {
    verdict: 'unchanged',
    title: 'Unchanged',
    icon: 'equal',
    tone: 'secondary',
  },
];

export function PreviewRow({ row, icon, tone }: Look & { row: PlannedRow }) {
  const money = useMoney();

  function describe() {
    switch (row.verdict) {
      case 'refused':
        return row.cause;
      case 'changed':
        return row.fields
          .map(field => COLUMNS[field])
          .map(
            ({ header, write }) =>
              `${header}: ${write(row.before) || 'empty'} → ${write(row.details) || 'empty'}`,
          )
          .join('\n');
      case 'new': {
        const { category, capacityL, dailyRate, depositNote, pieces } =
          row.details;
        const summary = `${CATEGORY_NAMES[category]} · ${capacityL} L · ${money(dailyRate)} a day`;
        return [
          summary,
          getFlagNames(row.details).join(' · '),
          depositNote,
          formatPieces(pieces),
        ]
          .filter(Boolean)
          .join('\n');
      }
      case 'unchanged':
        return undefined;
    }
  }

  return (
    <Row
      icon={icon}
      tone={tone}
      title={
        <>
          Line {row.line}
          {row.tag !== '' && (
            <>
              {' '}
              · <Tag>{excerpt(row.tag)}</Tag>
            </>
          )}
        </>
      }
      detail={describe()}
    />
  );
}
