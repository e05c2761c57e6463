import { act, render, screen } from '@testing-library/react-native';
import { ToastHost, showToast } from './toast.component';

it('leaves the header’s corner buttons free, which end 52 points from each edge', () => {
  jest.useFakeTimers();
  render(<ToastHost />);
  act(() => showToast('A ticket has arrived', 'accent', () => {}));
  expect(screen.getByRole('button')).toHaveStyle({ marginHorizontal: 52 });
});
