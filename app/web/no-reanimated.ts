// Gesture Handler works without Reanimated, and the band has a CSS twin, so browsers need none of it.
export {};
