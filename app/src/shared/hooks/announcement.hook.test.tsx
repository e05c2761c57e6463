import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { Notice } from '../components/notice.component';
import { TextField } from '../components/text-field.component';

it('has VoiceOver read each error once as it appears, and no hints', () => {
  const form = (error?: string) => (
    <>
      <Notice text="A remark" />
      <TextField label="Code" hint="Six digits" error={error} />
      {error && <Notice tone="danger" text="Not sent" />}
    </>
  );
  render(form());
  screen.rerender(form('Too short'));
  screen.rerender(form('Too short'));

  expect(
    jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls,
  ).toEqual([['Too short'], ['Not sent']]);
});
