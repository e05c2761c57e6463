import { listTripOptions } from '@railticket/contract';
import { orRefuse } from '@railticket/rules';
import { tripOptions } from '@railticket/rules/network';
import type { Context } from '../../core/context';
import type { LoadedNetwork } from '../network/pack/load-network.service';
import type { Sales } from '../sales/sales.service';
import { heldTickets } from './held-ticket.repository';

interface TripNeeds {
  network: LoadedNetwork;
  sales: Sales;
}

export function createTripModule(
  { db, mount }: Context,
  { network, sales }: TripNeeds,
) {
  mount(listTripOptions, async ({ user, body: { ownerUserId, ...trip } }) => {
    const rider = await sales.holderFor(user, ownerUserId ?? user.id);
    const held = await heldTickets(
      db,
      {
        ownerUserId: rider.id,
        payerUserId: rider.id === user.id ? undefined : user.id,
        firstDay: trip.validFrom,
        lastDay: trip.returnOn ?? trip.validFrom,
      },
      network.zone,
    );
    const { today, tariff } = sales.tariffNow();
    const context = { today, birthDate: rider.birthDate, held };
    const answer = orRefuse(
      tripOptions(tariff, trip, context, sales.findRoute),
    );
    return {
      ...answer,
      options: answer.options.map(option => ({
        ...option,
        selections: option.selections.map(one => ({ ...one, ownerUserId })),
      })),
    };
  });
}
