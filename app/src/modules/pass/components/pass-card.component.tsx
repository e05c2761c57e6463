import { StyleSheet, View } from 'react-native';
import {
  Button,
  IconButton,
} from '../../../shared/components/button.component';
import { Card } from '../../../shared/components/card.component';
import { Icon } from '../../../shared/components/icon.component';
import { Notice } from '../../../shared/components/notice.component';
import { Column, Row } from '../../../shared/components/stack.component';
import { Tappable } from '../../../shared/components/tappable.component';
import { Text } from '../../../shared/components/text.component';
import { useWording } from '../../../shared/hooks/wording.hook';
import { space } from '../../../shared/theme/theme';
import { formatYen } from '../../../shared/utils/format.util';
import { Perforation } from '../../ticket/components/perforation.component';
import { StateBadge } from '../../ticket/components/state-badge.component';
import { readyQuote } from '../utils/renewal.util';
import type { PassCardProps } from './pass-cards.view-model';
import { PassSummary } from './pass-summary.component';
import { GapNotice, RenewalNotices } from './renewal-notices.component';

function Stub({ held, online, renewing, elsewhere, onShow }: PassCardProps) {
  const { t, period, date } = useWording();
  const { renewal, renew, chooseAgain, fromTomorrow } = renewing ?? {};
  const quote = renewal && readyQuote(renewal);
  const sale = { disabled: !online, style: styles.action };
  return (
    <Column style={[styles.part, chooseAgain && styles.endsQuietly]}>
      {elsewhere && (
        <Row>
          <StateBadge state="elsewhere" />
        </Row>
      )}
      {held.doubled && (
        <Notice
          tone="warning"
          title={t('pass.doubled.title')}
          text={t('pass.doubled.text')}
        />
      )}
      {held.leftBehind && (
        <Notice
          tone="warning"
          title={t('pass.leftBehind.title')}
          text={t('pass.leftBehind.text', {
            date: date(held.pass.validFrom, 'short'),
          })}
        />
      )}
      {held.gap && <GapNotice gap={held.gap} />}
      {renewal && <RenewalNotices renewal={renewal} />}
      {quote && (
        <Text size="label" ink="muted">
          {t('pass.renewal.summary', {
            period: period(quote.validFrom, quote.validTo),
            price: formatYen(quote.priceYen),
          })}
        </Text>
      )}
      {(renew || onShow) && (
        <Column gap="xs">
          <Row wrap>
            {renew && (
              <Button
                look="secondary"
                icon="refresh"
                label={t('pass.renewal.renew')}
                onPress={renew}
                {...sale}
              />
            )}
            {fromTomorrow && (
              <Button
                look="secondary"
                label={t('pass.renewal.tomorrow')}
                onPress={fromTomorrow}
                {...sale}
              />
            )}
            {onShow && (
              <Button
                icon="id-card"
                label={t('pass.show')}
                style={styles.action}
                onPress={onShow}
              />
            )}
          </Row>
          {chooseAgain && (
            <Button
              look="quiet"
              label={t('pass.renewal.change')}
              disabled={!online}
              onPress={chooseAgain}
            />
          )}
        </Column>
      )}
    </Column>
  );
}

export function PassCard(card: PassCardProps) {
  const { t } = useWording();
  const { held, today, renewing, onOpen, onShow, onHide } = card;
  const noted = card.elsewhere || held.gap || held.doubled || held.leftBehind;
  return (
    <Card testID="pass-card" style={styles.card}>
      <Tappable style={styles.part} onPress={onOpen}>
        <PassSummary held={held} today={today} />
        {!onHide && (
          <View style={styles.chevron}>
            <Icon name="chevron-forward" size={18} ink="muted" />
          </View>
        )}
      </Tappable>
      {onHide && (
        <IconButton
          icon="close"
          ink="muted"
          label={t('pass.renewal.dismiss')}
          style={styles.hide}
          onPress={onHide}
        />
      )}
      {(onShow || renewing || noted) && (
        <>
          <Perforation />
          <Stub {...card} />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, overflow: 'hidden' },
  part: { padding: space.lg },
  chevron: { position: 'absolute', top: space.lg, right: space.md },
  hide: { position: 'absolute', top: 0, right: 0 },
  action: { flexGrow: 1, flexShrink: 1, paddingHorizontal: space.sm },
  // A quiet button brings its own white space.
  endsQuietly: { paddingBottom: space.xs },
});
