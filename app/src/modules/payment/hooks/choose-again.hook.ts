import { StackActions, useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { ON_SALE } from '../../../core/core-keys.constant';

const FIRST_STEPS = ['BuySection', 'DiscountSearch'];

/** Gives the way back to a purchase's first step, for when a sale rule has refused its choices. */
export function useChooseAgain() {
  const navigation = useNavigation();
  const queries = useQueryClient();
  return () => {
    // The first step still lists what has just been refused.
    queries.invalidateQueries({ queryKey: [ON_SALE] });
    const first = navigation
      .getState()
      ?.routes.find(({ name }) => FIRST_STEPS.includes(name));
    navigation.dispatch(
      first ? StackActions.popTo(first.name, first.params) : StackActions.pop(),
    );
  };
}
