import { ListCard } from '../../../shared/components/card.component';
import { ListRow } from '../../../shared/components/list-row.component';
import { Group } from '../../../shared/components/screen.component';
import { useWording } from '../../../shared/hooks/wording.hook';
import type { Standing } from '../../ticket/hooks/ticket-standing.hook';

interface Props {
  title: string;
  standings: Standing[];
  onOpen: (ticketId: string) => void;
}

/** Tickets that belong with the open one. Draws nothing without any. */
export function OtherTickets({ title, standings, onOpen }: Props) {
  const { t, list, name, scope, period } = useWording();
  return standings.length === 0 ? null : (
    <Group title={title}>
      <ListCard>
        {standings.map(
          ({ ticket: { id, item, validFrom, validTo }, state }) => (
            <ListRow
              key={id}
              label={name(item)}
              hint={[
                scope(item),
                list([period(validFrom, validTo), t(`ticket.state.${state}`)]),
              ].join('\n')}
              onPress={() => onOpen(id)}
            />
          ),
        )}
      </ListCard>
    </Group>
  );
}
