import { daysBetween, validityOn } from '@railticket/rules';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../shared/components/button.component';
import { Card } from '../../../shared/components/card.component';
import { Icon } from '../../../shared/components/icon.component';
import { Column, Row } from '../../../shared/components/stack.component';
import { Tappable } from '../../../shared/components/tappable.component';
import { useToday } from '../../../shared/hooks/clock.hook';
import { useOnline } from '../../../shared/hooks/online.hook';
import { space } from '../../../shared/theme/theme';
import { Perforation } from '../../ticket/components/perforation.component';
import { useRenew } from '../hooks/renew.hook';
import { REMINDER_DAYS, type HeldPass } from '../utils/held-pass.util';
import { isOnSale } from '../utils/renewal.util';
import { PassSummary } from './pass-summary.component';
import { RenewalNotice } from './renewal-notice.component';

export function PassCard({ held }: { held: HeldPass }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const online = useOnline();
  const { renew } = useRenew();
  const { pass, own, renewal, renewedBy } = held;
  const params = { ticketId: pass.id };

  const showable = own && validityOn(pass, today) === 'valid';
  // Until the server has answered, a pass near its end leads to the Renewal screen.
  const renewable = renewal
    ? isOnSale(renewal)
    : !renewedBy && daysBetween(today, pass.validTo) <= REMINDER_DAYS[0];

  return (
    <Card testID="pass-card" style={styles.card}>
      <Tappable
        style={styles.part}
        onPress={() => navigation.navigate('TicketDetail', params)}
      >
        <PassSummary held={held} />
        <View style={styles.chevron}>
          <Icon name="chevron-forward" size={18} ink="muted" />
        </View>
      </Tappable>
      {(showable || renewable) && (
        <>
          <Perforation />
          <Column style={styles.part}>
            {renewal && <RenewalNotice renewal={renewal} />}
            <Row wrap>
              {renewable && (
                <Button
                  look="secondary"
                  icon="refresh"
                  label={t('pass.renewal.renew')}
                  disabled={!online}
                  style={styles.action}
                  onPress={() =>
                    renewal
                      ? renew(renewal)
                      : navigation.navigate('Renewal', params)
                  }
                />
              )}
              {showable && (
                <Button
                  icon="id-card"
                  label={t('pass.show')}
                  style={styles.action}
                  onPress={() => navigation.navigate('TicketDisplay', params)}
                />
              )}
            </Row>
          </Column>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, overflow: 'hidden' },
  part: { padding: space.lg },
  chevron: { position: 'absolute', top: space.lg, right: space.md },
  action: { flexGrow: 1, flexShrink: 1, paddingHorizontal: space.sm },
});
