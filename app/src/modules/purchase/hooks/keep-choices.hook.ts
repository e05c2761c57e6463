import { CommonActions, useNavigation } from '@react-navigation/native';
import type { Choices } from '../../../shared/routes/purchase-routes.type';

const STEPS = ['BuySection', 'BuyProduct', 'DiscountTrip'];

/** Writes a choice into the parameters of every open step of the purchase. */
export function useKeepChoices() {
  const navigation = useNavigation();
  return (choices: Choices) => {
    for (const { name, key } of navigation.getState()?.routes ?? []) {
      if (STEPS.includes(name)) {
        navigation.dispatch({
          ...CommonActions.setParams(choices),
          source: key,
        });
      }
    }
  };
}
