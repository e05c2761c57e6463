import {
  PASS_TERMS,
  type PassSelection,
  type Renewal,
} from '@railticket/contract';
import {
  addDays,
  daysBetween,
  isChildOn,
  passAsSuggested,
  purposeOfLevel,
  usualLevelOn,
} from '@railticket/rules';
import { expect } from 'vitest';
import type { createWorld } from '../simulation/world';
import type { Phone, Purchase } from './phone';

export interface Life {
  holder: Phone;
  /** Whoever is reminded: the holder, and for a pupil the parent too. */
  buyers: Phone[];
  atSchool: boolean;
  routeIds: string[];
}

/** What riders do with passes, each a few times a year. */
export function createHabits(
  { chance, pick, upTo, count }: ReturnType<typeof createWorld>,
  { holder, buyers, atSchool, routeIds }: Life,
) {
  const ownerUserId = holder.userId;
  const birthDate = holder.rider.user.birthDate!;

  const freshPass = (validFrom: string): PassSelection => ({
    kind: 'commuter',
    routeId: pick(routeIds),
    validFrom,
    termMonths: pick([1, ...PASS_TERMS] as const),
    purpose: atSchool
      ? purposeOfLevel(usualLevelOn(birthDate, validFrom))
      : 'work',
    travellers: 1,
    childCount: Number(isChildOn(birthDate, validFrom)),
  });

  async function buy(what: string, buyer: Phone, order: Partial<Purchase>) {
    const cardToken = chance(0.15) ? 'tok_decline' : 'tok_ok';
    const purchase = { ownerUserId, cardToken, ...order } as Purchase;
    const result = await buyer.buy(purchase);
    if (typeof result === 'string') {
      expect([
        cardToken === 'tok_decline' && 'cancelled',
        'passOverlaps',
      ]).toContain(result);
    }
    count(typeof result === 'string' ? result : what);
  }

  /** As the app fills in the choices: the same ones, at the level that is suggested. */
  function nextOf({ selection, suggestedLevel, quote }: Renewal) {
    if (!suggestedLevel) {
      expect(quote).toBeDefined();
      return selection;
    }
    expect(suggestedLevel).toBe(usualLevelOn(birthDate, selection.validFrom));
    count(`suggested ${suggestedLevel}`);
    return passAsSuggested(
      selection as PassSelection,
      birthDate,
      suggestedLevel,
    );
  }

  async function renew(buyer: Phone, renewal: Renewal, today: string) {
    const { pass, gap, refusal } = renewal;
    if (gap && refusal?.code === 'passOverlaps') {
      const next = holder
        .cards(today)
        .find(card => card.pass.id === gap.nextTicketId)!.pass;
      const { routeId, termMonths } = next.selection as PassSelection;
      return buy('gap closed', holder, {
        selection: { ...freshPass(gap.firstDate), routeId, termMonths },
        replacesTicketId: next.id,
      });
    }
    const selection = nextOf(renewal);
    if (buyers.length > 1 && chance(0.4)) {
      const other = buyers.find(each => each !== buyer)!;
      const order = { selection, ownerUserId };
      const meanwhile = () => other.buy(order);
      expect(await buyer.buy({ ...order, meanwhile })).toBe('passOverlaps');
      return count('both paid at once');
    }
    const later = addDays(selection.validFrom, 1 + upTo(10));
    if (!gap && daysBetween(today, later) <= 30 && chance(0.25)) {
      const { routeId } = selection as PassSelection;
      return buy('gap left', buyer, {
        selection: { ...freshPass(later), routeId },
      });
    }
    const when = pass.validTo < today ? 'late' : 'early';
    return buy(`renewed ${when}`, buyer, { selection });
  }

  /** Today's errand, if there is one. It starts from what the phones showed at their last sync. */
  return (today: string): (() => Promise<unknown>) | undefined => {
    const buyer = pick(buyers);
    const cards = holder.cards(today).filter(({ own }) => own);
    const [card] = cards;
    if (!card) {
      return chance(0.3)
        ? () => buy('bought', buyer, { selection: freshPass(today) })
        : undefined;
    }
    const { pass } = card;
    const live = pass.validTo >= today;
    if (live && chance(0.004)) {
      return () => holder.refund(card.last).then(() => count('refunded'));
    }
    if (live && cards.length === 1 && card.last === pass && chance(0.01)) {
      const { routeId } = pass;
      const selection = {
        ...freshPass(today),
        routeId: pick(routeIds.filter(id => id !== routeId)),
      };
      return () =>
        buy('changed', holder, { selection, replacesTicketId: pass.id });
    }
    const daysLeft = daysBetween(today, card.last.validTo);
    if (daysLeft > 30 || !chance(daysLeft < 0 || card.gap ? 0.3 : 0.05)) {
      return undefined;
    }
    return async () => {
      await buyer.sync();
      const renewal = buyer
        .renewals()
        .find(each => each.pass.id === card.last.id);
      if (buyer === holder) {
        expect(renewal ?? today > addDays(pass.validTo, 30)).toBeTruthy();
      }
      if (renewal && today >= renewal.opensOn) {
        await renew(buyer, renewal, today);
      }
    };
  };
}
