import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import type { TagFormat } from '@domain/tags';
import { Detail, Tag, Text } from '@app/components/Text';
import { layout, MARGIN, RADIUS } from '@app/theme/metrics';
import { LIGHT, PaletteContext } from '@app/theme/palette';

import type { Paper } from '../labelStock';
import { type MadeLabels, makeLabels } from '../makeLabels';

const POINTS_PER_MM = 2.9;

/** One label as it will print: black on white, in either theme. */
export function LabelPreview({
  tag,
  format,
  paper,
}: {
  tag: string;
  format: TagFormat;
  paper: Paper;
}) {
  const [made, setMade] = useState<MadeLabels>();
  useEffect(() => {
    void makeLabels([tag], format, paper).then(setMade);
  }, [tag, format, paper]);

  const label = made?.labels[0];
  const misfit = made?.misfits[0];
  return (
    <PaletteContext value={LIGHT}>
      <View
        style={[
          layout.centred,
          styles.label,
          label && !label.isBarCode && styles.sideBySide,
        ]}
      >
        {label && (
          <View accessible role="img" aria-label={`Code for ${tag}`}>
            <SvgXml
              xml={label.svg}
              width={label.width * POINTS_PER_MM}
              height={label.height * POINTS_PER_MM}
            />
          </View>
        )}
        <Text variant={tag.length > 12 ? 'detail' : 'title'}>
          <Tag>{tag}</Tag>
        </Text>
        {misfit && (
          <Detail colour="red" centred>
            {misfit.problem}
          </Detail>
        )}
      </View>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({
  label: {
    minHeight: 124,
    marginTop: 12,
    padding: MARGIN,
    rowGap: 4,
    columnGap: MARGIN,
    borderRadius: RADIUS,
    backgroundColor: LIGHT.card,
  },
  sideBySide: { flexDirection: 'row' },
});
