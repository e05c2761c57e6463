import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { offerNotifications } from '../../../core/push-permission.service';
import { Group } from '../../../shared/components/screen.component';
import { useHeldPasses } from '../hooks/held-passes.hook';
import { PassCard } from './pass-card.component';

export function RenewalCards() {
  const { t } = useTranslation();
  const passes = useHeldPasses();

  // Asked beside the pass that the reminders are for, and never over a ticket at the gate.
  const inView = useIsFocused() && passes.length > 0;
  useEffect(() => {
    if (inView) {
      offerNotifications();
    }
  }, [inView]);

  return passes.length > 0 ? (
    <Group title={t('pass.passes')}>
      {passes.map(held => (
        <PassCard key={held.pass.id} held={held} />
      ))}
    </Group>
  ) : null;
}
