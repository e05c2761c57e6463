import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '../../../../shared/theme/theme';

/** Any smaller and staff could not read it from a metre away, so the page scrolls. */
const SMALLEST_SCALE = 0.7;
/** Below this the paper is laid out wider, so that it still fills the screen and wraps fewer lines. */
const WIDE_SCALE = 0.85;

interface Props {
  paper: ReactNode;
  /** What staff need not see. It follows the paper, and may lie below the fold. */
  children?: ReactNode;
}

/** Shrinks the ticket until all of it is on screen, whatever the phone, language and warnings. */
export function FittedPage({ paper, children }: Props) {
  const paddingBottom = space.lg + useSafeAreaInsets().bottom;
  const [room, setRoom] = useState(0);
  const [needed, setNeeded] = useState(0);
  const fit = room > 0 && needed > 0 ? (room - 2 * space.xs) / needed : 1;
  // It stays wide, or the shorter paper would fit and the two layouts would alternate.
  const [wide, setWide] = useState(false);
  if (fit < WIDE_SCALE && !wide) {
    setWide(true);
  }
  const scale = Math.min(wide ? WIDE_SCALE : 1, Math.max(SMALLEST_SCALE, fit));
  return (
    <ScrollView
      tabIndex={0}
      contentContainerStyle={[styles.page, { paddingBottom }]}
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.height)}
    >
      <View
        style={[
          wide && styles.wide,
          {
            transform: [{ scale }],
            marginVertical: (needed * (scale - 1)) / 2,
          },
        ]}
        onLayout={({ nativeEvent }) => setNeeded(nativeEvent.layout.height)}
      >
        {paper}
      </View>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { gap: space.sm, paddingTop: space.xs, paddingHorizontal: space.lg },
  wide: { width: `${100 / WIDE_SCALE}%`, alignSelf: 'center' },
});
