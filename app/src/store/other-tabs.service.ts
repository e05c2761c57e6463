import type { OpenStore } from './open-store.type';

/** A phone runs one copy of the app. */
export function followOtherTabs(_opened: OpenStore) {}
