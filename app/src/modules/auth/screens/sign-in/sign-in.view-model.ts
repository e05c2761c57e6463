import { zodResolver } from '@hookform/resolvers/zod';
import { typedCode, typedEmail } from '@railticket/contract';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useSelector } from 'react-redux';
import * as z from 'zod';
import { hasCode } from '../../../../core/api-error.util';
import { selectUser } from '../../../../core/session.slice';
import { showToast } from '../../../../shared/components/toast.component';
import { useWording } from '../../../../shared/hooks/wording.hook';
import { mailCode, signIn } from '../../repositories/account.repository';

const emailResolver = zodResolver(z.object({ email: typedEmail }));
const codeResolver = zodResolver(
  z.object({ code: typedCode.length(6, 'codeLength') }),
);

export function useSignInViewModel() {
  const { t, language } = useWording();
  const navigation = useNavigation();
  const formerUser = useSelector(selectUser);
  const [sentTo, setSentTo] = useState<string>();
  const emailForm = useForm({
    resolver: emailResolver,
    defaultValues: { email: formerUser?.email ?? '' },
  });
  const codeForm = useForm({
    resolver: codeResolver,
    defaultValues: { code: '' },
  });

  const mail = useMutation({
    mutationFn: (email: string) => mailCode(email, language),
    onSuccess: (_, email) => {
      if (sentTo) {
        showToast(t('auth.codeResent'));
      }
      setSentTo(email);
    },
  });
  const verify = useMutation({
    mutationFn: (code: string) => signIn(sentTo ?? '', code),
    onError: error => {
      if (hasCode(error, 'codeInvalid')) {
        codeForm.setError(
          'code',
          { message: 'codeInvalid' },
          { shouldFocus: true },
        );
      }
    },
    onSuccess: () => {
      if (navigation.canGoBack()) {
        navigation.goBack();
      }
    },
  });

  const sendCode = emailForm.handleSubmit(({ email }) => {
    verify.reset();
    if (!mail.isPending) {
      mail.mutate(email);
    }
  });

  return {
    returning: formerUser !== null,
    error:
      mail.error ??
      (hasCode(verify.error, 'codeInvalid') ? null : verify.error),
    email: {
      control: emailForm.control,
      busy: mail.isPending,
      submit: () => sendCode(),
    },
    code: sentTo && {
      sentTo,
      control: codeForm.control,
      busy: verify.isPending,
      submit: () =>
        codeForm.handleSubmit(({ code }) => {
          mail.reset();
          if (!verify.isPending) {
            verify.mutate(code);
          }
        })(),
      changeEmail() {
        codeForm.reset();
        mail.reset();
        verify.reset();
        setSentTo(undefined);
      },
    },
  };
}
