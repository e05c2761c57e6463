export { expect } from '@playwright/test';
export { buyTicket } from '../../server/test/support/buy-ticket';
export { expectAccessible } from './accessibility';
export { cacheApp, goOffline } from './device';
export { test } from './fixtures';
export { expectTextFits, setTextScale } from './large-text';
export type { Translate } from './texts';
