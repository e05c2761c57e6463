import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { offerNotifications } from '../../../../core/push-permission.service';
import { showToast } from '../../../../shared/components/toast.component';
import { useOnline } from '../../../../shared/hooks/online.hook';
import { useInviteEntry } from '../../hooks/invite-entry.hook';
import { useOpenInvites } from '../../hooks/open-invites.hook';
import {
  endLink,
  invite,
  isActiveLink,
  linksQuery,
  type ActiveLink,
} from '../../repositories/link.repository';

/** The two riders are often side by side, waiting for the link to appear. */
const WATCH_INVITE_MS = 4000;

export function useLinksViewModel() {
  const { t } = useTranslation();
  const queries = useQueryClient();
  const focused = useIsFocused();
  const query = useQuery({
    ...linksQuery,
    refetchInterval: ({ state }) =>
      focused &&
      state.data?.some(link => link.state === 'invited') &&
      WATCH_INVITE_MS,
  });
  const links = query.data ?? [];

  const create = useMutation({
    mutationFn: invite,
    onSuccess: offerNotifications,
  });
  const withdraw = useMutation({ mutationFn: endLink });
  const [leaving, setLeaving] = useState<ActiveLink>();
  const unlink = useMutation({
    mutationFn: endLink,
    onSuccess() {
      setLeaving(undefined);
      showToast(t('link.unlinked'));
    },
  });

  return {
    query,
    online: useOnline(),
    refresh: () => queries.refetchQueries({ queryKey: linksQuery.queryKey }),
    linked: links.filter(isActiveLink),
    invites: {
      open: useOpenInvites(links),
      busy: create.isPending,
      error: create.error ?? withdraw.error,
      create() {
        withdraw.reset();
        create.mutate();
      },
      withdraw(id: string) {
        create.reset();
        withdraw.mutate(id);
      },
    },
    unlinking: {
      link: leaving,
      busy: unlink.isPending,
      error: unlink.error,
      ask(link: ActiveLink) {
        unlink.reset();
        setLeaving(link);
      },
      confirm: () => leaving && unlink.mutate(leaving.id),
      cancel: () => setLeaving(undefined),
    },
    ...useInviteEntry(),
  };
}
