import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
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

const useInFront = () =>
  useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());

/** Slides by one stripe and starts again, which reads as endless. */
export function SlidingTrack({ style, ...view }: ViewProps) {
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
  return <Animated.View style={[style, sliding]} {...view} />;
}
