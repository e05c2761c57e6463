import { html } from 'hono/html';

/** Markup. Anything else that is put into a template is escaped. */
export type Html = ReturnType<typeof html>;
export type Content = Html | string | false | null | undefined | Content[];

export type Tone = 'accent' | 'success' | 'warning' | 'danger' | 'muted';

export const badge = (text: string, tone: Tone) =>
  html`<span class="badge ${tone}">${text}</span>`;

export const notice = (text: Content, tone: Tone = 'accent') =>
  html`<p
    class="notice ${tone}"
    role="${tone === 'danger' ? 'alert' : 'status'}"
  >
    ${text}
  </p>`;

export const card = (title: string, content: Content) =>
  html`<section class="card">
    <h2>${title}</h2>
    ${content}
  </section>`;

export const emptyState = (title: string, hint?: string) =>
  html`<div class="empty"><strong>${title}</strong>${hint}</div>`;

export const aside = (text: Content) => text && html`<small>${text}</small>`;

/** Keeps the line breaks. */
export const typed = (text: string) => html`<span class="typed">${text}</span>`;

export const link = (href: string, text: Content) =>
  html`<a href="${href}">${text}</a>`;

export const linkButton = (href: string, text: string, look = 'secondary') =>
  html`<a class="button ${look}" href="${href}">${text}</a>`;

export const heading = (title: Content, actions?: Content) =>
  html`<div class="heading">
    <h1>${title}</h1>
    <div class="row">${actions}</div>
  </div>`;

export const pills = (
  choices: { href: string; text: string; chosen: boolean }[],
) =>
  html`<div class="row">
    ${choices.map(
      ({ href, text, chosen }) =>
        html`<a class="pill" href="${href}" aria-current="${String(chosen)}"
          >${text}</a
        >`,
    )}
  </div>`;

export type Fact = [label: string, value: Content];

/** Leaves out a fact with no value. */
export const facts = (all: Fact[]) =>
  html`<dl>
    ${all.map(
      ([label, value]) =>
        value &&
        html`<dt>${label}</dt>
          <dd>${value}</dd>`,
    )}
  </dl>`;

export interface Column<Row> {
  title: string;
  cell(row: Row): Content;
  /** `figure` and `tight` never wrap, `phrases` wraps only at spaces, and `prose` keeps room to be read. */
  look?: 'figure' | 'tight' | 'phrases' | 'prose';
}

export function table<Row>(columns: Column<Row>[], rows: Row[], total?: Row) {
  const line = (row: Row) =>
    html`<tr>
      ${columns.map(({ cell, look }) => html`<td class="${look}">${cell(row)}</td>`)}
    </tr>`;
  return html`<table>
    <thead>
      <tr>
        ${columns.map(({ title, look }) => html`<th scope="col" class="${look}">${title}</th>`)}
      </tr>
    </thead>
    <tbody>
      ${rows.map(line)}
    </tbody>
    ${
      total &&
      html`<tfoot>
        ${line(total)}
      </tfoot>`
    }
  </table>`;
}

/** Leaves out a parameter with no value. */
export function pathWith(
  path: string,
  query: Record<string, string | undefined>,
) {
  const given = Object.entries(query).filter(([, value]) => value);
  const search = new URLSearchParams(given as [string, string][]);
  return given.length > 0 ? `${path}?${search}` : path;
}
