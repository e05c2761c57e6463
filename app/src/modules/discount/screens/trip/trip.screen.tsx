import type { DiscountProduct } from '@railticket/contract';
import { Card } from '../../../../shared/components/card.component';
import { DateField } from '../../../../shared/components/date-field/date-field.component';
import { Pills } from '../../../../shared/components/pills.component';
import { Screen } from '../../../../shared/components/screen.component';
import { Column } from '../../../../shared/components/stack.component';
import {
  EmptyState,
  Loaded,
} from '../../../../shared/components/state.component';
import { useWording } from '../../../../shared/hooks/wording.hook';
import { OnSale } from '../../../payment/components/on-sale.component';
import { StepBar } from '../../../payment/components/step-bar.component';
import { PartyField } from '../../../purchase/components/party-field.component';
import { PriceBreakdown } from '../../../purchase/components/price-breakdown.component';
import { ProductFacts } from '../../components/product-facts.component';
import { hasAgeLimit } from '../../utils/wizard.util';
import { useChosenProduct, useTripViewModel } from './trip.view-model';

function TripChoices({ product }: { product: DiscountProduct }) {
  const wording = useWording();
  const { t, period, list } = wording;
  const { facts, date, party, price, quote, chooseAgain, next } =
    useTripViewModel(product);
  const adultsOnly = product.childYen === null;

  const valid =
    quote &&
    t('purchase.product.valid', {
      period: period(quote.validFrom, quote.validTo),
    });
  return (
    <Screen
      footer={
        <StepBar
          priceYen={quote?.priceYen}
          note={list([wording.party(party.party), valid])}
          {...next}
        />
      }
    >
      <Column>
        <Card>
          <ProductFacts {...facts} />
        </Card>
        <DateField label={t('purchase.date.start')} {...date} />
        {!hasAgeLimit(product) && (
          <PartyField
            {...party}
            noChildren={adultsOnly ? t('errors.noChildVersion') : undefined}
          />
        )}
        {hasAgeLimit(product) && !adultsOnly && (
          <Pills
            label={t('purchase.party.title')}
            options={[
              { value: 0, label: t('common.adult') },
              { value: 1, label: t('common.child') },
            ]}
            value={party.party.childCount}
            onChange={childCount =>
              party.onChange({ travellers: 1, childCount })
            }
          />
        )}
      </Column>
      <OnSale query={price} onChooseAgain={chooseAgain}>
        {loaded => <PriceBreakdown quote={loaded} />}
      </OnSale>
    </Screen>
  );
}

export default function TripScreen() {
  const { t } = useWording();
  const product = useChosenProduct();
  return product.data ? (
    <TripChoices product={product.data} />
  ) : (
    <Screen>
      <Loaded query={product}>
        {() => (
          <EmptyState
            icon="pricetags-outline"
            title={t('discount.gone')}
            text={t('discount.goneHint')}
          />
        )}
      </Loaded>
    </Screen>
  );
}
