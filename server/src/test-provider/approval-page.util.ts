import { createHash } from 'node:crypto';
import { APP_RETURN_URL } from '@railticket/contract';
import { html, raw } from 'hono/html';
import { yenText } from '../core/yen.util';
import type { CardField } from './card-form.schema';
import type { ChargeRow } from './ledger.repository';
import { awaitsCard } from './ledger.service';
import { cardOfToken, tokenised } from './test-card.constant';

const STYLE = `
:root { color-scheme: light dark; --ground: #eef1f4; --card: #fff; --text: #1c1c1e; --soft: #55595f;
  --action: #0b5d4b; --on-action: #fff; --bad: #b3261e; --rule: #d5d9de }
@media (prefers-color-scheme: dark) { :root { --ground: #101214; --card: #1d2024; --text: #f2f2f5;
  --soft: #b0b5bc; --action: #6fd6ba; --on-action: #06231c; --bad: #ff9b93; --rule: #3a3f45 } }
* { box-sizing: border-box; margin: 0 }
body { background: var(--ground); color: var(--text); font: 1rem/1.5 system-ui, sans-serif; padding: 24px 20px }
header, main { max-width: 26rem; margin: 0 auto }
header { padding-bottom: 16px; font-weight: 700 }
main { background: var(--card); border-radius: 16px; padding: 24px 20px; display: grid; gap: 16px; text-align: center }
h1 { font-size: 1.25rem }
h1.succeeded { color: var(--action) }
h1.failed { color: var(--bad) }
small { display: block; font-size: .875rem; font-weight: 400 }
header small, p { color: var(--soft) }
.amount { color: var(--text); font-size: 2.5rem; font-weight: 700; line-height: 1.2; border-top: 1px solid var(--rule); padding-top: 16px }
form { display: grid; gap: 12px; grid-template-columns: 1fr 1fr }
button, label.number { grid-column: 1 / -1 }
label { text-align: left; font-size: .875rem; font-weight: 700 }
label em { color: var(--bad); font-style: normal }
input { width: 100%; min-height: 48px; padding: 8px 12px; font: 1rem system-ui, sans-serif; color: inherit;
  background: none; border: 1px solid var(--soft); border-radius: 8px }
input[aria-invalid=true] { border-color: var(--bad) }
button, a { font: inherit; font-weight: 700; min-height: 56px; padding: 8px; border-radius: 8px; cursor: pointer;
  border: 1px solid var(--action); background: var(--action); color: var(--on-action); text-decoration: none }
button[value=false], button[name=cancel] { background: none; border-color: var(--soft); color: var(--text) }
button:active, a:active { opacity: .7 }`;

const styleHash = createHash('sha256').update(STYLE).digest('base64');

export const APPROVAL_PAGE_POLICY = `default-src 'none'; style-src 'sha256-${styleHash}'; form-action 'self'; base-uri 'none'; frame-ancestors 'none'`;

const both = (ja: string, en: string) =>
  html`${ja}<small lang="en">${en}</small>`;

const HEADINGS = {
  card: both('カード情報の入力', 'Enter your card'),
  pending: both('お支払いを承認しますか？', 'Approve this payment?'),
  succeeded: both('お支払いを承認しました', 'Payment approved'),
  failed: both('お支払いは行われませんでした', 'Nothing was charged'),
  cancelled: both('お支払いを中止しました', 'Payment cancelled'),
};

const FIELDS = {
  number: {
    label: both('カード番号', 'Card number'),
    example: '4242 4242 4242 4242',
    fault: both('テストカードのみ使えます', 'Only the test cards work here'),
  },
  expiry: {
    label: both('有効期限', 'Expiry date'),
    example: 'MM/YY',
    fault: both('今月以降の月/年', 'Give a future MM/YY'),
  },
  cvc: {
    label: both('セキュリティコード', 'Security code'),
    example: '123',
    fault: both('3桁か4桁の数字', 'Give 3 or 4 digits'),
  },
};

/** A card form that came back with faults. */
interface Refill {
  sent: Record<CardField, string>;
  wrong: unknown[];
}

function cardField(name: CardField, refill?: Refill) {
  const { label, example, fault } = FIELDS[name];
  const isWrong = Boolean(refill?.wrong.includes(name));
  return html`<label class="${name}">
    ${label}
    <input
      name="${name}"
      value="${refill?.sent[name]}"
      placeholder="${example}"
      aria-invalid="${String(isWrong)}"
      inputmode="numeric"
      autocomplete="off"
    />
    ${isWrong && html`<em role="alert">${fault}</em>`}
  </label>`;
}

const cardEntry = (refill?: Refill) =>
  html`<form method="post">
    ${(['number', 'expiry', 'cvc'] as const).map(name => cardField(name, refill))}
    <button>${both('支払う', 'Pay')}</button>
    <button name="cancel" value="true">${both('やめる', 'Cancel')}</button>
  </form>`;

function meansOfPayment({ method, cardToken }: ChargeRow) {
  const card = cardOfToken(cardToken);
  if (card) {
    return `${card.brand} •••• ${tokenised(card).last4}`;
  }
  return method === 'card'
    ? both('カード', 'Card')
    : both('QRコード決済', 'QR wallet');
}

function nextStep({ state, returnUrl }: ChargeRow) {
  if (state === 'pending') {
    return html`<form method="post">
      <button name="approve" value="true">
        ${both('承認する', 'Approve')}
      </button>
      <button name="approve" value="false">
        ${both('拒否する', 'Decline')}
      </button>
    </form>`;
  }
  // Only the app's own address is linked, so no caller can make the page lead elsewhere.
  return returnUrl === APP_RETURN_URL
    ? html`<a href="${APP_RETURN_URL}"
        >${both('アプリに戻る', 'Back to the app')}</a
      >`
    : html`<p>
        ${both('このページを閉じて、アプリに戻ってください。', 'Close this page and go back to the app.')}
      </p>`;
}

export function approvalPage(charge: ChargeRow, refill?: Refill) {
  const { state, amountYen } = charge;
  const step = state === 'pending' && awaitsCard(charge) ? 'card' : state;
  return html`<!doctype html>
    <html lang="ja">
      <meta charset="utf-8" />
      <meta name="viewport" content="width=device-width, initial-scale=1" />
      <title>テスト決済 Test payment</title>
      ${raw(`<style>${STYLE}</style>`)}
      <header>
        ${both('テスト決済（実際の請求なし）', 'Test payment: no money moves')}
      </header>
      <main>
        <h1 class="${step}">${HEADINGS[step]}</h1>
        <p class="amount">${yenText(amountYen)}</p>
        ${
          step === 'card'
            ? cardEntry(refill)
            : html`<p>${meansOfPayment(charge)}</p>
                ${nextStep(charge)}`
        }
      </main>
    </html>`.toString();
}
