import { useDraft } from '../../../draft/hooks/draft.hook';
import { ItemRecipient } from './item-recipient.component';
import { TripRecipient } from './trip-recipient.component';

export default function RecipientScreen() {
  const selection = useDraft().checkout?.selections[0];
  // A paid purchase clears the draft while this screen is still closing.
  if (!selection) {
    return null;
  }
  return selection.forTrip ? (
    <TripRecipient />
  ) : (
    <ItemRecipient wished={selection} />
  );
}
