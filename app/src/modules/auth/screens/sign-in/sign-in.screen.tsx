import { useTranslation } from 'react-i18next';
import { Notice } from '../../../../shared/components/notice.component';
import { Screen } from '../../../../shared/components/screen.component';
import { Text } from '../../../../shared/components/text.component';
import { CodeSteps } from '../../components/code-steps.component';
import { Welcome } from '../../components/welcome.component';
import { useSignInViewModel } from './sign-in.view-model';

export default function SignInScreen() {
  const { t } = useTranslation();
  const { returning, revocation, steps } = useSignInViewModel();
  return (
    <Screen title={returning ? undefined : ''}>
      {returning ? (
        <Text ink="muted">{t('auth.sameAddress')}</Text>
      ) : (
        <Welcome brief={Boolean(steps.code ?? revocation)} />
      )}
      {revocation && !steps.code && (
        <Notice text={t(`auth.revoked.${revocation}`)} />
      )}
      <CodeSteps
        {...steps}
        labels={{
          email: t('auth.email'),
          emailHint: t('auth.emailHint'),
          code: t('auth.code'),
          confirm: t('auth.signIn'),
        }}
      />
    </Screen>
  );
}
