import type { HeldCover } from '@railticket/contract';
import { known } from '../../network/lookup.util';
import type { Course } from './course.util';
import { holdingOf, isBundle, type HeldTicket } from './cover.util';
import { countOf, remainderOf, sizeOf, type Holding } from './needs.util';
import type { LegGaps, OpenLeg } from './leg-gaps.util';
import { linkCount } from './stretch.util';
import type { Track } from './track.util';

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
  if (!holding || sizeOf(holding.cover) === 0) {
    return undefined;
  }
  const { needs, leg } = course;
  const { party, personal } = holding;
  const cover = remainderOf(needs, remainderOf(needs, holding.cover));
  const fitting = (child: boolean) =>
    Math.min(countOf(leg, child), countOf(party, child));
  const travellers = fitting(false) + fitting(true);
  return travellers > 0 && sizeOf(cover) > 0
    ? { cover, party, personal, ticket, travellers }
    : undefined;
}

/** One way to use the held tickets, and what it leaves to buy; both by leg. */
interface Sharing {
  uses: Use[][];
  legs: OpenLeg[];
}

function withUse({ uses, legs }: Sharing, use: Use, taker: number): Sharing {
  const taken = [...known(uses[taker]), use];
  return {
    uses: uses.map((own, leg) => (leg === taker ? taken : own)),
    legs: legs.map((own, leg) =>
      leg === taker ? own.book.leftBy(taken) : own,
    ),
  };
}

const leaveTheSame = (one: Sharing, other: Sharing) =>
  one.legs.every((open, leg) => open === other.legs[leg]);

/** A bundle is for one leg, so there is a sharing for each choice that leaves something different. */
export function sharingsOf(
  track: Track,
  books: LegGaps[],
  held: readonly HeldTicket[],
  birthDate?: string,
): Sharing[] {
  const fixed: Use[][] = books.map(() => []);
  const forEitherLeg: Use[][] = [];
  for (const ticket of held) {
    const uses = books.map(({ course }) =>
      useOf(track, course, ticket, birthDate),
    );
    if (isBundle(ticket) && uses[0] && uses[1]) {
      forEitherLeg.push([uses[0], uses[1]]);
    } else {
      uses.forEach((use, leg) => use && known(fixed[leg]).push(use));
    }
  }
  let sharings: Sharing[] = [
    {
      uses: fixed,
      legs: books.map((book, leg) => book.leftBy(known(fixed[leg]))),
    },
  ];
  for (const choices of forEitherLeg) {
    const distinct: Sharing[] = [];
    for (const sharing of sharings) {
      choices.forEach((use, taker) => {
        const next = withUse(sharing, use, taker);
        if (!distinct.some(other => leaveTheSame(other, next))) {
          distinct.push(next);
        }
      });
    }
    sharings = distinct.slice(0, MAX_SHARINGS);
  }
  return sharings;
}

/** The names of the held tickets that cover less of a leg because it is by express. */
export function notOnExpress(
  track: Track,
  courses: Course[],
  held: readonly HeldTicket[],
) {
  const coveredLinks = (course: Course, ticket: HeldTicket) =>
    linkCount(holdingOf(track, course, ticket)?.cover.oneway ?? []);
  const losesOn = (ticket: HeldTicket) => (course: Course) => {
    const local = { ...course, needs: { ...course.needs, express: [] } };
    return (
      course.leg.express &&
      coveredLinks(course, ticket) < coveredLinks(local, ticket)
    );
  };
  return held
    .filter(({ item }) => !item.section && !item.coversExpress)
    .filter(ticket => courses.some(losesOn(ticket)))
    .map(({ item: { name, nameEn } }) => ({ name, nameEn }));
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
