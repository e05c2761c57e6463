import { useEffect } from 'react';
import type { ViewProps } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  cancelAnimation,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { STRIPE_MS, STRIPE_WIDTH } from './stripe.constant';

/** Slides by one stripe and starts again, which reads as endless. */
export function SlidingTrack({
  moving,
  style,
  ...view
}: ViewProps & { moving: boolean }) {
  const shift = useSharedValue(0);
  useEffect(() => {
    if (moving) {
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
  }, [moving, shift]);
  const sliding = useAnimatedStyle(() => ({
    transform: [{ translateX: shift.get() }],
  }));
  return <Animated.View style={[style, sliding]} {...view} />;
}
