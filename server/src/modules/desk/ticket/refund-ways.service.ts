import {
  isPass,
  isRefusal,
  keptFee,
  mistakenPassRefund,
} from '@railticket/rules';
import {
  childPrice,
  findRouteById,
  ticketFare,
} from '@railticket/rules/network';
import type { TicketRow } from '../../../core/database/tables/order.tables';
import { selectionOf } from '../../order/order.type';
import type { Desk, Visit } from '../desk.type';
import { ticketText } from './ticket.text';

/** A sum that the desk works out. `hint` says how. */
export interface RefundWay {
  way: 'mistake' | 'rules' | 'full';
  yen: number;
  feeYen: number;
  hint: string;
}

/** On the tariff that the pass was bought under. */
function onewayFareOf({ network }: Desk, pass: TicketRow) {
  const selection = selectionOf(pass);
  if (!isPass(selection)) {
    return undefined;
  }
  const tariff = network.at(pass.createdAt);
  const route = findRouteById(tariff, selection.routeId);
  const fare = isRefusal(route) ? route : ticketFare(tariff, route, 'oneway');
  if (isRefusal(fare)) {
    return undefined;
  }
  return selection.childCount > 0 ? childPrice(fare.adultYen) : fare.adultYen;
}

/** Of a paid ticket. One that is refunded already can only have its rest returned. */
export async function refundWays(
  desk: Desk,
  { language, words }: Visit,
  ticket: TicketRow,
) {
  const t = ticketText[language].refund;
  const { leftYen, byRules } = await desk.orders.refundable(ticket.id);
  const ways: RefundWay[] = [];
  if (ticket.status === 'active') {
    const onewayYen = onewayFareOf(desk, ticket);
    const { validFrom, refundFeeYen: feeYen } = ticket;
    const fee = t.fee(words.yen(feeYen));
    const mistake =
      onewayYen &&
      mistakenPassRefund(
        { validFrom, leftYen, onewayYen, feeYen },
        desk.today(),
      );
    if (mistake) {
      const hint = t.less([
        t.days(mistake.days, words.yen(mistake.roundTripYen)),
        fee,
      ]);
      ways.push({ ...mistake, way: 'mistake', hint });
    }
    const { usedMonths, oneMonthYen, returnedYen } = byRules;
    const used =
      usedMonths > 0 ? [t.months(usedMonths, words.yen(oneMonthYen))] : [];
    ways.push({
      way: 'rules',
      yen: returnedYen,
      feeYen: keptFee(byRules),
      hint: t.less([...used, fee]),
    });
  }
  ways.push({ way: 'full', yen: leftYen, feeYen: 0, hint: t.noFee });
  return { leftYen, ways };
}
