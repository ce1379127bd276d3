import { StyleSheet } from 'react-native';

export const MARGIN = 16;
export const RADIUS = 10;
export const ROW_HEIGHT = 50;
export const TOUCH_TARGET = 44;

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  /** The whole width of a phone, and a comfortable middle of a tablet. */
  column: {
    width: '100%',
    maxWidth: 640,
    alignSelf: 'center',
    paddingHorizontal: MARGIN,
  },
  inline: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  wrapping: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
    rowGap: 4,
  },
  centred: { alignItems: 'center', justifyContent: 'center' },
});
