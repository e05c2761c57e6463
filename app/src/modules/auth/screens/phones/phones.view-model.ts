import type { Session } from '@railticket/contract';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { selectZone } from '../../../../core/clock.slice';
import { useAppSelector } from '../../../../core/store.hook';
import { showToast } from '../../../../shared/components/toast.component';
import { useOnline } from '../../../../shared/hooks/online.hook';
import { useDisplayMove } from '../../hooks/display-move.hook';
import { refreshAccount } from '../../repositories/account.repository';
import { phonesQuery, signOutPhone } from '../../repositories/phone.repository';

const ownFirst = (phones: Session[]) => [
  ...phones.filter(phone => phone.current),
  ...phones.filter(phone => !phone.current),
];

export function usePhonesViewModel() {
  const { t } = useTranslation();
  const query = useQuery({ ...phonesQuery, select: ownFirst });
  const [leavingId, setLeavingId] = useState<string>();
  const signOut = useMutation({
    mutationFn: signOutPhone,
    onSuccess: () => showToast(t('auth.phones.signedOut')),
  });
  // The offer to move the tickets here must agree with the list.
  const displayId = query.data?.find(phone => phone.displays)?.id;
  useEffect(() => {
    refreshAccount();
  }, [displayId]);

  return {
    query,
    zone: useAppSelector(selectZone),
    online: useOnline(),
    elsewhere: useDisplayMove(),
    signingOut: {
      // The sheet closes when the phone has left the list, also after a lost reply.
      phone: query.data?.find(({ id }) => id === leavingId),
      busy: signOut.isPending,
      error: signOut.error,
      ask(id: string) {
        signOut.reset();
        setLeavingId(id);
      },
      confirm: () => leavingId && signOut.mutate(leavingId),
      cancel: () => setLeavingId(undefined),
    },
  };
}
