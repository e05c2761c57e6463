import type { Renewal } from '@railticket/contract';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../shared/components/notice.component';
import { useErrorText } from '../../../shared/hooks/error-text.hook';

/** Why the next pass has to be chosen again; draws nothing where it need not be. */
export function RenewalNotice({ renewal }: { renewal: Renewal }) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const { quote, refusal, asksSchoolLevel } = renewal;
  if (refusal) {
    return (
      <Notice
        tone="warning"
        title={t('pass.renewal.changed')}
        text={
          refusal.code === 'holderNotChild'
            ? t('pass.renewal.noLongerChild')
            : errorText(refusal)
        }
      />
    );
  }
  return quote && asksSchoolLevel ? (
    <Notice icon="school" text={t('pass.renewal.newSchoolYear')} />
  ) : null;
}
