import type { Ticket } from '@railticket/contract';
import { addDays } from '@railticket/rules';

/** The test's own record of the passes that were paid for, kept apart from the product's rules. */
export function createBook() {
  const standing = new Map<string, Ticket>();

  const sectionOf = ({ item }: Ticket) =>
    [item.section!.origin.id, item.section!.dest.id].sort().join();

  const covering = (holderId: string, day: string) =>
    [...standing.values()].filter(
      pass =>
        pass.ownerUserId === holderId &&
        pass.validFrom <= day &&
        day <= pass.validTo,
    );

  const coveringLike = (like: Ticket, day: string) =>
    covering(like.ownerUserId, day).filter(
      pass => sectionOf(pass) === sectionOf(like),
    );

  return {
    covering,
    paid: (pass: Ticket) => standing.set(pass.id, pass),
    refunded: (id: string) => standing.delete(id),

    /** The last day of the unbroken days from `pass` on, of those that `userId` knows of. */
    paidUntil(pass: Ticket, userId: string) {
      let until = pass.validTo;
      for (;;) {
        const next = coveringLike(pass, addDays(until, 1)).find(other =>
          [other.ownerUserId, other.payerUserId].includes(userId),
        );
        if (!next) {
          return until;
        }
        until = next.validTo;
      }
    },

    /** Two periods that share a day share the first day of one of them. */
    paidTwice: () =>
      [...standing.values()].filter(
        pass => coveringLike(pass, pass.validFrom).length > 1,
      ),
  };
}
export type Book = ReturnType<typeof createBook>;
