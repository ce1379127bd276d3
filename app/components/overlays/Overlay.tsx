import {
  createContext,
  type ReactNode,
  use,
  useCallback,
  useEffect,
  useEffectEvent,
  useId,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import {
  AccessibilityInfo,
  BackHandler,
  Keyboard,
  Platform,
  StyleSheet,
  View,
} from 'react-native';
import { Portal } from 'react-native-paper';

import { layout } from '@app/theme/metrics';

import type { ViewRef } from '../ScrollBody';
import { webProps } from '../webProps';

const OpenOverlays = createContext<string[]>([]);
const AddOverlay = createContext<((id: string) => () => void) | null>(null);

/** Out of reach of screen readers and the Tab key. */
const covered = (isCovered: boolean) => ({
  'aria-hidden': isCovered,
  ...webProps({ inert: isCovered }),
});

/** Draws overlays above its children, and lets only the topmost be used. */
export function OverlayHost({ children }: { children: ReactNode }) {
  const [ids, setIds] = useState<string[]>([]);
  const addOverlay = useCallback((id: string) => {
    setIds(open => [...open, id]);
    return () => setIds(open => open.filter(other => other !== id));
  }, []);

  return (
    <AddOverlay value={addOverlay}>
      <OpenOverlays value={ids}>
        <Portal.Host>
          <View
            role="main"
            collapsable={false}
            style={layout.fill}
            {...covered(ids.length > 0)}
          >
            {children}
          </View>
        </Portal.Host>
      </OpenOverlays>
    </AddOverlay>
  );
}

interface Props {
  label: string;
  /** Called by Android's back button, VoiceOver's escape gesture and the Escape key. */
  onDismiss?: () => void;
  /** Set when a field inside takes the focus itself. */
  hasAutoFocus?: boolean;
  children: ReactNode;
}

/** Covers the screen for as long as it is mounted. */
export function Overlay(props: Props) {
  // Before the content mounts, so that a field in it can bring the keyboard back.
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return (
    <Portal>
      <Layer {...props} />
    </Portal>
  );
}

function Layer({ label, onDismiss, hasAutoFocus, children }: Props) {
  const id = useId();
  const view = useRef<ViewRef>(null);
  const addOverlay = use(AddOverlay);
  const ids = use(OpenOverlays);
  const isCovered = ids.includes(id) && ids.at(-1) !== id;
  const dismiss = useEffectEvent(() => onDismiss?.());

  useLayoutEffect(() => addOverlay?.(id), [addOverlay, id]);

  useEffect(() => {
    if (hasAutoFocus || isCovered || !view.current) return;
    AccessibilityInfo.sendAccessibilityEvent(view.current, 'focus');
  }, [hasAutoFocus, isCovered]);

  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      dismiss();
      return true;
    });
    return () => back.remove();
  }, []);

  return (
    <View
      ref={view}
      role="dialog"
      aria-modal
      aria-label={label}
      tabIndex={-1}
      collapsable={false}
      onAccessibilityEscape={onDismiss}
      onKeyDownCapture={({ nativeEvent }) =>
        nativeEvent.key === 'Escape' && onDismiss?.()
      }
      style={StyleSheet.absoluteFill}
      {...covered(isCovered)}
    >
      {children}
    </View>
  );
}
