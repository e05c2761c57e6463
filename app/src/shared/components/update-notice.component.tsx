import { useTranslation } from 'react-i18next';
import type { UpdateNeed } from '../../core/app-update.slice';
import { Notice } from './notice.component';

/** Says that the app is too old for its server. It is a notice, so it hides no ticket. */
export function UpdateNotice({ need }: { need?: UpdateNeed }) {
  const { t } = useTranslation();
  return need ? (
    <Notice
      tone="warning"
      icon="arrow-up-circle"
      title={t('common.updateTitle')}
      text={t(`common.${need}`)}
    />
  ) : null;
}
