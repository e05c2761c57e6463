import type { Refusal } from '@railticket/contract';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/button.component';
import { Notice } from '../../../shared/components/notice.component';
import { useErrorText } from '../../../shared/hooks/error-text.hook';
import type { SectionEnd } from '../../../shared/routes/purchase-routes.type';

interface Props {
  refusal: Refusal;
  onPick: (end: SectionEnd) => void;
}

export function SectionRefusal({ refusal, onPick }: Props) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const partnerOnly =
    refusal.code === 'operatorStationRequired' ||
    refusal.code === 'partnerOnlySection';
  return (
    <Notice
      tone="danger"
      title={errorText(refusal)}
      text={t(
        partnerOnly
          ? 'purchase.section.partnerHint'
          : 'purchase.section.changeAStation',
      )}
    >
      <Button
        look="secondary"
        label={t('purchase.section.changeOrigin')}
        onPress={() => onPick('origin')}
      />
      <Button
        look="secondary"
        label={t('purchase.section.changeDest')}
        onPress={() => onPick('dest')}
      />
    </Notice>
  );
}
