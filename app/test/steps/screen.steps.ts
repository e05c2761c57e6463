import {
  fireEvent,
  isHiddenFromAccessibility,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { Modal } from 'react-native';

export type Element = typeof screen.root;
/** A string is the whole name, or one whole line of it. */
type Name = string | RegExp;

export const eventually = <Value>(check: () => Value) =>
  waitFor(check, { interval: 25 });

const rawText = (node: Element | string): string =>
  typeof node === 'string' ? node : node.children.map(rawText).join('');
/** Without icons, and the marks that steer line breaks. */
const plain = (text: string) =>
  text
    .replace(/[\u200b\ue000-\uf8ff]/g, '')
    .replace(/\s+/g, ' ')
    .trim();
export const textOf = (element: Element) => plain(rawText(element));

export function only(elements: Element[], sought: Name) {
  if (elements.length !== 1) {
    throw new Error(`Found ${elements.length} of ${sought}`);
  }
  return elements[0]!;
}

export const allById = (id: string | RegExp) => screen.queryAllByTestId(id);
export const byId = (id: string) => only(allById(id), id);

function isCalled(element: Element, name: Name) {
  const label = element.props.accessibilityLabel ?? element.props['aria-label'];
  const whole = label ? plain(label) : textOf(element);
  const hasLine = (node: Element | string): boolean =>
    typeof node === 'string'
      ? plain(node) === plain(String(name))
      : node.children.some(hasLine);
  return typeof name === 'string'
    ? whole === plain(name) || hasLine(element)
    : name.test(whole);
}

/** Several times faster than `queryAllByRole`, which searches each control again for its name. */
export const allByRole = (
  role: string,
  name?: Name,
  inside = screen.UNSAFE_root,
) =>
  inside.findAll(
    (node: Element) =>
      typeof node.type === 'string' &&
      node.props.role === role &&
      (name === undefined || isCalled(node, name)) &&
      !isHiddenFromAccessibility(node),
  ) as Element[];
export const byRole = (role: string, name?: Name, inside?: Element) =>
  only(allByRole(role, name, inside), `${role} ${name ?? ''}`);
export const buttons = (name: Name, inside?: Element) =>
  allByRole('button', name, inside);
export const button = (name: Name, inside?: Element) =>
  byRole('button', name, inside);

/** Waits until the control is there and enabled. */
export async function tap(find: () => Element | undefined) {
  fireEvent.press(
    await eventually(() => {
      const control = find();
      if (!control || control.props.accessibilityState?.disabled) {
        throw new Error('The control is missing or disabled');
      }
      return control;
    }),
  );
}
export const press = (name: Name) => tap(() => button(name));
/** A sheet's button, which may have the name of the one that opened it. */
export const confirm = (name: Name) =>
  tap(() => button(name, only(screen.UNSAFE_queryAllByType(Modal), 'a sheet')));
export const pressId = (id: string) => tap(() => byId(id));
export const choose = (name: Name) => tap(() => byRole('radio', name));
export const openTab = (name: Name) => tap(() => byRole('tab', name));

export const field = (label: string) =>
  only(screen.queryAllByLabelText(label), label);
export const fill = async (label: string, text: string) =>
  fireEvent.changeText(await eventually(() => field(label)), text);

export const shownTexts = (text: Name) => screen.queryAllByText(text);
export const expectShown = (text: Name) =>
  eventually(() => only(shownTexts(text), text));

/** The one element with this id holds the text. */
export const expectText = (id: string, part: string | RegExp) =>
  eventually(() =>
    expect(textOf(byId(id))).toMatch(
      typeof part === 'string' ? plain(part) : part,
    ),
  );

/** The whole text of each element with this id. */
export const expectTexts = (id: string | RegExp, texts: (string | RegExp)[]) =>
  eventually(() =>
    expect(allById(id).map(textOf)).toEqual(
      texts.map(text =>
        typeof text === 'string' ? text : expect.stringMatching(text),
      ),
    ),
  );

// Jest takes seconds to print an element, so these compare texts and flags.
export const expectNone = (find: () => Element[]) =>
  eventually(() => expect(find().map(textOf)).toEqual([]));

const expectState =
  (state: 'checked' | 'disabled', value: boolean) =>
  (find: () => Element | undefined) =>
    eventually(() =>
      expect(Boolean(find()!.props.accessibilityState[state])).toBe(value),
    );
export const expectChecked = expectState('checked', true);
export const expectUnchecked = expectState('checked', false);
export const expectDisabled = expectState('disabled', true);
export const expectEnabled = expectState('disabled', false);
