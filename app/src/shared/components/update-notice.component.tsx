import { useTranslation } from 'react-i18next';
import { selectUpdateNeed } from '../../core/app-update.slice';
import { useAppSelector } from '../../core/store.hook';
import { Notice } from './notice.component';

/** Says that the app is too old for its server. It is a notice, so it hides no ticket. */
export function UpdateNotice() {
  const { t } = useTranslation();
  const need = useAppSelector(selectUpdateNeed);
  return need ? (
    <Notice
      tone="warning"
      icon="arrow-up-circle"
      title={t('common.updateTitle')}
      text={t(`common.${need}`)}
    />
  ) : null;
}
