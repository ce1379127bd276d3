import { View } from 'react-native';

import { formatTrip, tripLength } from '@domain/dates';
import { plural } from '@domain/plural';
import { type Journey, routeNeeds } from '@domain/rental';
import { type neededVolume } from '@domain/volume';
import { Chip } from '@app/components/Chip';
import { Group } from '@app/components/Group';
import { Detail, Text } from '@app/components/Text';
import { useToday } from '@app/hooks/useToday';
import { layout } from '@app/theme/metrics';

interface Props {
  journey: Journey;
  need: ReturnType<typeof neededVolume>;
}

export function NeedCard({ journey, need }: Props) {
  const today = useToday();
  return (
    <Group padded>
      <View>
        <Detail>{journey.traveller} needs</Detail>
        <Text variant="largeTitle">{need.total} L</Text>
        <Detail>
          {need.base} base + {need.clothes} clothes + {need.shoes} shoes +{' '}
          {need.tech} tech
        </Detail>
      </View>
      <View style={layout.wrapping}>
        <Chip
          label={`${formatTrip(journey, today)} · ${plural(tripLength(journey), 'day')}`}
        />
        {routeNeeds(journey).map(label => (
          <Chip key={label} label={label} tone="blue" />
        ))}
      </View>
    </Group>
  );
}
