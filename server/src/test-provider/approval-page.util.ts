import { createHash } from 'node:crypto';
import { APP_RETURN_URL } from '@railticket/contract';
import { yenText } from '../core/yen.util';
import type { ChargeRow } from './ledger.repository';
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
form { display: grid; gap: 12px }
button, a { font: inherit; font-weight: 700; min-height: 56px; padding: 8px; border-radius: 8px; cursor: pointer;
  border: 1px solid var(--action); background: var(--action); color: var(--on-action); text-decoration: none }
button[value=false] { background: none; border-color: var(--soft); color: var(--text) }
button:active, a:active { opacity: .7 }`;

const styleHash = createHash('sha256').update(STYLE).digest('base64');

export const APPROVAL_PAGE_POLICY = `default-src 'none'; style-src 'sha256-${styleHash}'; form-action 'self'; base-uri 'none'; frame-ancestors 'none'`;

const both = (ja: string, en: string) => `${ja}<small lang="en">${en}</small>`;

const HEADINGS = {
  pending: both('お支払いを承認しますか？', 'Approve this payment?'),
  succeeded: both('お支払いを承認しました', 'Payment approved'),
  failed: both('お支払いを中止しました', 'Nothing was charged'),
};

function meansOfPayment({ cardToken }: ChargeRow) {
  const card = cardOfToken(cardToken);
  if (!card) {
    return both('QRコード決済', 'QR wallet');
  }
  return `${card.brand} •••• ${tokenised(card).last4}`;
}

function nextStep({ state, returnUrl }: ChargeRow) {
  if (state === 'pending') {
    return `<form method="post">
<button name="approve" value="true">${both('承認する', 'Approve')}</button>
<button name="approve" value="false">${both('拒否する', 'Decline')}</button>
</form>`;
  }
  // Only the app's own address is linked, so no caller's text reaches the page.
  return returnUrl === APP_RETURN_URL
    ? `<a href="${APP_RETURN_URL}">${both('アプリに戻る', 'Back to the app')}</a>`
    : `<p>${both('このページを閉じて、アプリに戻ってください。', 'Close this page and go back to the app.')}</p>`;
}

export const approvalPage = (charge: ChargeRow) => `<!doctype html>
<html lang="ja">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>テスト決済 Test payment</title>
<style>${STYLE}</style>
<header>${both('テスト決済（実際の請求なし）', 'Test payment: no money moves')}</header>
<main>
<h1 class="${charge.state}">${HEADINGS[charge.state]}</h1>
<p class="amount">${yenText(charge.amountYen)}</p>
<p>${meansOfPayment(charge)}</p>
${nextStep(charge)}
</main>
</html>`;
