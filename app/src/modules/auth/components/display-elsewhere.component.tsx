import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/button.component';
import {
  ErrorNotice,
  Notice,
} from '../../../shared/components/notice.component';
import type { DisplayMove } from '../hooks/display-move.hook';

/** Says where the tickets show, and brings them here. */
export function DisplayElsewhere(display: DisplayMove) {
  const { t } = useTranslation();
  return (
    <Notice
      icon="phone-portrait-outline"
      title={display.title}
      text={t(display.online ? 'auth.display.text' : 'auth.display.offline')}
    >
      {display.limit && <Notice tone="danger" text={display.limit} />}
      <ErrorNotice error={display.error} />
      <Button
        label={t('auth.display.move')}
        disabled={!display.online}
        busy={display.busy}
        onPress={display.move}
      />
    </Notice>
  );
}
