import { render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { ListCard } from './card.component';

it('keeps a row mounted when another appears above it', () => {
  const list = (renews: boolean) => (
    <ListCard>
      {renews && <View />}
      <View testID="change" />
    </ListCard>
  );
  render(list(false));
  const row = screen.getByTestId('change');
  screen.rerender(list(true));
  expect(row).toBeOnTheScreen();
});
