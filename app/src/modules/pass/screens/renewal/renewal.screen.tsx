import { RENEWAL_GRACE_DAYS } from '@railticket/rules';
import { Button } from '../../../../shared/components/button.component';
import { Card } from '../../../../shared/components/card.component';
import { ItemSummary } from '../../../../shared/components/item-summary.component';
import { Notice } from '../../../../shared/components/notice.component';
import { Group, Screen } from '../../../../shared/components/screen.component';
import {
  EmptyState,
  Loaded,
} from '../../../../shared/components/state.component';
import { useWording } from '../../../../shared/hooks/wording.hook';
import type { ScreenProps } from '../../../../shared/routes/routes.type';
import { StepBar } from '../../../payment/components/step-bar.component';
import { PassSummary } from '../../components/pass-summary.component';
import {
  GapNotice,
  RenewalNotices,
} from '../../components/renewal-notices.component';
import { WayOut } from '../../components/way-out.component';
import { useRenewalViewModel } from './renewal.view-model';

export default function RenewalScreen({ route }: ScreenProps<'Renewal'>) {
  const { t, date } = useWording();
  const { query, today, online, canBuy, offer, gap, openTickets, buyNew } =
    useRenewalViewModel(route.params.ticketId);

  if (!offer) {
    return (
      <Screen>
        <Loaded query={query}>
          {() => (
            <EmptyState
              icon="checkmark-circle-outline"
              title={t('pass.renewal.nothing')}
              text={t('pass.renewal.nothingText', { days: RENEWAL_GRACE_DAYS })}
            >
              <Button
                label={t('pass.renewal.seeTickets')}
                onPress={openTickets}
              />
              <Button
                look="quiet"
                label={t('pass.renewal.buyNew')}
                disabled={!canBuy}
                onPress={buyNew}
              />
            </EmptyState>
          )}
        </Loaded>
      </Screen>
    );
  }

  const { renewal, held, fits, onSale, quote } = offer;
  const footer = onSale && fits && (
    <StepBar
      online={online}
      ready={canBuy}
      priceYen={quote?.priceYen}
      note={quote && t('pass.renewal.next')}
      label={t(quote ? 'pass.renewal.renew' : 'pass.renewal.chooseAgain')}
      onPress={offer.renew}
    />
  );

  return (
    <Screen footer={footer}>
      <Card>
        <PassSummary held={held} today={today} />
      </Card>
      {gap && <GapNotice gap={gap} />}
      {fits && (
        <Group title={t('pass.renewal.next')}>
          {!onSale && (
            <Notice
              icon="calendar"
              text={t('pass.renewal.opensOn', { date: date(renewal.opensOn) })}
            />
          )}
          <RenewalNotices renewal={renewal} />
          {quote && (
            <>
              <Card>
                <ItemSummary {...quote} selection={renewal.selection} />
              </Card>
              <Button
                look="quiet"
                label={t('pass.renewal.change')}
                disabled={!canBuy}
                onPress={offer.chooseAgain}
              />
            </>
          )}
        </Group>
      )}
      {gap && (
        <Group title={t('pass.gap.ways')}>
          {gap.startEarlier && (
            <WayOut
              icon="calendar-outline"
              title={t('pass.gap.move')}
              lines={[
                t(
                  gap.shownElsewhere
                    ? 'errors.notDisplayPhone'
                    : 'pass.gap.moveHint',
                  { date: date(gap.firstDate) },
                ),
              ]}
              disabled={!canBuy || gap.shownElsewhere}
              onPress={gap.startEarlier}
            />
          )}
          {!held.own && !fits && (
            <Notice
              text={t('pass.gap.holderMoves', {
                name: held.pass.holder?.nameKanji,
              })}
            />
          )}
          <WayOut
            icon="ticket-outline"
            title={t('pass.gap.tickets')}
            lines={[t('home.buyTicketHint')]}
            disabled={!canBuy}
            onPress={gap.buyTickets}
          />
        </Group>
      )}
    </Screen>
  );
}
