import type { Session, ZoneOffsets } from '@railticket/contract';
import { localDate, localTime } from '@railticket/rules';
import { Badge } from '../../../shared/components/badge.component';
import { Button } from '../../../shared/components/button.component';
import { Card } from '../../../shared/components/card.component';
import { Icon } from '../../../shared/components/icon.component';
import { Column, Row } from '../../../shared/components/stack.component';
import { Text } from '../../../shared/components/text.component';
import { useWording } from '../../../shared/hooks/wording.hook';
import { phoneName } from '../utils/phone-name.util';

interface Props {
  phone: Session;
  zone: ZoneOffsets;
  canSignOut: boolean;
  onSignOut: () => void;
}

export function PhoneCard({ phone, zone, canSignOut, onSignOut }: Props) {
  const { t, date } = useWording();
  const name = phoneName(phone.name, t);
  const usedMs = Date.parse(phone.lastUsedAt);
  const lastUse = t('auth.phones.lastUsed', {
    date: date(localDate(usedMs, zone)),
    time: localTime(usedMs, zone).slice(0, 'HH:mm'.length),
  });
  return (
    <Card testID="phone">
      <Row>
        <Icon name="phone-portrait-outline" size={28} />
        <Column grow gap="xs">
          <Row wrap gap="sm">
            <Text bold>{name}</Text>
            {phone.displays && (
              <Badge tone="success" label={t('auth.phones.displays')} />
            )}
          </Row>
          <Text size="label" ink="muted">
            {phone.current ? t('auth.phones.current') : lastUse}
          </Text>
        </Column>
      </Row>
      {!phone.current && (
        <Button
          look="quietDanger"
          label={t('auth.phones.signOut')}
          aria-label={t('auth.phones.signOutNamed', { name })}
          disabled={!canSignOut}
          onPress={onSignOut}
        />
      )}
    </Card>
  );
}
