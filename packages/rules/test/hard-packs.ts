import { evenLine, type LineSketch, type Sketch } from './sketch-pack';

// Networks with astronomically many paths, few or none of which are allowed.

const upTo = (count: number) => [...Array(count).keys()];
const pad = (number: number) => String(number).padStart(3, '0');

const cell = (x: number, y: number) => `g${pad(x)}-${pad(y)}`;

/** Every link is as long as every other, so nearly all paths tie. */
const grid = (size: number, table?: LineSketch['table']) =>
  upTo(size).flatMap(i => [
    evenLine(
      upTo(size).map(x => cell(x, i)),
      10,
      table,
    ),
    evenLine(
      upTo(size).map(y => cell(i, y)),
      10,
      table,
    ),
  ]);

const joint = (place: number) => `j${pad(place)}`;
export const near = (place: number) => `n${pad(place)}`;
const far = (place: number) => `f${pad(place)}`;

/** Loops in a row, each with a near side and a slightly longer far side. */
const loops = (count: number, table?: LineSketch['table']) =>
  upTo(count).flatMap(i => [
    evenLine([joint(i), near(i), joint(i + 1)], 10, table),
    evenLine([joint(i), far(i), joint(i + 1)], 11, table),
  ]);

type HardCase = Sketch & { ends: [string, string] };

export const HARD_CASES = {
  tiedGrid: { lines: grid(30), ends: [cell(0, 0), cell(29, 29)] },
  barredTrunk: {
    lines: loops(100),
    barredRoutes: [[joint(10), joint(90)]],
    ends: [joint(0), joint(100)],
  },
  barredNeighbours: {
    lines: loops(100),
    barredRoutes: upTo(99).map(i => [near(i), near(i + 1)]),
    ends: [joint(0), joint(100)],
  },
  partnerLoops: {
    lines: [
      ...loops(100, 'partner'),
      ...upTo(100).map(i => evenLine([joint(i), `spur${i}`])),
    ],
    ends: [joint(0), joint(100)],
  },
  partnerGrid: {
    lines: [
      ...grid(12, 'partner'),
      ...upTo(12).map(i => evenLine([cell(i, i), `spur${i}`])),
    ],
    ends: [cell(0, 0), cell(11, 11)],
  },
  deadEndGrid: {
    lines: [...grid(30), evenLine(['a', cell(0, 0), 'z'], 5000)],
    ends: ['a', 'z'],
  },
  /** Each choice in the first half binds one in the second: no search can be spared them. */
  entangledBars: {
    lines: loops(80),
    barredRoutes: upTo(40).flatMap(i => [
      [near(i), near(i + 40)],
      [far(i), far(i + 40)],
    ]),
    ends: [joint(0), joint(80)],
  },
} satisfies Record<string, HardCase>;
