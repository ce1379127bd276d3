import {
  type ComponentRef,
  createContext,
  type ReactNode,
  useCallback,
  useRef,
} from 'react';
import {
  ScrollView,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';

import { layout, MARGIN } from '@app/theme/metrics';

export type ViewRef = ComponentRef<typeof View>;

/** Scrolls just far enough to show a view. Null lets go of the last one. */
export const RevealContext = createContext<
  ((view: ViewRef | null) => void) | null
>(null);

interface Props {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Scrolling content that keeps the field being typed in clear of the keyboard. */
export function ScrollBody({
  children,
  style = [layout.column, styles.page],
}: Props) {
  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);
  const content = useRef<ViewRef>(null);
  const revealed = useRef<ViewRef>(null);
  const viewport = useRef({ top: 0, height: 0 });

  const reveal = useCallback((view: ViewRef | null) => {
    revealed.current = view;
    if (!content.current) return;
    view?.measureLayout(content.current, (_left, top, _width, height) => {
      const lowest = top + height + MARGIN - viewport.current.height;
      const y = Math.min(Math.max(viewport.current.top, lowest), top);
      if (y !== viewport.current.top)
        scroller.current?.scrollTo({ y, animated: false });
    });
  }, []);

  return (
    <ScrollView
      ref={scroller}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => {
        viewport.current.top = nativeEvent.contentOffset.y;
      }}
      onLayout={({ nativeEvent }) => {
        viewport.current.height = nativeEvent.layout.height;
        reveal(revealed.current);
      }}
    >
      <View ref={content} collapsable={false} style={style}>
        <RevealContext value={reveal}>{children}</RevealContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ page: { paddingBottom: 24 } });
