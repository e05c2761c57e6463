import type { Page } from '@playwright/test';
import type { Language } from '@railticket/contract';
import { signInText } from '../../server/src/modules/desk/staff/sign-in.text';
import {
  commonText,
  type Change,
} from '../../server/src/modules/desk/view/common.text';
import { CLERK, deskUrlOf } from '../../server/test/support/clerk';
import { expect, expectAccessible, type AppServer } from '../support';
import { watchForFaults } from '../support/device';
import { test as base } from './holder.fixture';

function deskOf(page: Page, language: Language, server: AppServer) {
  const { review, done } = commonText[language];
  const main = page.getByRole('main');
  const field = (label: string) => main.getByLabel(label, { exact: true });

  return {
    page,
    main,
    field,

    async signIn() {
      const t = signInText[language];
      await page.goto(await deskUrlOf(server));
      await field(t.email).fill(CLERK);
      await main.getByRole('button').click();
      await expect(field(t.code)).toBeVisible();
      await field(t.code).fill(await server.mailedCode(CLERK));
      await expectAccessible(page);
      await main.getByRole('button').click();
    },

    /** Follows a link, and has axe look at where it leads. */
    async open(name: string) {
      await page.getByRole('link', { name, exact: true }).click();
      await page.waitForLoadState();
      await expectAccessible(page);
    },

    async search(words: string) {
      await page.getByRole('searchbox').fill(words);
      await page.getByRole('search').getByRole('button').click();
      await page.waitForLoadState();
      await expectAccessible(page);
    },

    /** On a change's form: gives the reason, reviews and confirms. */
    async confirm(change: Change, why: string) {
      await main.getByRole('textbox').last().fill(why);
      await main.getByRole('button', { name: review }).click();
      await expect(main.getByRole('definition').last()).toHaveText(why);
      await expectAccessible(page);
      await main.getByRole('button').first().click();
      await expect(main.getByRole('status')).toHaveText(done[change]);
      await expectAccessible(page);
    },
  };
}

/** `test`, with a clerk who has signed in to the `desk` on a desktop of their own. */
export const test = base.extend<{ desk: ReturnType<typeof deskOf> }>({
  settings: { deskPort: 0 },
  desk: async ({ browser, server, language, pageFaults }, use) => {
    const desktop = await browser.newContext({
      viewport: { width: 1280, height: 800 },
      hasTouch: false,
    });
    await watchForFaults(desktop, pageFaults);
    const desk = deskOf(await desktop.newPage(), language, server);
    await desk.signIn();
    await use(desk);
    await desktop.close();
  },
});
