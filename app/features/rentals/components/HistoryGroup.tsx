import { formatInstant } from '@domain/dates';
import type { RentalEvent } from '@domain/rental';
import { Group } from '@app/components/Group';
import { HOLD_LOOK, type Look, STATUS_LOOKS } from '@app/components/looks';
import { Row } from '@app/components/Row';
import { useToday } from '@app/hooks/useToday';

const EVENT_LOOKS: Record<RentalEvent['type'], Look> = {
  created: { icon: 'plus', tone: 'secondary' },
  edited: STATUS_LOOKS.draft,
  assigned: { icon: 'link-variant', tone: 'blue' },
  unassigned: { icon: 'link-variant-off', tone: 'secondary' },
  dates_changed: { icon: 'calendar-edit', tone: 'blue' },
  handoff: STATUS_LOOKS.handed_out,
  return: STATUS_LOOKS.returned,
  inspection: { icon: 'clipboard-check-outline', tone: 'accent' },
  exception: HOLD_LOOK,
  hold_released: { icon: 'wrench-check-outline', tone: 'green' },
  closed: STATUS_LOOKS.closed,
};

/** Takes the events oldest first, and shows the newest first. */
export function HistoryGroup({ events }: { events: RentalEvent[] }) {
  const today = useToday();
  return (
    <Group title="History">
      {[...events].reverse().map(({ id, type, detail, at }) => (
        <Row
          key={id}
          {...EVENT_LOOKS[type]}
          title={detail}
          detail={formatInstant(at, today)}
        />
      ))}
    </Group>
  );
}
