import { Button } from '../../../../shared/components/button.component';
import { DateField } from '../../../../shared/components/date-field/date-field.component';
import { ErrorNotice } from '../../../../shared/components/notice.component';
import {
  ChangeSum,
  OverlapNotice,
  SchoolNotice,
} from '../../../../shared/components/pass-notes.component';
import { Screen } from '../../../../shared/components/screen.component';
import { useWording } from '../../../../shared/hooks/wording.hook';
import { formatYen } from '../../../../shared/utils/format.util';
import { OnSale } from '../../../payment/components/on-sale.component';
import { StepBar } from '../../../payment/components/step-bar.component';
import { RouteHeading } from '../../../purchase/components/route-heading.component';
import { ChangeNotice } from '../../components/change-notice.component';
import { HolderChoices } from '../../components/holder-choices.component';
import { OverLimit } from '../../components/over-limit.component';
import { ProductChoices } from '../../components/product-choices.component';
import { TermChoices } from '../../components/term-choices.component';
import { usePassChoiceViewModel } from './pass-choice.view-model';

export default function PassChoiceScreen() {
  const { t, list, date } = useWording();
  const { query, holder, change, choices, start, offer, chooseAgain, next } =
    usePassChoiceViewModel();
  const { products, product, shorter } = offer;
  const { termMonths, choose } = choices;
  const { missing, ...onward } = next;
  const { afterHeld } = start;
  const term = product?.chosenTerm;
  const returnedYen = query.data?.replaces?.returnedYen;

  const footer = product && (
    <StepBar
      note={
        missing
          ? t(`pass.missing.${missing}`)
          : list([
              t(`pass.kinds.${product.offer.kind}`),
              t('common.months', { count: termMonths }),
              returnedYen !== undefined &&
                `${t('pass.change.returns')} ${formatYen(returnedYen)}`,
            ])
      }
      {...onward}
    />
  );

  return (
    <Screen footer={footer}>
      <OnSale query={query} onChooseAgain={chooseAgain}>
        {({ route, traveller, replaces }) => (
          <>
            <RouteHeading route={route} />
            {change && <ChangeNotice change={change} />}
            {product ? (
              <>
                <HolderChoices
                  holder={holder}
                  traveller={traveller}
                  choices={choices}
                  onChoose={choose}
                />
                {!change?.startsToday && (
                  <DateField
                    label={t('purchase.date.start')}
                    day={start.day}
                    onChange={start.choose}
                  />
                )}
                <ErrorNotice error={product.offer.refusal} />
                <OverlapNotice overlappingPass={term?.overlappingPass}>
                  {afterHeld && (
                    <Button
                      look="secondary"
                      label={t('pass.overlap.startAfter', {
                        date: date(afterHeld),
                      })}
                      onPress={() => start.choose(afterHeld)}
                    />
                  )}
                </OverlapNotice>
                <TermChoices
                  terms={product.terms}
                  value={termMonths}
                  onChange={months => choose({ termMonths: months })}
                />
                <SchoolNotice school={term?.school} />
                {products.length > 1 && (
                  <ProductChoices
                    products={products}
                    limitsKm={offer.limitsKm}
                    chosen={offer.ticked}
                    shorterRoute={shorter?.route}
                    onChoose={kind => choose({ kind })}
                    onSwitchRoute={offer.switchRoute}
                  />
                )}
                {replaces && (
                  <ChangeSum replaces={replaces} priceYen={term?.priceYen}>
                    {change && replaces.returnedYen === 0 && (
                      <Button
                        look="secondary"
                        label={t('pass.change.keepOld')}
                        onPress={change.keepOld}
                      />
                    )}
                  </ChangeSum>
                )}
              </>
            ) : (
              <OverLimit
                route={route}
                shorter={shorter}
                products={products}
                onChoose={kind => choose({ kind })}
                onSwitchRoute={offer.switchRoute}
                onBuyTickets={offer.buyTickets}
              />
            )}
          </>
        )}
      </OnSale>
    </Screen>
  );
}
