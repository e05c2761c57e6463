import { useMutation } from '@tanstack/react-query';
import { hasCode } from '../../../core/api-error.util';
import { selectPhone } from '../../../core/session.slice';
import { useAppSelector } from '../../../core/store.hook';
import { showToast } from '../../../shared/components/toast.component';
import { useOnline } from '../../../shared/hooks/online.hook';
import { useWording } from '../../../shared/hooks/wording.hook';
import { showTicketsHere } from '../repositories/phone.repository';
import { phoneName } from '../utils/phone-name.util';

/** Undefined on the display phone. */
export function useDisplayMove() {
  const { t, date } = useWording();
  const phone = useAppSelector(selectPhone);
  const online = useOnline();
  const { mutate, isPending, error } = useMutation({
    mutationFn: showTicketsHere,
    onSuccess: () => showToast(t('auth.display.moved')),
  });
  if (!phone || phone.displays) {
    return undefined;
  }
  const allowedOn = hasCode(error, 'displayMoveLimit') && error.details?.date;
  return {
    title: phone.displayName
      ? t('auth.display.elsewhere', { name: phoneName(phone.displayName, t) })
      : t('auth.display.notHere'),
    online,
    busy: isPending,
    limit: allowedOn && t('auth.display.limit', { date: date(allowedOn) }),
    error: allowedOn ? null : error,
    move: () => mutate(),
  };
}

export type DisplayMove = NonNullable<ReturnType<typeof useDisplayMove>>;
