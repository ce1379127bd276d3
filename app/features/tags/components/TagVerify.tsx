import { StyleSheet, View } from 'react-native';
import type { ReactNode } from 'react';

import { Button } from '@app/components/Button';
import { EmptyState } from '@app/components/EmptyState';
import { Step } from '@app/components/Step';
import { Tag } from '@app/components/Text';
import { layout } from '@app/theme/metrics';

import type { TagCapture } from '../useTagCapture';
import { OtherWays } from './OtherWays';

interface Props {
  step: number;
  tag: string;
  capture: TagCapture;
  /** What a match will do or, while the step is locked, what unlocks it. */
  hint: string;
  isLocked?: boolean;
  /** Extra rows, after the capture methods. */
  children?: ReactNode;
}

/** The step of a handoff or a return that proves which case is on the counter. */
export function TagVerify({
  step,
  tag,
  capture,
  hint,
  isLocked,
  children,
}: Props) {
  return (
    <Step number={step} title="Verify tag">
      <EmptyState
        icon={isLocked ? 'lock-outline' : 'barcode-scan'}
        tone={isLocked ? 'secondary' : 'accent'}
        message={
          <>
            Scan the tag on <Tag>{tag}</Tag>
          </>
        }
        detail={hint}
      />
      <OtherWays
        onChoosePhoto={capture.choosePhoto}
        onEnterManually={capture.enterManually}
        disabled={isLocked}
      />
      {children}
    </Step>
  );
}

/** The step's share of the bottom bar, where a setback is in view however far the page is scrolled. */
export function ScanButton({
  capture,
  isLocked,
}: Pick<Props, 'capture' | 'isLocked'>) {
  return (
    // Two views, because Yoga ignores the top margin of a wrapping row's direct child.
    <View style={layout.fill}>
      <View style={styles.bar}>
        {capture.notice}
        <View style={styles.button}>
          <Button
            label="Scan tag"
            icon="camera-outline"
            onPress={capture.scan}
            disabled={isLocked}
          />
        </View>
      </View>
    </View>
  );
}

// A notice brings its own space above, which the bar already has.
const styles = StyleSheet.create({
  bar: { marginTop: -12 },
  button: { marginTop: 12 },
});
