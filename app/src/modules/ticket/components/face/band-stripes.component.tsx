import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import LinearGradient from 'react-native-linear-gradient';
import Animated, {
  Easing,
  ReduceMotion,
  cancelAnimation,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

const STRIPE_WIDTH = 72;
const STRIPE_MS = 1100;
const WIDEST_BAND = 480;
const LEFT = { x: 0, y: 0.5 };
const RIGHT = { x: 1, y: 0.5 };

const useInFront = () =>
  useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());

/** Slides by one stripe and starts again, which reads as endless. */
export default function BandStripes({
  deep,
  bright,
}: {
  deep: string;
  bright: string;
}) {
  const width = Math.min(useWindowDimensions().width, WIDEST_BAND);
  const onTop = useIsFocused();
  const seen = useInFront() && onTop;
  const shift = useSharedValue(0);
  useEffect(() => {
    if (seen) {
      // The movement is what tells a ticket from a picture, so Reduce Motion leaves it on.
      const reduceMotion = ReduceMotion.Never;
      const slide = withTiming(STRIPE_WIDTH, {
        duration: STRIPE_MS,
        easing: Easing.linear,
        reduceMotion,
      });
      shift.set(0);
      shift.set(withRepeat(slide, -1, false, undefined, reduceMotion));
    }
    return () => cancelAnimation(shift);
  }, [seen, shift]);
  const sliding = useAnimatedStyle(() => ({
    transform: [{ translateX: shift.get() }],
  }));

  return (
    <Animated.View testID="ticket-band" style={[styles.track, sliding]}>
      {Array.from({ length: Math.ceil(width / STRIPE_WIDTH) + 2 }, (_, at) => (
        <LinearGradient
          key={at}
          colors={[deep, bright]}
          start={LEFT}
          end={RIGHT}
          style={styles.stripe}
        />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  track: {
    position: 'absolute',
    top: -40,
    bottom: -40,
    left: -1.5 * STRIPE_WIDTH,
    flexDirection: 'row',
  },
  // Rotated, since Android does not skew.
  stripe: { width: STRIPE_WIDTH, transform: [{ rotate: '20deg' }] },
});
