import { ActionBar } from '../../../../shared/components/action-bar.component';
import { Button } from '../../../../shared/components/button.component';
import { DateField } from '../../../../shared/components/date-field/date-field.component';
import {
  ErrorNotice,
  Notice,
} from '../../../../shared/components/notice.component';
import { Screen } from '../../../../shared/components/screen.component';
import { Loaded } from '../../../../shared/components/state.component';
import { useWording } from '../../../../shared/hooks/wording.hook';
import type { ScreenProps } from '../../../../shared/routes/routes.type';
import { HolderChoices } from '../../components/holder-choices.component';
import { OverLimit } from '../../components/over-limit.component';
import { ProductChoices } from '../../components/product-choices.component';
import { RouteCard } from '../../components/route-card.component';
import { TermChoices } from '../../components/term-choices.component';
import { usePassChoiceViewModel } from './pass-choice.view-model';

export default function PassChoiceScreen({
  route: { params },
}: ScreenProps<'PassChoice'>) {
  const { t, list } = useWording();
  const {
    query,
    choices,
    choose,
    products,
    product,
    shorter,
    riderName,
    checkout,
    buyTickets,
  } = usePassChoiceViewModel(params);

  function note() {
    if (!checkout.online) {
      return t('common.offline');
    }
    return checkout.missing
      ? t(`pass.missing.${checkout.missing}`)
      : list([
          product && t(`pass.kinds.${product.offer.kind}`),
          t('common.months', { count: choices.termMonths }),
        ]);
  }

  const footer = product && (
    <ActionBar priceYen={checkout.priceYen} note={note()}>
      <Button
        label={t('common.next')}
        disabled={!checkout.ready}
        onPress={checkout.next}
      />
    </ActionBar>
  );

  return (
    <Screen footer={footer}>
      {riderName ? (
        <Notice icon="person" text={t('pass.forRider', { name: riderName })} />
      ) : null}
      <Loaded query={query}>
        {({ route }) => (
          <>
            <RouteCard route={route} />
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
                  chosen={product}
                  shorterRoute={shorter?.route}
                  onChoose={choose}
                />
              </>
            ) : (
              <OverLimit
                route={route}
                shorter={shorter}
                products={products}
                onChoose={choose}
                onBuyTickets={buyTickets}
              />
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
