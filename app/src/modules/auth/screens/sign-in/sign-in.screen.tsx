import { useTranslation } from 'react-i18next';
import { BoundField } from '../../../../shared/components/bound-field.component';
import { Button } from '../../../../shared/components/button.component';
import { ErrorNotice } from '../../../../shared/components/notice.component';
import { Screen } from '../../../../shared/components/screen.component';
import { Column } from '../../../../shared/components/stack.component';
import { Text } from '../../../../shared/components/text.component';
import { Welcome } from '../../components/welcome.component';
import { useSignInViewModel } from './sign-in.view-model';

export default function SignInScreen() {
  const { t } = useTranslation();
  const { returning, error, email, code } = useSignInViewModel();
  return (
    <Screen title={returning ? undefined : ''}>
      {returning ? (
        <Text ink="muted">{t('auth.sameAddress')}</Text>
      ) : (
        <Welcome brief={Boolean(code)} />
      )}
      {code ? (
        <Column gap="lg" key="code">
          <Text>{t('auth.codeSent', { email: code.sentTo })}</Text>
          <BoundField
            control={code.control}
            name="code"
            label={t('auth.code')}
            hint={t('auth.codeHint')}
            inputMode="numeric"
            autoComplete="one-time-code"
            autoFocus
            onSubmitEditing={code.submit}
          />
          <ErrorNotice error={error} />
          <Button
            label={t('auth.signIn')}
            busy={code.busy}
            onPress={code.submit}
          />
          <Column gap="none">
            <Button
              look="quiet"
              label={t('auth.resend')}
              busy={email.busy}
              onPress={email.submit}
            />
            <Button
              look="quiet"
              label={t('auth.changeEmail')}
              onPress={code.changeEmail}
            />
          </Column>
        </Column>
      ) : (
        <Column gap="lg" key="email">
          <BoundField
            control={email.control}
            name="email"
            label={t('auth.email')}
            hint={t('auth.emailHint')}
            inputMode="email"
            autoComplete="email"
            enterKeyHint="send"
            onSubmitEditing={email.submit}
          />
          <ErrorNotice error={error} />
          <Button
            label={t('auth.sendCode')}
            busy={email.busy}
            onPress={email.submit}
          />
        </Column>
      )}
    </Screen>
  );
}
