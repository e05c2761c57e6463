import type { Link } from '@railticket/contract';
import { localDate, localTime } from '@railticket/rules';
import { readClock } from '../../../core/clock.service';
import { selectZone } from '../../../core/clock.slice';
import { useAppSelector } from '../../../core/store.hook';
import { showToast } from '../../../shared/components/toast.component';
import { useClockValue } from '../../../shared/hooks/clock.hook';
import { useWording } from '../../../shared/hooks/wording.hook';
import { shareText } from '../services/share-text.service';

/** The invites that can still be accepted, as `InviteCard` draws them. */
export function useOpenInvites(links: Link[]) {
  const { t, date } = useWording();
  const zone = useAppSelector(selectZone);
  const stillOpen = () =>
    links.filter(
      ({ state, expiresAt }) =>
        state === 'invited' && readClock().nowMs < Date.parse(expiresAt),
    );
  // Draws again as soon as one expires.
  useClockValue(() => stillOpen().length);

  return stillOpen().map(({ id, code, expiresAt }) => {
    const endMs = Date.parse(expiresAt);
    const terms = {
      code,
      date: date(localDate(endMs, zone)),
      time: localTime(endMs, zone).slice(0, 'HH:mm'.length),
    };
    const onShare = () =>
      shareText(t('link.shareMessage', terms)).then(
        outcome => outcome === 'copied' && showToast(t('link.copied')),
        () => showToast(t('link.shareFailed'), 'warning'),
      );
    return { id, terms, onShare };
  });
}

export type OpenInvite = ReturnType<typeof useOpenInvites>[number];
