import { CommonActions, useNavigation } from '@react-navigation/native';
import { readToday } from '../../../core/clock.service';
import { selectUser } from '../../../core/session.slice';
import { dispatch, select } from '../../../core/store-access.service';
import { outcomeTold } from '../store/pending-purchase.slice';
import type { Purchase } from '../store/purchase.schema';

export const isForOther = ({ checkout: { ownerUserId } }: Purchase) =>
  ownerUserId !== undefined && ownerUserId !== select(selectUser)?.id;

/** Gives the function that leads on from a paid order: to the ticket if it is for today, else to the confirmation. */
export function useShowPaidOrder() {
  const navigation = useNavigation();
  return (purchase: Purchase) => {
    const [ticketId] = purchase.ticketIds;
    const ridesToday =
      !isForOther(purchase) &&
      purchase.quotes.some(({ validFrom }) => validFrom <= readToday());
    const last = ridesToday
      ? { name: 'TicketDisplay', params: { ticketId, justBought: true } }
      : { name: 'Bought' };
    // The steps of the purchase go, so that Back cannot lead to paying again.
    const stack = navigation.getParent() ?? navigation;
    stack.dispatch(({ routes: [tabs] }) =>
      CommonActions.reset({
        index: 1,
        routes: [{ name: 'Tabs', key: tabs?.key }, last],
      }),
    );
    dispatch(outcomeTold());
  };
}
