import { useNavigation } from '@react-navigation/native';
import { Button } from '../../../shared/components/button.component';
import { Column } from '../../../shared/components/stack.component';
import { Text } from '../../../shared/components/text.component';
import { useOnline } from '../../../shared/hooks/online.hook';
import { useWording } from '../../../shared/hooks/wording.hook';
import { formatYen } from '../../../shared/utils/format.util';
import type { Companion } from '../utils/companion.util';

/** After a fare ticket its express ticket is one tap away, and the other way round. */
export function CompanionOffer({ quote, checkout }: Companion) {
  const { t, list, scope } = useWording();
  const navigation = useNavigation();
  const online = useOnline();
  const { item, priceYen } = quote;
  const needsFare = item.coversFare;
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
        onPress={() => navigation.navigate('Payment', checkout)}
      />
    </Column>
  );
}
