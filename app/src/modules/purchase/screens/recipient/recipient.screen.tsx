import type { Selection } from '@railticket/contract';
import { ItemRecipient } from './item-recipient.component';
import {
  useItemRecipientViewModel,
  useTripRecipientViewModel,
  useWishedSelection,
} from './recipient.view-model';
import { TripRecipient } from './trip-recipient.component';

const ForTrip = () => <TripRecipient {...useTripRecipientViewModel()} />;

const ForItem = ({ wished }: { wished: Selection }) => (
  <ItemRecipient {...useItemRecipientViewModel(wished)} />
);

export default function RecipientScreen() {
  const selection = useWishedSelection();
  if (!selection) {
    return null;
  }
  return selection.forTrip ? <ForTrip /> : <ForItem wished={selection} />;
}
