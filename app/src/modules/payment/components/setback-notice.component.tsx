import { useTranslation } from 'react-i18next';
import { hasCode } from '../../../core/api-error.util';
import { Notice } from '../../../shared/components/notice.component';
import { useErrorText } from '../../../shared/hooks/error-text.hook';

/** Why the rider is back at the payment form. */
export type Setback =
  | { stage: 'declined' | 'cancelled' | 'earlierEnded' }
  | { stage: 'refused'; error: unknown };

export function SetbackNotice({ setback }: { setback: Setback }) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  if (setback.stage !== 'refused') {
    return (
      <Notice
        tone={setback.stage === 'declined' ? 'danger' : 'warning'}
        title={t(`payment.${setback.stage}Title`)}
        text={t(`payment.${setback.stage}`)}
      />
    );
  }
  return hasCode(setback.error, 'priceChanged') ? (
    <Notice
      tone="warning"
      title={errorText(setback.error)}
      text={t('payment.confirmAgain')}
    />
  ) : (
    <Notice
      tone="danger"
      title={t('payment.notBought')}
      text={errorText(setback.error)}
    />
  );
}
