import type { Refusal } from '@railticket/contract';
import { addDays, daysBetween } from '../calendar/date.util';

export const DISPLAY_MOVES = 3;
export const DISPLAY_MOVE_DAYS = 30;
const COLOUR_DAYS = 8;

interface Validity {
  validFrom: string;
  validTo: string;
}

/** The days whose colours a ticket carries when it is signed on `today`. */
export function colourDays({ validFrom, validTo }: Validity, today: string) {
  const first = today > validFrom ? today : validFrom;
  const last = addDays(first, COLOUR_DAYS - 1);
  return { first, last: last < validTo ? last : validTo };
}

/** The face's colour for a day, if it was given one. */
export const colourOn = (
  face: { validFrom: string; coloursFrom?: string; colours: number[] },
  day: string,
): number | undefined =>
  face.colours[daysBetween(face.coloursFrom ?? face.validFrom, day)];

/** Of the days on which the display moved, oldest first, those that still count. */
export const countedMoves = (moves: string[], today: string) =>
  moves.filter(day => daysBetween(day, today) < DISPLAY_MOVE_DAYS);

export function moveRefusal(
  moves: string[],
  today: string,
): Refusal | undefined {
  const blocking = countedMoves(moves, today).at(-DISPLAY_MOVES);
  return blocking === undefined
    ? undefined
    : {
        code: 'displayMoveLimit',
        details: { date: addDays(blocking, DISPLAY_MOVE_DAYS) },
      };
}
