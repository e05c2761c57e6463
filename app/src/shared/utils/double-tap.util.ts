import type { GestureResponderEvent } from 'react-native';

export const DOUBLE_TAP_MS = 500;
/** How far a thumb drifts between the two halves of a double tap, in points. */
export const DOUBLE_TAP_REACH = 32;

interface Spot {
  x: number;
  y: number;
}

let lastTap: Spot | undefined;
let expiry: ReturnType<typeof setTimeout> | undefined;
const listeners = new Set<() => void>();

function setLastTap(spot: Spot | undefined) {
  lastTap = spot;
  listeners.forEach(notify => notify());
}

/** Where the last tap fell, while a second one there would be its other half. */
export const readLastTap = () => lastTap;

export function watchLastTap(listener: () => void) {
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
  };
}

/**
 * Notes a press, and says whether it is the second half of a double tap. That
 * half lands on whatever the first brought under the thumb: the next step's
 * button, the next question's answer, the next row's Remove.
 */
export function isSecondTap(event?: GestureResponderEvent) {
  const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
  if (!x || !y) {
    // A keyboard or a screen reader, which aims at a control and not at a spot.
    return false;
  }
  if (lastTap && Math.hypot(x - lastTap.x, y - lastTap.y) < DOUBLE_TAP_REACH) {
    return true;
  }
  setLastTap({ x, y });
  clearTimeout(expiry);
  // The time runs from the end of this task, which may draw a whole screen.
  expiry = setTimeout(() => {
    expiry = setTimeout(() => setLastTap(undefined), DOUBLE_TAP_MS);
  });
  return false;
}
