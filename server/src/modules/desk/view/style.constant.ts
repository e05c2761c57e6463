const tone = (name: string) =>
  `.${name} { --ink: var(--${name}); --soft: var(--${name}-soft); }`;

/** The app's look, at desktop size. The colours are those of LOOK.md. */
export const STYLE = `
:root {
  color-scheme: light dark;
  --ground: #f8f9fa; --card: #fff; --hairline: #e5e5ea; --outline: #8e8e93;
  --text: #1c1c1e; --muted: #636369; --muted-soft: #eef0f3;
  --accent: #0064d2; --accent-soft: #eaf3ff; --on-accent: #fff;
  --success: #1a7433; --success-soft: #e6f7eb;
  --warning: #944d00; --warning-soft: #fff3e0;
  --danger: #c4261d; --danger-soft: #ffeceb;
  --sales: #007aff; --refunds: #ff9500;
}
@media screen and (prefers-color-scheme: dark) {
  :root {
    --ground: #0e0e10; --card: #1c1c1e; --hairline: #38383a;
    --text: #f5f5f7; --muted: #aeaeb4; --muted-soft: #2c2c2e;
    --accent: #64adff; --accent-soft: #12283f; --on-accent: #04182e;
    --success: #4cd971; --success-soft: #112e19;
    --warning: #ffb340; --warning-soft: #35260c;
    --danger: #ff7b72; --danger-soft: #3b1614;
  }
}
${['accent', 'success', 'warning', 'danger', 'muted'].map(tone).join('\n')}

* { box-sizing: border-box; margin: 0; }
body {
  background: var(--ground); color: var(--text); overflow-wrap: anywhere;
  font: 16px/1.5 'Noto Sans JP', 'Hiragino Sans', 'Yu Gothic UI', Meiryo, system-ui, sans-serif;
}
h1 { font-size: 28px; line-height: 38px; }
h2 { font-size: 20px; line-height: 28px; }
h3 { font-size: 16px; }
a { color: var(--accent); }
small { display: block; color: var(--muted); font-size: 13px; font-weight: 400; }
:focus-visible { outline: 2px solid var(--accent); outline-offset: 2px; }

header {
  display: flex; flex-wrap: wrap; align-items: center; gap: 8px 28px; padding: 10px 20px;
  background: var(--card); border-bottom: 1px solid var(--hairline);
}
.account { margin-left: auto; gap: 16px; font-size: 14px; }
main, .card, .stack { display: flex; flex-direction: column; gap: 20px; }
main { max-width: 1180px; margin: 0 auto; padding: 28px 20px 60px; }
main.narrow { max-width: 680px; }
.row, .heading { display: flex; flex-wrap: wrap; align-items: center; gap: 8px; }
.heading { justify-content: space-between; }
.row.fields { align-items: end; gap: 12px; }
.foot { margin-top: auto; }
.row.top { align-items: start; gap: 12px; }
.grow { flex: 1; }
.split { display: grid; grid-template-columns: repeat(auto-fit, minmax(min(420px, 100%), 1fr)); gap: 20px; }
.card {
  gap: 14px; padding: 20px; border-radius: 16px; overflow-x: auto;
  background: var(--card); box-shadow: 0 2px 8px #0000001a;
}
.empty { display: grid; gap: 4px; padding: 28px 20px; text-align: center; color: var(--muted); font-size: 14px; }
.empty strong { color: var(--text); font-size: 16px; }
.notice { padding: 12px 16px; border-radius: 12px; background: var(--soft); font-size: 14px; }
.notice.success, .notice.danger { color: var(--ink); font-weight: 700; }
.badge {
  display: inline-block; padding: 1px 8px; border-radius: 8px; white-space: nowrap; vertical-align: middle;
  background: var(--soft); color: var(--ink); font-size: 12px; font-weight: 700; line-height: 1.6;
}
.typed { white-space: pre-line; }

.button, .pill {
  display: inline-flex; align-items: center; justify-content: center; gap: 6px; min-height: 44px; padding: 0 18px;
  border: 0; border-radius: 8px; background: var(--accent); color: var(--on-accent); white-space: nowrap;
  font: inherit; font-size: 14px; font-weight: 700; text-decoration: none; cursor: pointer;
}
.button.secondary { background: var(--accent-soft); color: var(--accent); }
.button.danger { background: var(--danger); }
td .button { min-height: 34px; padding: 0 12px; }
td .row { justify-content: end; }
@media (min-width: 1100px) { td .row { flex-wrap: nowrap; } }
.pill { min-height: 36px; border-radius: 999px; background: var(--muted-soft); color: var(--text); }
.pill[aria-current='true'] { background: var(--accent); color: var(--on-accent); }
.button:hover, .pill:hover { filter: brightness(0.95); }
.button:active, .pill:active { opacity: 0.7; }

.field { display: grid; gap: 6px; min-width: 0; padding: 0; border: 0; }
.field > label, legend { padding: 0; font-size: 14px; font-weight: 700; }
legend { margin-bottom: 6px; }
.field > input, textarea {
  width: 100%; min-height: 44px; padding: 8px 12px; border: 1px solid var(--outline); border-radius: 8px;
  background: var(--card); color: inherit; font: inherit;
}
.field [aria-invalid='true'] { border-color: var(--danger); }
form:not(:has([value='stated']:checked)) .stated { display: none; }
.error { color: var(--danger); font-size: 14px; }
.choices { display: grid; gap: 8px; }
.choices.many { grid-template-columns: 1fr 1fr; }
.choice {
  display: flex; align-items: center; gap: 12px; padding: 8px 12px; cursor: pointer;
  border: 1px solid var(--hairline); border-radius: 12px;
}
.choice input { flex: none; width: 18px; height: 18px; accent-color: var(--accent); }
.choice:has(:checked) { border-color: var(--accent); background: var(--accent-soft); }

dl { display: grid; grid-template-columns: max-content 1fr; gap: 8px 28px; align-items: baseline; }
dt { color: var(--muted); font-size: 14px; }
table { width: 100%; border-collapse: collapse; font-size: 14px; }
th { color: var(--muted); font-size: 12px; white-space: nowrap; }
th, td { padding: 10px 8px; text-align: left; vertical-align: baseline; }
:is(th, td):first-child { padding-left: 0; }
:is(th, td):last-child { padding-right: 0; }
td { border-top: 1px solid var(--hairline); }
tfoot td { border-top-color: var(--outline); font-weight: 700; }
.tight, .figure { white-space: nowrap; font-variant-numeric: tabular-nums; }
.figure { text-align: right; }
.phrases { word-break: keep-all; overflow-wrap: normal; }
.prose { min-width: 190px; }
.sums .figure { width: 12%; }

.totals { display: grid; grid-template-columns: repeat(auto-fit, minmax(190px, 1fr)); gap: 20px; }
.totals .card { gap: 2px; }
.totals strong { font-size: 24px; white-space: nowrap; }
svg text { fill: var(--muted); font-size: 12px; }
svg line { stroke: var(--hairline); }
svg .sales { fill: var(--sales); }
svg .refunds { fill: var(--refunds); }
@media print {
  header, form, .button { display: none; }
  .card { box-shadow: none; break-inside: avoid; }
}
`;
