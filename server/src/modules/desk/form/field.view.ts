import { html } from 'hono/html';
import { aside, type Content, type Html } from '../view/parts.view';
import { listOf, textOf, type Form } from './form.util';

interface Field {
  name: string;
  label: string;
  hint?: string;
  /** Further attributes of the control. */
  attributes?: Html;
}

const notes = ({ errors }: Form, { name, hint }: Field) =>
  (hint || errors[name]) &&
  html`<div id="${name}-notes">
    ${errors[name] && html`<p class="error" role="alert">${errors[name]}</p>`}${aside(hint)}
  </div>`;

const describedBy = ({ errors }: Form, { name, hint }: Field) =>
  (hint || errors[name]) && html`aria-describedby="${name}-notes"`;

const control = (form: Form, field: Field) =>
  html`id="${field.name}" name="${field.name}"
  aria-invalid="${String(field.name in form.errors)}"
  ${describedBy(form, field)} ${field.attributes}`;

const labelled = (form: Form, field: Field, input: Html) =>
  html`<div class="field grow">
    <label for="${field.name}">${field.label}</label
    >${input}${notes(form, field)}
  </div>`;

export const textField = (form: Form, field: Field) =>
  labelled(
    form,
    field,
    html`<input
      ${control(form, field)}
      value="${textOf(form.values[field.name])}"
    />`,
  );

export const dateField = (form: Form, field: Field) =>
  textField(form, { ...field, attributes: html`type="date"` });

export const textArea = (form: Form, field: Field) =>
  labelled(
    form,
    field,
    html`<textarea ${control(form, field)} rows="3">
${textOf(form.values[field.name])}</textarea>`,
  );

export interface Choice {
  value: string;
  label: Content;
  hint?: Content;
}

/** Radio buttons, or with `many`, tick boxes. */
export function choiceField(
  form: Form,
  field: Field & { many?: true },
  choices: Choice[],
) {
  const chosen = listOf(form.values[field.name]);
  const option = ({ value, label, hint }: Choice) =>
    html`<label class="choice">
      <input
        type="${field.many ? 'checkbox' : 'radio'}"
        name="${field.name}"
        value="${value}"
        ${chosen.includes(value) && 'checked'}
      />
      <span>${label}${aside(hint)}</span>
    </label>`;
  return html`<fieldset class="field" ${describedBy(form, field)}>
    <legend>${field.label}</legend>
    <div class="choices ${field.many && 'many'}">${choices.map(option)}</div>
    ${notes(form, field)}
  </fieldset>`;
}

export const hiddenField = (name: string, value: string) =>
  html`<input type="hidden" name="${name}" value="${value}" />`;
