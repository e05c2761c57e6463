import { releaseDisplay } from '@railticket/contract';
import { hasCode } from '../../../core/api-error.util';
import { send } from '../../../core/api.service';
import {
  phoneConfirmed,
  selectPhone,
  selectUser,
} from '../../../core/session.slice';
import {
  dispatch,
  saveStore,
  select,
} from '../../../core/store-access.service';
import type { RootState } from '../../../core/store.type';
import {
  entriesRemoved,
  releaseAnswered,
  selectEveryEntry,
  selectReleaseOwedFor,
} from '../store/ticket-outbox.slice';
import { resyncTickets } from './ticket-sync.service';

/** The account whose tickets have left this phone, while the server does not know that they are dropped. */
export const selectAwaitsRelease = (state: RootState) =>
  selectPhone(state)?.mustRelease
    ? selectUser(state)?.id
    : (selectReleaseOwedFor(state) ?? undefined);

/** Hands in the last stamps. Until then the server lets nobody but staff refund those tickets. */
export async function releaseIfOwed() {
  const userId = select(selectAwaitsRelease);
  if (!userId) {
    return;
  }
  // The signed copies leave the disk before the server is told that they have.
  await saveStore();
  const stamps = select(selectEveryEntry).flatMap(entry =>
    entry.kind === 'stamp' && entry.ownerUserId === userId ? [entry] : [],
  );
  try {
    await send(releaseDisplay, { body: { stamps } });
    dispatch(entriesRemoved(stamps));
  } catch (error) {
    // Once the server has forgotten the token, the stamps wait for their owner's next sign-in.
    if (select(selectUser) || !hasCode(error, 'unauthenticated')) {
      throw error;
    }
  }
  dispatch(releaseAnswered());
  const phone = select(selectPhone);
  if (phone?.mustRelease) {
    dispatch(phoneConfirmed({ ...phone, mustRelease: false }));
    resyncTickets();
  }
}
