import { useTranslation } from 'react-i18next';
import { ActionBar } from '../../../../shared/components/action-bar.component';
import { Button } from '../../../../shared/components/button.component';
import { Card, ListCard } from '../../../../shared/components/card.component';
import { DateMovedNotice } from '../../../../shared/components/date-field/date-field.component';
import { ItemSummary } from '../../../../shared/components/item-summary.component';
import { ListRow } from '../../../../shared/components/list-row.component';
import { Screen } from '../../../../shared/components/screen.component';
import { Loaded } from '../../../../shared/components/state.component';
import type { ScreenProps } from '../../../../shared/routes/routes.type';
import { OnSale } from '../../components/on-sale.component';
import { useRecipientViewModel } from './recipient.view-model';
import { RiderChoices } from './rider-choices.component';

export default function RecipientScreen({
  route: { params },
}: ScreenProps<'Recipient'>) {
  const { t } = useTranslation();
  const { order, riders, links, next } = useRecipientViewModel(params);

  const awaited = riders.chosen
    ? undefined
    : t('purchase.recipient.needsRider');
  const footer = order.price.data && (
    <ActionBar
      priceYen={order.price.data.priceYen}
      note={next.online ? (awaited ?? t('common.total')) : t('common.offline')}
    >
      <Button
        label={t('purchase.recipient.toPayment')}
        disabled={!next.ready}
        busy={next.checking}
        onPress={next.proceed}
      />
    </ActionBar>
  );
  return (
    <Screen footer={footer}>
      <DateMovedNotice chosen={params.selection.validFrom} />
      <OnSale query={order.price}>
        {quote => (
          <>
            <Card>
              <ItemSummary {...quote} selection={order.selection} />
            </Card>
            <RiderChoices {...riders} />
            <Loaded query={links.query}>
              {linked => (
                <ListCard>
                  <ListRow
                    icon="person-add-outline"
                    label={t('purchase.recipient.link')}
                    hint={
                      linked.length > 0
                        ? undefined
                        : t('purchase.recipient.linkHint')
                    }
                    onPress={links.open}
                  />
                </ListCard>
              )}
            </Loaded>
          </>
        )}
      </OnSale>
    </Screen>
  );
}
