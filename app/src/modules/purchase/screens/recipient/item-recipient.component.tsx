import { Card } from '../../../../shared/components/card.component';
import { DateMovedNotice } from '../../../../shared/components/date-field/date-field.component';
import { ItemSummary } from '../../../../shared/components/item-summary.component';
import { Notice } from '../../../../shared/components/notice.component';
import { SchoolNotice } from '../../../../shared/components/pass-notes.component';
import { Screen } from '../../../../shared/components/screen.component';
import { useWording } from '../../../../shared/hooks/wording.hook';
import { formatYen } from '../../../../shared/utils/format.util';
import { OnSale } from '../../../payment/components/on-sale.component';
import { StepBar } from '../../../payment/components/step-bar.component';
import type { useItemRecipientViewModel } from './recipient.view-model';
import { LinkAnother, RiderChoices } from './rider-choices.component';

export function ItemRecipient(
  model: ReturnType<typeof useItemRecipientViewModel>,
) {
  const { t, party } = useWording();
  const { order, riders, links, chooseAgain, next } = model;
  const { priced, needsLevel } = order;
  const selection = priced?.selection ?? order.selection;
  const holder = riders.chosen?.name;

  const footer = (
    <StepBar
      note={
        riders.chosen ? party(selection) : t('purchase.recipient.needsRider')
      }
      label={t(
        `purchase.recipient.${needsLevel ? 'chooseLevel' : 'toPayment'}`,
      )}
      {...next}
    />
  );
  return (
    <Screen footer={footer}>
      <DateMovedNotice {...order.day} />
      <OnSale query={order.price} onChooseAgain={chooseAgain}>
        {quote => (
          <>
            <Card>
              <ItemSummary
                {...(priced?.quote ?? quote)}
                selection={selection}
              />
            </Card>
            <RiderChoices {...riders}>
              {priced && order.repriced && (
                <Notice
                  icon="pricetag"
                  title={t('purchase.recipient.repriced', { name: holder })}
                  text={t(
                    `purchase.recipient.repricedAs.${selection.childCount > 0 ? 'child' : 'adult'}`,
                    {
                      price: formatYen(priced.quote.priceYen),
                      before: formatYen(quote.priceYen),
                    },
                  )}
                />
              )}
              <SchoolNotice school={priced?.quote.school} />
              {needsLevel && (
                <Notice
                  tone="warning"
                  text={t('purchase.recipient.needsLevel', { name: holder })}
                />
              )}
            </RiderChoices>
            <LinkAnother {...links} />
          </>
        )}
      </OnSale>
    </Screen>
  );
}
