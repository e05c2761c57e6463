import { ChoiceCard } from '../../../shared/components/card.component';
import { Notice } from '../../../shared/components/notice.component';
import { Column } from '../../../shared/components/stack.component';
import { Text } from '../../../shared/components/text.component';
import { useErrorText } from '../../../shared/hooks/error-text.hook';
import { useWording } from '../../../shared/hooks/wording.hook';
import type { TicketChoice } from '../../../shared/routes/purchase-routes.type';
import type { TicketOption } from '../utils/ticket-option.util';
import { PricedTitle } from './priced-title.component';

interface Props {
  options: TicketOption[];
  chosen?: TicketOption;
  onChoose: (choice: TicketChoice) => void;
}

export function TicketChoices({ options, chosen, onChoose }: Props) {
  const { t, period, scope } = useWording();
  const errorText = useErrorText();
  return (
    <Column>
      <Column role="radiogroup" aria-label={t('purchase.product.tickets')}>
        {options.map(({ choice, kind, quote, refusal }) => (
          <ChoiceCard
            key={kind}
            testID={`product-${kind}`}
            chosen={choice === chosen?.choice}
            disabled={!quote}
            onPress={() => onChoose(choice)}
          >
            <Column gap="none">
              <PricedTitle
                title={t(`purchase.product.${kind}`)}
                priceYen={quote?.priceYen}
              />
              {quote && choice === 'expressPart' && (
                <Text size="label" bold ink="warning">
                  {t('purchase.product.expressPart', {
                    section: scope(quote.item),
                  })}
                </Text>
              )}
              <Text size="label" ink="muted">
                {quote
                  ? t('purchase.product.valid', {
                      period: period(quote.validFrom, quote.validTo),
                    })
                  : errorText(refusal)}
              </Text>
            </Column>
          </ChoiceCard>
        ))}
      </Column>
      {chosen?.kind === 'express' && (
        <Notice
          title={
            chosen.choice === 'expressPart'
              ? t('purchase.product.expressPartReason')
              : undefined
          }
          text={t('purchase.product.expressNeedsFare')}
        />
      )}
    </Column>
  );
}
