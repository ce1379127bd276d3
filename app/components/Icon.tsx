import { View } from 'react-native';
import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';

import { layout } from '@app/theme/metrics';
import { type Colour, type Tone, usePalette } from '@app/theme/palette';

export type IconName = MaterialDesignIconsIconName;

interface Props {
  name: IconName;
  size?: number;
}

/** Always decoration: the words beside it carry the meaning. */
export function Icon({
  name,
  size = 22,
  colour = 'secondary',
}: Props & { colour?: Colour }) {
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={usePalette()[colour]}
    />
  );
}

export function IconTile({
  name,
  size = 32,
  tone = 'secondary',
}: Props & { tone?: Tone }) {
  const backgroundColor = usePalette().tint[tone];
  return (
    <View
      style={[
        layout.centred,
        { width: size, height: size, borderRadius: size / 4, backgroundColor },
      ]}
    >
      <Icon name={name} size={size * 0.625} colour={tone} />
    </View>
  );
}
