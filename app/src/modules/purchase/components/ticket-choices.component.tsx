import type { Offer, RouteOffers } from '@railticket/contract';
import { StyleSheet } from 'react-native';
import { ListCard } from '../../../shared/components/card.component';
import { Icon } from '../../../shared/components/icon.component';
import { Notice } from '../../../shared/components/notice.component';
import { Column } from '../../../shared/components/stack.component';
import { Tappable } from '../../../shared/components/tappable.component';
import { Text } from '../../../shared/components/text.component';
import { useErrorText } from '../../../shared/hooks/error-text.hook';
import { useWording } from '../../../shared/hooks/wording.hook';
import { space } from '../../../shared/theme/theme';
import type { Draft } from '../../draft/store/draft.slice';
import { PricedTitle } from './priced-title.component';

type Tickets = NonNullable<Draft['tickets']>;

interface Props {
  offers: RouteOffers;
  tickets: Tickets;
  round: boolean;
  sellsExpress: boolean;
  /** With the express alone: whether the rider's own tickets cover the fare. Missing until that is known. */
  holdsFare?: boolean;
  onChange: (tickets: Tickets) => void;
}

/** The fare and the express, ticked apart. Clearing the only tick moves it to the other. */
export function TicketChoices({
  offers,
  tickets,
  round,
  sellsExpress,
  holdsFare,
  onChange,
}: Props) {
  const { t, period, section } = useWording();
  const errorText = useErrorText();
  const { oneway, expressPart } = offers;
  const express = expressPart ?? offers.express;
  const part = expressPart?.quote.item.section;

  function drawRow(own: 'fare' | 'express', { quote, refusal }: Offer) {
    const kind = own === 'fare' ? 'oneway' : own;
    const other = own === 'fare' ? 'express' : 'fare';
    const ticked = tickets !== other;
    const isOnlyChoice = own === 'fare' && !express.quote;
    const icon = ticked ? 'checkbox' : 'square-outline';
    const terms =
      quote &&
      (round
        ? t('purchase.product.eachWay')
        : t('purchase.product.valid', {
            period: period(quote.validFrom, quote.validTo),
          }));
    return (
      <Tappable
        role="checkbox"
        testID={`product-${kind}`}
        aria-checked={ticked}
        disabled={ticked ? isOnlyChoice : !quote}
        style={styles.row}
        onPress={() => onChange(ticked ? other : 'both')}
      >
        <Icon
          name={quote ? icon : 'remove-circle-outline'}
          size={24}
          ink={ticked ? 'accent' : 'muted'}
        />
        <Column grow gap="none">
          <PricedTitle
            title={t(`purchase.product.${kind}`)}
            priceYen={quote?.priceYen}
          />
          {own === 'express' && part && (
            <Text size="label" bold ink="warning">
              {t('purchase.product.expressPart', {
                section: section(part.origin, part.dest, round),
              })}
            </Text>
          )}
          <Text size="caption" ink="muted">
            {terms ?? errorText(refusal)}
          </Text>
        </Column>
      </Tappable>
    );
  }

  return (
    <Column role="group" aria-label={t('purchase.product.tickets')}>
      <ListCard>
        {drawRow('fare', oneway)}
        {sellsExpress && drawRow('express', express)}
      </ListCard>
      {holdsFare === false && (
        <Notice text={t('purchase.product.expressNeedsFare')} />
      )}
      {holdsFare && (
        <Notice tone="success" text={t('purchase.product.fareIsHeld')} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.sm,
    paddingHorizontal: space.lg,
  },
});
