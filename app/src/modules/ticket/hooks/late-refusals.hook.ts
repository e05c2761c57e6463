import { dispatch } from '../../../core/store-access.service';
import { useAppSelector } from '../../../core/store.hook';
import { refusalRead, selectLateRefusals } from '../store/ticket-refusal.slice';

export const dismissRefusal = (ticketId: string) =>
  dispatch(refusalRead(ticketId));

/** The refused stamps and refunds of these tickets, or of all. */
export const useLateRefusals = (ticketIds?: string[]) => ({
  refusals: useAppSelector(selectLateRefusals).filter(
    ({ ticketId }) => ticketIds?.includes(ticketId) ?? true,
  ),
  onDismiss: dismissRefusal,
});
