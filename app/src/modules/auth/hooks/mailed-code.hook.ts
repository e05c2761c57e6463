import { zodResolver } from '@hookform/resolvers/zod';
import { typedCode, typedEmail, type Language } from '@railticket/contract';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import uuid from 'react-native-uuid';
import * as z from 'zod';
import { hasCode } from '../../../core/api-error.util';
import { useAppDispatch, useAppSelector } from '../../../core/store.hook';
import { showToast } from '../../../shared/components/toast.component';
import { useWording } from '../../../shared/hooks/wording.hook';
import {
  codeAwaited,
  selectAwaitedCode,
  type AwaitedCode,
} from '../store/sign-in.slice';

const CODE_LIFE_MS = 10 * 60_000;

const codeResolver = zodResolver(
  z.object({ code: typedCode.length(6, 'codeLength') }),
);

interface Errand {
  purpose: AwaitedCode['purpose'];
  firstEmail?: string;
  /** An address that is pointless to send to. */
  ownEmail?: string;
  mail(email: string, language: Language): Promise<unknown>;
  redeem(awaited: AwaitedCode, code: string): Promise<unknown>;
  onDone(): void;
}

/** The code that this screen waits for, unless it was already too old when the screen opened. */
function useAwaitedCode(purpose: AwaitedCode['purpose']) {
  const awaited = useAppSelector(selectAwaitedCode);
  const [stale] = useState(
    () => awaited && Date.now() - awaited.askedMs > CODE_LIFE_MS && awaited,
  );
  return awaited?.purpose === purpose && awaited !== stale ? awaited : null;
}

/** Proving an address in two steps: the address, then the code that was mailed to it. */
export function useMailedCode({ purpose, ownEmail, ...errand }: Errand) {
  const { t, language } = useWording();
  const dispatch = useAppDispatch();
  const awaited = useAwaitedCode(purpose);
  const emailForm = useForm({
    resolver: zodResolver(
      z.object({
        email: typedEmail.refine(email => email !== ownEmail, 'emailUnchanged'),
      }),
    ),
    defaultValues: { email: awaited?.email ?? errand.firstEmail ?? '' },
  });
  const codeForm = useForm({
    resolver: codeResolver,
    defaultValues: { code: '' },
  });

  function awaitCode(email: string) {
    const attemptId = awaited?.attemptId ?? uuid.v4();
    dispatch(codeAwaited({ purpose, email, attemptId, askedMs: Date.now() }));
  }

  const mail = useMutation({
    mutationFn: (email: string) => errand.mail(email, language),
    onSuccess(_, email) {
      if (awaited) {
        codeForm.reset();
        showToast(t('auth.codeResent'));
      }
      awaitCode(email);
    },
  });
  const verify = useMutation({
    mutationFn: (code: string) => errand.redeem(awaited!, code),
    onSuccess() {
      dispatch(codeAwaited(null));
      errand.onDone();
    },
    onError(error) {
      if (hasCode(error, 'codeInvalid')) {
        const spent = error.details?.needsNewCode;
        const message = spent ? 'codeSpent' : 'codeInvalid';
        codeForm.setError('code', { message }, { shouldFocus: !spent });
      }
    },
  });

  function sendTo(email: string) {
    verify.reset();
    if (!mail.isPending) {
      mail.mutate(email);
    }
  }

  return {
    error:
      mail.error ??
      (hasCode(verify.error, 'codeInvalid') ? null : verify.error),
    email: {
      control: emailForm.control,
      busy: mail.isPending,
      submit: () => emailForm.handleSubmit(({ email }) => sendTo(email))(),
      /** After a cap or a slow mail server, an earlier or late code still works. */
      enterCode:
        mail.isError &&
        (() => {
          awaitCode(mail.variables);
          mail.reset();
        }),
    },
    code: awaited && {
      sentTo: awaited.email,
      control: codeForm.control,
      busy: verify.isPending,
      needsNew: codeForm.formState.errors.code?.message === 'codeSpent',
      submit: () =>
        codeForm.handleSubmit(({ code }) => {
          mail.reset();
          if (!verify.isPending) {
            verify.mutate(code);
          }
        })(),
      resend: () => sendTo(awaited.email),
      changeEmail() {
        codeForm.reset();
        mail.reset();
        verify.reset();
        dispatch(codeAwaited(null));
      },
    },
  };
}
export type MailedCode = ReturnType<typeof useMailedCode>;
