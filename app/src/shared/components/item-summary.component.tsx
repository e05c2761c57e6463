import type { Selection, SoldItem } from '@railticket/contract';
import { useWording } from '../hooks/wording.hook';
import { Column } from './stack.component';
import { Text } from './text.component';
import { useTicketConditions } from './ticket-conditions.hook';

interface Summarised {
  item: SoldItem;
  selection: Selection;
  validFrom: string;
  validTo: string;
}

/** A ticket or a quote in a few lines: what, where, when and for how many. */
export function ItemSummary({
  item,
  selection,
  validFrom,
  validTo,
}: Summarised) {
  const wording = useWording();
  const conditions = useTicketConditions()(item);
  const via = wording.via(item.section?.via ?? []);
  const whenAndWho = [
    wording.period(validFrom, validTo),
    wording.party(selection),
  ];
  // Several days and a mixed party outgrow a line, which would break inside "2 children".
  const long =
    validFrom !== validTo &&
    selection.childCount > 0 &&
    selection.travellers > selection.childCount;
  return (
    <Column gap="xs">
      <Text size="label" bold ink="accent">
        {wording.name(item)}
      </Text>
      <Text size="heading" maxScale={1.6}>
        {wording.scope(item)}
      </Text>
      {via ? (
        <Text size="label" ink="muted">
          {via}
        </Text>
      ) : null}
      <Text size="label" ink="muted">
        {long ? whenAndWho.join('\n') : wording.list(whenAndWho)}
      </Text>
      {conditions.map(condition => (
        <Text key={condition} size="label" ink="muted">
          {condition}
        </Text>
      ))}
    </Column>
  );
}
