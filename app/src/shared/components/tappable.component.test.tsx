import { fireEvent, render, screen } from '@testing-library/react-native';
import { DOUBLE_TAP_MS } from '../utils/double-tap.util';
import { Tappable } from './tappable.component';

let pressed: string[];

const tap = (id: string, pageX?: number, pageY?: number) =>
  fireEvent.press(screen.getByTestId(id), { nativeEvent: { pageX, pageY } });

beforeEach(() => {
  jest.useFakeTimers();
  pressed = [];
  const control = (id: string, repeatable?: boolean) => (
    <Tappable
      testID={id}
      repeatable={repeatable}
      onPress={() => pressed.push(id)}
    />
  );
  render(
    <>
      {control('next')}
      {control('pay')}
      {control('more', true)}
    </>,
  );
});
afterEach(() => {
  jest.runAllTimers();
  jest.useRealTimers();
});

it('drops the second half of a double tap, whichever control it lands on', () => {
  tap('next', 200, 800);
  jest.advanceTimersByTime(DOUBLE_TAP_MS - 1);
  tap('next', 205, 790);
  tap('pay', 190, 810);
  expect(pressed).toEqual(['next']);

  jest.advanceTimersByTime(2);
  tap('pay', 200, 800);
  expect(pressed).toEqual(['next', 'pay']);
});

it('lets a quick hand tap elsewhere, step a counter, or use a keyboard', () => {
  tap('next', 200, 800);
  tap('pay', 200, 700);
  tap('more', 300, 300);
  tap('more', 300, 300);
  tap('next');
  tap('pay');
  expect(pressed).toEqual(['next', 'pay', 'more', 'more', 'next', 'pay']);
});
