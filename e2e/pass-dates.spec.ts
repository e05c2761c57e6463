import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { termMonths } from '@railticket/contract';
import { addDays } from '@railticket/rules';
import { readExamples } from '../packages/rules/test/examples';
import { press, shownById } from './steps/locators';
import { passCards, term } from './steps/pass.steps';
import { test } from './steps/shop.fixture';
import { comeToFront } from './steps/ticket.steps';
import { buyTicket, expect } from './support';

/** Still the day before in UTC and in Los Angeles. */
const earlyOn = (date: string) => `${date}T00:30:00+09:00`;
const yen = (amount: number) => `¥${amount.toLocaleString('en-US')}`;

/** Each pass's rows stand together, in order of date. */
const REFUNDS = readExamples<
  | 'valid_from'
  | 'term_months'
  | 'price_yen'
  | 'one_month_yen'
  | 'refund_date'
  | 'used_months'
  | 'returned_yen'
>('pass_refunds');

// The English project keeps Los Angeles time. The rules' own tests read the same rows in other zones.
test('each term shows its exact end date @en', async ({
  page,
  server,
  shop,
}) => {
  const rows = readExamples<'valid_from' | 'term_months' | 'valid_to'>(
    'pass_end_dates',
  ).sort((a, b) => a.valid_from.localeCompare(b.valid_from));
  await server.setClock(earlyOn(rows[0]!.valid_from));
  await shop.open();
  await shop.toPasses('高松', '坂出');
  for (const row of rows) {
    await server.setClock(earlyOn(row.valid_from));
    await comeToFront(page);
    await expect(shownById(page, 'date-field')).toContainText(
      format(parseISO(row.valid_from), 'EEE d MMM'),
    );
    await expect(term(page, Number(row.term_months))).toContainText(
      `Until ${format(parseISO(row.valid_to), 'd MMM yyyy')}`,
    );
  }
});

test('a refund shows the used months and the amount returned @en', async ({
  page,
  t,
  server,
  openApp,
}) => {
  let shown: string | undefined;
  for (const row of REFUNDS) {
    const pass = `${row.valid_from} ${row.term_months}`;
    if (pass !== shown) {
      shown = pass;
      await server.setClock(earlyOn(addDays(row.valid_from, -1)));
      const rider = await server.signUp();
      await buyTicket(rider, {
        from: '高松',
        to: '丸亀',
        kind: 'commuter',
        purpose: 'work',
        termMonths: termMonths.parse(Number(row.term_months)),
        validFrom: row.valid_from,
      });
      await openApp(rider);
      await passCards(page).getByRole('button').first().click();
    }
    await server.setClock(earlyOn(row.refund_date));
    await press(page, t('ticket.refund.title'));

    const lines = shownById(page, 'refund-lines');
    await expect(lines).toContainText(
      t('ticket.refund.price') + yen(Number(row.price_yen)),
    );
    await expect(lines).toContainText(
      t('ticket.refund.usedMonths', {
        months: t('common.months', { count: Number(row.used_months) }),
        price: yen(Number(row.one_month_yen)),
      }),
    );
    await expect(lines).toContainText(
      t('ticket.refund.returned') + yen(Number(row.returned_yen)),
    );
    await press(page, t('common.close'));
  }
});
