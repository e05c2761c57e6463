import type { Link } from '@railticket/contract';
import { localDate, localTime } from '@railticket/rules';
import { StyleSheet } from 'react-native';
import { readClock } from '../../../core/clock.service';
import { selectZone } from '../../../core/clock.slice';
import { useAppSelector } from '../../../core/store.hook';
import { Button } from '../../../shared/components/button.component';
import { Card } from '../../../shared/components/card.component';
import { Column } from '../../../shared/components/stack.component';
import { Text } from '../../../shared/components/text.component';
import { showToast } from '../../../shared/components/toast.component';
import { useClockValue } from '../../../shared/hooks/clock.hook';
import { useWording } from '../../../shared/hooks/wording.hook';
import { shareText } from '../services/share-text.service';

interface Props {
  invite: Link;
  onWithdraw: () => void;
}

export function InviteCard({ invite, onWithdraw }: Props) {
  const { t, date } = useWording();
  const zone = useAppSelector(selectZone);
  const endMs = Date.parse(invite.expiresAt);
  const expired = useClockValue(() => readClock().nowMs >= endMs);
  const terms = {
    code: invite.code,
    date: date(localDate(endMs, zone)),
    time: localTime(endMs, zone).slice(0, 'HH:mm'.length),
  };

  const share = () =>
    shareText(t('link.shareMessage', terms)).then(
      outcome => outcome === 'copied' && showToast(t('link.copied')),
      () => showToast(t('link.shareFailed'), 'warning'),
    );

  return expired ? null : (
    <Card>
      <Column gap="xs">
        <Text
          size="display"
          centred
          selectable
          maxScale={1}
          style={styles.code}
          testID="invite-code"
        >
          {invite.code}
        </Text>
        <Text size="label" ink="muted" centred>
          {t('link.validUntil', terms)}
        </Text>
      </Column>
      <Column gap="xs">
        <Button icon="share-outline" label={t('link.share')} onPress={share} />
        <Button look="quiet" label={t('link.withdraw')} onPress={onWithdraw} />
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({ code: { letterSpacing: 4 } });
