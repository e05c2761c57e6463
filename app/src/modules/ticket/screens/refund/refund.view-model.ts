import type { RefundSum, Ticket } from '@railticket/contract';
import { groupIntoLegs } from '@railticket/rules';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useOnline } from '../../../../shared/hooks/online.hook';
import { useDisplayMove } from '../../../auth/hooks/display-move.hook';
import {
  dismissRefusal,
  useLateRefusals,
} from '../../hooks/late-refusals.hook';
import { useStandingOf, type Standing } from '../../hooks/ticket-standing.hook';
import { useTrip } from '../../hooks/trip.hook';
import { useRefundSums } from '../../repositories/refund.repository';
import { refund } from '../../services/ticket-outbox.service';
import { legHolding } from '../../utils/leg-order.util';

type Sums = Record<string, RefundSum>;

const totalOf = (sums: RefundSum[]) =>
  sums.reduce((total, { returnedYen }) => total + returnedYen, 0);

/** The trip's tickets that can be refunded, with the opened ticket's leg first, and ticked. */
function useRefundRows(opened: Ticket, agreed: Sums) {
  const trip = useTrip(opened).tickets.map(useStandingOf());
  const [legIds] = useState(() => {
    const open = trip.filter(each => each.refundable).map(each => each.ticket);
    const leg = legHolding(groupIntoLegs(open), opened.id);
    return leg?.tickets.map(({ id }) => id) ?? [opened.id];
  });
  const [chosenIds, setChosenIds] = useState(legIds);
  const inLeg = ({ ticket }: Standing) => legIds.includes(ticket.id);
  const listed = [
    ...trip.filter(inLeg),
    ...trip.filter(each => !inLeg(each)),
  ].filter(
    ({ ticket, refundable }) => refundable || chosenIds.includes(ticket.id),
  );
  const sums = useRefundSums(listed.map(({ ticket }) => ticket));
  const rows = listed.map((standing, at) => {
    const { id } = standing.ticket;
    const query = sums[at]!;
    const chosen = chosenIds.includes(id);
    return {
      standing,
      chosen,
      // Once sent, the agreed sum stands in for a read that fails.
      sum: {
        ...query,
        data: query.data ?? (standing.refundable ? undefined : agreed[id]),
      },
      toggle: () =>
        setChosenIds(
          chosen ? chosenIds.filter(other => other !== id) : [...chosenIds, id],
        ),
    };
  });
  const chooseAll = () => setChosenIds(listed.map(({ ticket }) => ticket.id));
  return { rows, chooseAll };
}

export type RefundRow = ReturnType<typeof useRefundRows>['rows'][number];

/** A refusal that was read here needs no notice elsewhere. */
function useRefusalsInView(ticketIds: string[]) {
  const { refusals } = useLateRefusals(ticketIds);
  const [seen] = useState(() => new Set<string>());
  useEffect(() => refusals.forEach(({ ticketId }) => seen.add(ticketId)));
  useEffect(() => () => seen.forEach(dismissRefusal), [seen]);
  return refusals;
}

export function useRefundViewModel(ticket: Ticket) {
  const navigation = useNavigation();
  const online = useOnline();
  /** The sums that the rider is being asked to agree to. */
  const [asked, setAsked] = useState<Sums>();
  const [agreed, setAgreed] = useState<Sums>({});
  const { rows, chooseAll } = useRefundRows(ticket, agreed);
  const chosen = rows.filter(row => row.chosen);
  const toSend = chosen.filter(({ standing }) => standing.refundable);

  const sending = useMutation({
    mutationFn(sums: Sums) {
      setAgreed({ ...agreed, ...sums });
      return refund(
        Object.entries(sums).map(([ticketId, { returnedYen }]) => ({
          ticketId,
          returnedYen,
        })),
      );
    },
    onSettled() {
      setAsked(undefined);
      rows.forEach(({ sum }) => sum.refetch());
    },
  });

  const states = chosen.map(({ standing }) => standing.state);
  const done = states.length > 0 && states.every(state => state === 'refunded');
  const waiting = states.includes('refunding');
  const sums = (done ? chosen : toSend).flatMap(({ sum }) => sum.data ?? []);
  return {
    list: {
      rows: done ? chosen : rows,
      chooseAll: !done && chosen.length < rows.length ? chooseAll : undefined,
      gift: chosen.some(
        ({ standing: { ticket: one } }) => one.payerUserId !== one.ownerUserId,
      ),
      totalYen: sums.length > 0 ? totalOf(sums) : undefined,
    },
    outcome: {
      done,
      withStaff: chosen.some(
        ({ standing }) => standing.ticket.refund?.state === 'withStaff',
      ),
      waiting: waiting && !sending.isPending,
      refusals: useRefusalsInView(rows.map(row => row.standing.ticket.id)),
      error: done || waiting ? null : sending.error,
    },
    elsewhere: useDisplayMove(),
    start: {
      online,
      count: toSend.length,
      enabled:
        online &&
        toSend.length > 0 &&
        toSend.every(({ sum }) => sum.isSuccess && !sum.isFetching),
      ask: () =>
        setAsked(
          Object.fromEntries(
            toSend.map(({ standing, sum }) => [standing.ticket.id, sum.data!]),
          ),
        ),
    },
    confirmation: asked && {
      count: Object.keys(asked).length,
      returnedYen: totalOf(Object.values(asked)),
      busy: sending.isPending,
      confirm: () => sending.mutate(asked),
      cancel: () => setAsked(undefined),
    },
    close: () => navigation.goBack(),
    openReceipt: () => navigation.navigate('Receipt', { ticketId: ticket.id }),
  };
}
