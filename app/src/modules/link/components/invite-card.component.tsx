import { StyleSheet } from 'react-native';
import { Button } from '../../../shared/components/button.component';
import { Card } from '../../../shared/components/card.component';
import { Column } from '../../../shared/components/stack.component';
import { Text } from '../../../shared/components/text.component';
import { useWording } from '../../../shared/hooks/wording.hook';
import type { OpenInvite } from '../hooks/open-invites.hook';

interface Props extends OpenInvite {
  onWithdraw: () => void;
}

export function InviteCard({ terms, onShare, onWithdraw }: Props) {
  const { t } = useWording();
  return (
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
          {terms.code}
        </Text>
        <Text size="label" ink="muted" centred>
          {t('link.validUntil', terms)}
        </Text>
      </Column>
      <Column gap="xs">
        <Button
          icon="share-outline"
          label={t('link.share')}
          onPress={onShare}
        />
        <Button look="quiet" label={t('link.withdraw')} onPress={onWithdraw} />
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({ code: { letterSpacing: 4 } });
