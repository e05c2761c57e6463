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
import { RenewalNotice } from '../../components/renewal-notice.component';
import { useRenewalViewModel } from './renewal.view-model';

export default function RenewalScreen({ route }: ScreenProps<'Renewal'>) {
  const { t, date } = useWording();
  const { query, online, offer, openTickets, buyNew } = useRenewalViewModel(
    route.params.ticketId,
  );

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
                disabled={!online}
                onPress={buyNew}
              />
            </EmptyState>
          )}
        </Loaded>
      </Screen>
    );
  }

  const { renewal, own, onSale, quote } = offer;
  const footer = onSale && (
    <StepBar
      ready
      priceYen={quote?.priceYen}
      note={quote && t('pass.renewal.next')}
      label={t(quote ? 'pass.renewal.renew' : 'pass.renewal.chooseAgain')}
      onPress={offer.renew}
    />
  );

  return (
    <Screen footer={footer}>
      <Card>
        <PassSummary held={{ pass: renewal.pass, own }} />
      </Card>
      <Group title={t('pass.renewal.next')}>
        <RenewalNotice renewal={renewal} />
        {!onSale && (
          <Notice
            icon="calendar"
            text={t('pass.renewal.opensOn', { date: date(renewal.opensOn) })}
          />
        )}
        {quote && (
          <>
            <Card>
              <ItemSummary {...quote} selection={renewal.selection} />
            </Card>
            <Button
              look="quiet"
              label={t('pass.renewal.change')}
              disabled={!online}
              onPress={offer.change}
            />
          </>
        )}
      </Group>
    </Screen>
  );
}
