import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from './sheet.component';

/** Asks before the screen closes on typed text. */
export function DiscardGuard({ active }: { active: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [heldExit, setHeldExit] = useState<NavigationAction>();
  usePreventRemove(active, ({ data }) => setHeldExit(data.action));
  return (
    <ConfirmSheet
      open={heldExit !== undefined}
      danger
      title={t('common.discardTitle')}
      text={t('common.discardText')}
      confirmLabel={t('common.discard')}
      onConfirm={() => heldExit && navigation.dispatch(heldExit)}
      onClose={() => setHeldExit(undefined)}
    />
  );
}
