export { expect } from '@playwright/test';
export { buyTicket } from '../../server/test/support/buy-ticket';
export { expectAccessible } from './accessibility';
export { cacheApp, doubleTap, fakeTimeouts, goOffline } from './device';
export { test } from './fixtures';
export { expectTextFits, setTextScale } from './large-text';
export { expectPresentable } from './presentable';
export type { AppServer } from './server';
export type { Translate } from './texts';
