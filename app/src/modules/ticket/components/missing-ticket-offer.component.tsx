import { Button } from '../../../shared/components/button.component';
import { Column } from '../../../shared/components/stack.component';
import { Text } from '../../../shared/components/text.component';
import { useWording } from '../../../shared/hooks/wording.hook';
import { formatYen } from '../../../shared/utils/format.util';
import type { MissingTicket } from '../hooks/missing-ticket.hook';

/** A leg's missing fare or express, one tap from its payment. */
export function MissingTicketOffer({
  kind,
  quotes,
  totalYen,
  needed,
  enabled,
  buy,
}: MissingTicket) {
  const { t, list, scope } = useWording();
  const section = [...new Set(quotes.map(({ item }) => scope(item)))].join(
    t('common.nameSeparator'),
  );
  return (
    <Column gap="xs">
      <Text
        size="caption"
        centred
        maxScale={1.3}
        ink={needed ? 'warning' : 'muted'}
        bold={needed}
      >
        {t(
          kind === 'oneway'
            ? 'ticket.display.fareOffered'
            : 'ticket.display.expressOffered',
          { section },
        )}
      </Text>
      <Button
        look="secondary"
        icon="add"
        label={list([
          t(
            kind === 'oneway'
              ? 'ticket.display.addFare'
              : 'ticket.display.addExpress',
          ),
          formatYen(totalYen),
        ])}
        disabled={!enabled}
        onPress={buy}
      />
    </Column>
  );
}
