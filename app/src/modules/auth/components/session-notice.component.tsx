import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/button.component';
import { Notice } from '../../../shared/components/notice.component';

export function SessionNotice({ onSignIn }: { onSignIn: () => void }) {
  const { t } = useTranslation();
  return (
    <Notice tone="warning" text={t('auth.expired')}>
      <Button label={t('auth.signInAgain')} onPress={onSignIn} />
    </Notice>
  );
}
