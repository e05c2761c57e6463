import { createContext, useRef, useState, type ReactNode } from 'react';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { space } from '../theme/theme';

/** Enough for the button that usually follows a field. */
const ROOM_UNDER_FIELD = 88;

/** A field gives its box while it has the focus, and null when it loses it. */
export const FocusedField = createContext<(box: View | null) => void>(() => {});

interface Props {
  onRefresh?: () => Promise<unknown>;
  bottomInset: number;
  children: ReactNode;
}

/** A screen's scrolling part. The focused field stays in view when the keyboard opens, and when its error appears. */
export function PageScroller({ onRefresh, bottomInset, children }: Props) {
  const scroller = useRef<ScrollView>(null);
  const page = useRef<View>(null);
  const field = useRef<View>(null);
  const scrolled = useRef(0);
  const viewHeight = useRef(0);
  const [noteFocus] = useState(() => (box: View | null) => {
    field.current = box;
    revealField();
  });
  const [refreshing, setRefreshing] = useState(false);

  function refresh() {
    setRefreshing(true);
    onRefresh?.().finally(() => setRefreshing(false));
  }

  function revealField() {
    if (page.current && viewHeight.current > 0) {
      field.current?.measureLayout(page.current, (_x, top, _width, height) => {
        const y = Math.min(
          top,
          top + height + ROOM_UNDER_FIELD - viewHeight.current,
        );
        if (y > scrolled.current) {
          scroller.current?.scrollTo({ y });
        }
      });
    }
  }

  return (
    <ScrollView
      ref={scroller}
      // Lets a keyboard scroll a page that holds no control.
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      onLayout={({ nativeEvent }) => {
        viewHeight.current = nativeEvent.layout.height;
        revealField();
      }}
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) => {
        scrolled.current = nativeEvent.contentOffset.y;
      }}
      refreshControl={
        onRefresh && (
          <RefreshControl refreshing={refreshing} onRefresh={refresh} />
        )
      }
    >
      <View
        ref={page}
        onLayout={revealField}
        // Android would otherwise drop a view that only lays out, and could not measure from it.
        collapsable={false}
        style={[styles.page, { paddingBottom: space.gutter + bottomInset }]}
      >
        <FocusedField value={noteFocus}>{children}</FocusedField>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { padding: space.gutter, gap: space.gutter },
});
