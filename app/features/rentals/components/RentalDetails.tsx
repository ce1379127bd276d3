import { View } from 'react-native';
import type { ReactNode } from 'react';

import { formatTrip, tripLength } from '@domain/dates';
import { plural } from '@domain/plural';
import { type Rental, type RentalEvent, routeNeeds } from '@domain/rental';
import { Chip } from '@app/components/Chip';
import { Group } from '@app/components/Group';
import { Row } from '@app/components/Row';
import { Detail, Heading } from '@app/components/Text';
import { useToday } from '@app/hooks/useToday';
import { layout } from '@app/theme/metrics';

import { rentalChips } from '../rentalChips';
import { CaseGroup } from './CaseGroup';
import { HistoryGroup } from './HistoryGroup';
import { InspectionGroup } from './InspectionGroup';
import { StatusTrack } from './StatusTrack';

interface Props {
  rental: Rental;
  events: RentalEvent[];
  notice?: ReactNode;
}

/** Everything on record about a rental, open or closed. */
export function RentalDetails({ rental, events, notice }: Props) {
  const today = useToday();
  return (
    <>
      <Group padded>
        <View style={layout.wrapping}>
          <Heading level={2} variant="title">
            {rental.traveller}
          </Heading>
          {rentalChips(rental, today).map(chip => (
            <Chip key={chip.label} {...chip} />
          ))}
        </View>
        <Detail>
          {rental.destination} · {formatTrip(rental)} ·{' '}
          {plural(tripLength(rental), 'day')}
        </Detail>
        <StatusTrack status={rental.status} />
      </Group>
      {notice}
      {rental.status !== 'draft' && <CaseGroup rental={rental} />}
      <InspectionGroup rental={rental} />
      <Group title="Journey">
        {rental.contact !== '' && (
          <Row title="Phone or email" value={rental.contact} />
        )}
        <Row title="Clothing days" value={rental.clothingDays} />
        <Row title="Shoe pairs" value={rental.shoePairs} />
        <Row title="Tech items" value={rental.techItems} />
        <Row
          title="Route"
          value={routeNeeds(rental).join(', ') || 'Standard'}
        />
      </Group>
      <HistoryGroup events={events} />
    </>
  );
}
