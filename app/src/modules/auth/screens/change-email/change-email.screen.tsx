import { useTranslation } from 'react-i18next';
import { Screen } from '../../../../shared/components/screen.component';
import { Text } from '../../../../shared/components/text.component';
import { CodeSteps } from '../../components/code-steps.component';
import { useChangeEmailViewModel } from './change-email.view-model';

export default function ChangeEmailScreen() {
  const { t } = useTranslation();
  const { ownEmail, steps } = useChangeEmailViewModel();
  return (
    <Screen>
      {!steps.code && (
        <Text ink="muted">{t('auth.newEmail.intro', { email: ownEmail })}</Text>
      )}
      <CodeSteps
        {...steps}
        labels={{
          email: t('auth.newEmail.field'),
          emailHint: t('auth.newEmail.hint'),
          code: t('auth.newEmail.code'),
          confirm: t('auth.newEmail.confirm'),
        }}
      />
    </Screen>
  );
}
