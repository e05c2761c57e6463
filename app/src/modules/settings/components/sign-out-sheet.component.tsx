import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/button.component';
import { Notice } from '../../../shared/components/notice.component';
import { ConfirmSheet } from '../../../shared/components/sheet.component';
import type { SignOut } from '../hooks/sign-out.hook';

export function SignOutSheet({
  open,
  online,
  busy,
  heldUp,
  error,
  confirm,
  close,
  signInAgain,
  checkPayment,
}: SignOut) {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      open={open}
      danger
      title={t('settings.signOut.title')}
      text={t('settings.signOut.text')}
      confirmLabel={t('settings.signOut.action')}
      busy={busy}
      error={error}
      onConfirm={confirm}
      onClose={close}
    >
      {!online && !heldUp && (
        <Notice tone="warning" text={t('settings.signOut.offline')} />
      )}
      {checkPayment && (
        <Notice tone="warning" text={t('settings.signOut.unfinished')}>
          <Button
            look="secondary"
            label={t('settings.checkPayment')}
            onPress={checkPayment}
          />
        </Notice>
      )}
      {heldUp && (
        <Notice tone="danger" text={t('settings.signOut.unsent')}>
          {signInAgain && (
            <Button label={t('auth.signInAgain')} onPress={signInAgain} />
          )}
        </Notice>
      )}
    </ConfirmSheet>
  );
}
