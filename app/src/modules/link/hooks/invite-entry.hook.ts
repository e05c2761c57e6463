import { zodResolver } from '@hookform/resolvers/zod';
import { INVITE_CODE_LENGTH, typedCode } from '@railticket/contract';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { hasCode } from '../../../core/api-error.util';
import { offerNotifications } from '../../../core/push-permission.service';
import { showToast } from '../../../shared/components/toast.component';
import { answerInvite, findInviter } from '../repositories/link.repository';

const codeForm = z.object({
  code: typedCode.length(INVITE_CODE_LENGTH, 'codeLength'),
});

/** Typing a code that was sent, seeing who sent it, and answering. */
export function useInviteEntry() {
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
