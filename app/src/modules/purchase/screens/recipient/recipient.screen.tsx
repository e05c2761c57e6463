import { useTranslation } from 'react-i18next';
import { Card, ListCard } from '../../../../shared/components/card.component';
import { DateMovedNotice } from '../../../../shared/components/date-field/date-field.component';
import { ItemSummary } from '../../../../shared/components/item-summary.component';
import { ListRow } from '../../../../shared/components/list-row.component';
import { Screen } from '../../../../shared/components/screen.component';
import { Loaded } from '../../../../shared/components/state.component';
import type { ScreenProps } from '../../../../shared/routes/routes.type';
import { OnSale } from '../../../payment/components/on-sale.component';
import { StepBar } from '../../../payment/components/step-bar.component';
import { useRecipientViewModel } from './recipient.view-model';
import { RiderChoices } from './rider-choices.component';

export default function RecipientScreen({
  route: { params },
}: ScreenProps<'Recipient'>) {
  const { t } = useTranslation();
  const { order, riders, links, next } = useRecipientViewModel(params);

  const footer = order.onSale && (
    <StepBar
      priceYen={order.onSale.priceYen}
      note={t(riders.chosen ? 'common.total' : 'purchase.recipient.needsRider')}
      label={t('purchase.recipient.toPayment')}
      {...next}
    />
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
