import { useNavigation } from '@react-navigation/native';
import { Button } from '../../../shared/components/button.component';
import { Column } from '../../../shared/components/stack.component';
import { Text } from '../../../shared/components/text.component';
import { useOnline } from '../../../shared/hooks/online.hook';
import { useWording } from '../../../shared/hooks/wording.hook';
import { formatYen } from '../../../shared/utils/format.util';
import { useOwnTickets } from '../hooks/own-tickets.hook';
import { useJourneyOffers } from '../repositories/offer.repository';
import { companionOf, type Trip } from '../utils/companion.util';

interface Props {
  bought: Trip;
  /** Where an express ticket covers only a part of the journey. */
  journeyRouteId?: string;
}

/** After a fare ticket its express ticket is one tap away, and the other way round. */
export function CompanionOffer({ bought, journeyRouteId }: Props) {
  const { t, list, scope } = useWording();
  const navigation = useNavigation();
  const online = useOnline();
  const held = useOwnTickets();
  const { kind, routeId, ...party } = bought;
  const offers = useJourneyOffers({
    ...party,
    routeId: journeyRouteId ?? routeId,
  }).data;
  const companion = offers && companionOf(bought, offers, held);
  if (!companion) {
    return null;
  }
  const { item, priceYen } = companion.quote;
  const needsFare = kind === 'express';
  return (
    <Column gap="xs">
      <Text
        size="caption"
        centred
        maxScale={1.3}
        ink={needsFare ? 'warning' : 'muted'}
        bold={needsFare}
      >
        {t(
          needsFare
            ? 'ticket.display.fareOffered'
            : 'ticket.display.expressOffered',
          { section: scope(item) },
        )}
      </Text>
      <Button
        look="secondary"
        icon="add"
        label={list([
          t(needsFare ? 'ticket.display.addFare' : 'ticket.display.addExpress'),
          formatYen(priceYen),
        ])}
        disabled={!online}
        onPress={() => navigation.navigate('Payment', companion.checkout)}
      />
    </Column>
  );
}
