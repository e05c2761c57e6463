import { render, screen } from '@testing-library/react-native';
import { Text } from './text.component';

it('hands aria-live to Android under the name that TalkBack reads', () => {
  render(<Text aria-live="polite">¥1,410</Text>);
  expect(screen.getByText('¥1,410')).toHaveProp(
    'accessibilityLiveRegion',
    'polite',
  );
});
