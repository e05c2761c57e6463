import { DateField } from '../../../../shared/components/date-field/date-field.component';
import {
  ErrorNotice,
  Notice,
} from '../../../../shared/components/notice.component';
import { Screen } from '../../../../shared/components/screen.component';
import { useWording } from '../../../../shared/hooks/wording.hook';
import type { ScreenProps } from '../../../../shared/routes/routes.type';
import { OnSale } from '../../../payment/components/on-sale.component';
import { StepBar } from '../../../payment/components/step-bar.component';
import { RouteHeading } from '../../../purchase/components/route-heading.component';
import { HolderChoices } from '../../components/holder-choices.component';
import { OverLimit } from '../../components/over-limit.component';
import { ProductChoices } from '../../components/product-choices.component';
import { TermChoices } from '../../components/term-choices.component';
import { usePassChoiceViewModel } from './pass-choice.view-model';

export default function PassChoiceScreen({
  route: { params },
}: ScreenProps<'PassChoice'>) {
  const { t, list } = useWording();
  const { query, riderName, choices, choose, offer, missing, next } =
    usePassChoiceViewModel(params);
  const { products, product, shorter } = offer;

  const footer = product && (
    <StepBar
      note={
        missing
          ? t(`pass.missing.${missing}`)
          : list([
              t(`pass.kinds.${product.offer.kind}`),
              t('common.months', { count: choices.termMonths }),
            ])
      }
      {...next}
    />
  );

  return (
    <Screen footer={footer}>
      {riderName ? (
        <Notice icon="person" text={t('pass.forRider', { name: riderName })} />
      ) : null}
      <OnSale query={query}>
        {({ route }) => (
          <>
            <RouteHeading route={route} />
            {product ? (
              <>
                <HolderChoices choices={choices} onChoose={choose} />
                <DateField
                  label={t('purchase.date.start')}
                  value={choices.validFrom}
                  onChange={validFrom => choose({ validFrom })}
                />
                <ErrorNotice error={product.offer.refusal} />
                <TermChoices
                  terms={product.terms}
                  value={choices.termMonths}
                  onChange={termMonths => choose({ termMonths })}
                />
                <ProductChoices
                  products={products}
                  chosen={offer.ticked}
                  shorterRoute={shorter?.route}
                  onChoose={kind => choose({ kind })}
                  onSwitchRoute={offer.switchRoute}
                />
              </>
            ) : (
              <OverLimit
                route={route}
                shorter={shorter}
                products={products}
                onChoose={kind => choose({ kind })}
                onSwitchRoute={offer.switchRoute}
                onBuyTickets={() => offer.buyTickets(route)}
              />
            )}
          </>
        )}
      </OnSale>
    </Screen>
  );
}
