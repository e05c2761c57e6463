import { zodResolver } from '@hookform/resolvers/zod';
import { INVITE_CODE_LENGTH, typedCode } from '@railticket/contract';
import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import * as z from 'zod';
import { hasCode } from '../../../../core/api-error.util';
import { offerNotifications } from '../../../../core/push-permission.service';
import { showToast } from '../../../../shared/components/toast.component';
import { useOnline } from '../../../../shared/hooks/online.hook';
import {
  answerInvite,
  endLink,
  findInviter,
  invite,
  isActiveLink,
  linksQuery,
  type ActiveLink,
} from '../../repositories/link.repository';

/** The two riders are often side by side, waiting for the link to appear. */
const WATCH_INVITE_MS = 4000;

const codeForm = z.object({
  code: typedCode.length(INVITE_CODE_LENGTH, 'codeLength'),
});

function useCodeEntry() {
  const { t } = useTranslation();
  const { control, handleSubmit, setError, reset } = useForm({
    resolver: zodResolver(codeForm),
    defaultValues: { code: '' },
  });
  const lookUp = useMutation({
    mutationFn: async (code: string) => ({
      code,
      inviter: await findInviter(code),
    }),
    onSuccess: () => Keyboard.dismiss(),
    onError: refuseCode,
  });
  const answer = useMutation({
    mutationFn: ({ code, accept }: { code: string; accept: boolean }) =>
      answerInvite(code, accept),
    onSuccess(_link, { accept }) {
      lookUp.reset();
      reset();
      showToast(t(accept ? 'link.accepted' : 'link.declined'));
      if (accept) {
        offerNotifications();
      }
    },
    onError: refuseCode,
  });

  function refuseCode(error: Error) {
    if (hasCode(error, 'inviteInvalid')) {
      lookUp.reset();
      setError('code', { message: 'inviteInvalid' });
    }
  }

  const found = lookUp.data;
  return {
    entry: {
      control,
      busy: lookUp.isPending,
      error: hasCode(lookUp.error, 'inviteInvalid') ? null : lookUp.error,
      submit: () =>
        handleSubmit(({ code }) => {
          answer.reset();
          lookUp.mutate(code);
        })(),
    },
    request: found && {
      inviter: found.inviter,
      answering: answer.isPending ? answer.variables.accept : undefined,
      error: answer.error,
      answer: (accept: boolean) => answer.mutate({ code: found.code, accept }),
      close: () => lookUp.reset(),
    },
  };
}

export function useLinksViewModel() {
  const { t } = useTranslation();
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
    // The other rider may have unlinked first, which is the same outcome.
    mutationFn: (id: string) =>
      endLink(id).catch(error => {
        if (!hasCode(error, 'notFound')) {
          throw error;
        }
      }),
    onSuccess() {
      setLeaving(undefined);
      showToast(t('link.unlinked'));
    },
  });

  return {
    query,
    online: useOnline(),
    linked: links.filter(isActiveLink),
    invites: {
      open: links.filter(link => link.state === 'invited'),
      busy: create.isPending,
      error: create.error ?? withdraw.error,
      create() {
        withdraw.reset();
        create.mutate();
      },
      withdraw: withdraw.mutate,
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
    ...useCodeEntry(),
  };
}
