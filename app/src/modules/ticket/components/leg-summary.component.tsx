import type { Ticket } from '@railticket/contract';
import { ItemSummary } from '../../../shared/components/item-summary.component';
import { Column } from '../../../shared/components/stack.component';
import { Text } from '../../../shared/components/text.component';
import { useWording } from '../../../shared/hooks/wording.hook';
import type { HeldLeg } from '../utils/leg-order.util';
import { shortName } from '../utils/ticket-format.util';

interface Props {
  leg: HeldLeg['leg'];
  tickets: Ticket[];
}

/** A lone ticket speaks for itself. Several, or one for both ways, are headed by the leg that they are for. */
export function LegSummary({ leg, tickets }: Props) {
  const wording = useWording();
  const [first] = tickets as [Ticket];
  if (!leg || (tickets.length === 1 && first.kind !== 'discount')) {
    return <ItemSummary {...first} />;
  }
  const names = new Set(tickets.map(ticket => shortName(ticket, wording)));
  return (
    <Column gap="xs">
      <Text size="label" bold ink="accent">
        {[...names].join(' + ')}
      </Text>
      <Text size="heading" maxScale={1.6}>
        {wording.section(leg.origin, leg.dest)}
      </Text>
      <Text size="label" ink="muted">
        {wording.list([wording.date(leg.day), wording.party(leg)])}
      </Text>
    </Column>
  );
}
