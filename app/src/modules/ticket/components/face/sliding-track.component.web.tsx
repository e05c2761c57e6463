import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { STRIPE_MS, STRIPE_WIDTH } from './stripe.constant';

/** A browser animates this by itself, from the first frame and with no library to load. */
export const SlidingTrack = ({
  moving,
  style,
  ...view
}: ViewProps & { moving: boolean }) => (
  <View style={[style, moving && styles.sliding]} {...view} />
);

const styles = StyleSheet.create({
  sliding: {
    animationKeyframes: { to: { transform: `translateX(${STRIPE_WIDTH}px)` } },
    animationDuration: `${STRIPE_MS}ms`,
    animationTimingFunction: 'linear',
    animationIterationCount: 'infinite',
  } as ViewStyle,
});
