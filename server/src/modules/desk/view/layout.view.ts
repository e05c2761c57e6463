import { html } from 'hono/html';
import type { Page, Section, Visit } from '../desk.type';
import { commonText } from './common.text';
import { badge, notice } from './parts.view';

export const STYLE_PATH = '/desk.css';

const SECTION_PATHS: Record<Section, string> = {
  riders: '/',
  cases: '/cases',
  disruptions: '/disruptions',
  books: '/books',
  audit: '/audit',
};

interface Frame {
  railway: string;
  demo: boolean;
  openCases: number;
  /** The path of a style sheet. */
  typeface?: string;
}

function navigation({ language }: Visit, page: Page, openCases: number) {
  const names = commonText[language].sections;
  return html`<nav class="row">
    ${(Object.keys(names) as Section[]).map(
      section =>
        html`<a
          class="pill"
          href="${SECTION_PATHS[section]}"
          aria-current="${String(section === page.section)}"
          >${names[section]}${section === 'cases' && openCases > 0 && badge(`${openCases}`, 'danger')}</a
        >`,
    )}
  </nav>`;
}

function languageSwitch({ language, request }: Visit) {
  const other = language === 'ja' ? 'en' : 'ja';
  const query = new URLSearchParams(request.query as Record<string, string>);
  query.set('language', other);
  return html`<a lang="${other}" href="?${query.toString()}"
    >${commonText[language].otherLanguage}</a
  >`;
}

export function layout(visit: Visit, page: Page, frame: Frame) {
  const { clerk, language, fields } = visit;
  const t = commonText[language];
  const done = Object.entries(t.done).find(([name]) => name === fields.done);
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${page.title} · ${t.desk}</title>
        <link rel="stylesheet" href="${STYLE_PATH}" />
        ${frame.typeface && html`<link rel="stylesheet" href="${frame.typeface}" />`}
        <link rel="icon" href="data:," />
      </head>
      <body>
        <header>
          <div class="brand">
            <strong>${t.desk} ${frame.demo && badge(t.demo, 'warning')}</strong
            ><small>${frame.railway}</small>
          </div>
          ${clerk && navigation(visit, page, frame.openCases)}
          <div class="row account">
            ${languageSwitch(visit)}
            ${
              clerk &&
              html`<small>${clerk}</small>
                <form method="post" action="/sign-out">
                  <button class="button secondary">${t.signOut}</button>
                </form>`
            }
          </div>
        </header>
        <main class="${page.narrow && 'narrow'}">
          ${done && notice(done[1], 'success')} ${page.body}
        </main>
      </body>
    </html>`;
}
