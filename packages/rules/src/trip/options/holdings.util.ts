import type { HeldCover } from '@railticket/contract';
import { known } from '../../network/lookup.util';
import type { Course, Track } from './course.util';
import { holdingOf, isBundle, type HeldTicket } from './cover.util';
import { countOf, remainderOf, sizeOf, type Holding } from './gap.util';

/** Held bundles that fit either leg double the ways to share them out. */
const MAX_SHARINGS = 32;

/** A held ticket that does something for a leg. Its cover is cut to what the leg needs. */
export interface Use extends Holding {
  ticket: HeldTicket;
  travellers: number;
}

function useOf(
  track: Track,
  course: Course,
  ticket: HeldTicket,
  birthDate?: string,
): Use | undefined {
  const holding = holdingOf(track, course, ticket, birthDate);
  if (!holding) {
    return undefined;
  }
  const { needs, leg } = course;
  const cover = remainderOf(needs, remainderOf(needs, holding.cover));
  const fitting = (child: boolean) =>
    Math.min(countOf(leg, child), countOf(holding.party, child));
  const travellers = fitting(false) + fitting(true);
  return travellers > 0 && sizeOf(cover) > 0
    ? { ...holding, cover, ticket, travellers }
    : undefined;
}

/** Equal for two sets of bundles that do the same. */
const signatureOf = (uses: Use[]) =>
  uses
    .map(({ cover, party, personal }) =>
      JSON.stringify([cover, party.travellers, party.childCount, personal]),
    )
    .sort()
    .join();

/** The ways to use the held tickets, each as a list for every leg. There are several since a bundle is for one leg. */
export function sharingsOf(
  track: Track,
  courses: Course[],
  held: readonly HeldTicket[],
  birthDate?: string,
): Use[][][] {
  const fixed: Use[][] = courses.map(() => []);
  let sharings: Use[][][] = [courses.map(() => [])];
  for (const ticket of held) {
    const uses = courses.map(course => useOf(track, course, ticket, birthDate));
    if (isBundle(ticket) && uses[0] && uses[1]) {
      const grown = sharings.flatMap(legs =>
        uses.map((use, taker) =>
          legs.map((own, leg) => (leg === taker ? [...own, known(use)] : own)),
        ),
      );
      const distinct = new Map(
        grown.map(legs => [signatureOf(known(legs[0])), legs]),
      );
      sharings = [...distinct.values()].slice(0, MAX_SHARINGS);
    } else {
      uses.forEach((use, leg) => use && known(fixed[leg]).push(use));
    }
  }
  return sharings.map(legs =>
    legs.map((own, leg) => [...known(fixed[leg]), ...own]),
  );
}

export function describeUse(
  { leg, stations }: Course,
  { ticket, cover, travellers }: Use,
): HeldCover {
  const nameAt = (place: number) => {
    const { name, nameEn } = known(stations[place]);
    return { name, nameEn };
  };
  const fare = cover.oneway.length > 0;
  const express = cover.express.length > 0;
  const one = fare ? 'fare' : 'express';
  return {
    ticketId: ticket.id,
    name: ticket.item.name,
    nameEn: ticket.item.nameEn,
    leg: leg.way,
    covers: fare && express ? 'both' : one,
    stretches: (fare ? cover.oneway : cover.express).map(({ from, to }) => ({
      from: nameAt(from),
      to: nameAt(to),
    })),
    travellers,
  };
}
