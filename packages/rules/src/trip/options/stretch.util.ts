import { appended, sortedBy } from '../../network/short-list.util';

/** The links of a leg from its station number `from` to its station number `to`. */
export interface Stretch {
  from: number;
  to: number;
}

export const NOWHERE: readonly Stretch[] = [];

/** The longest runs of links within `bounds` that pass a test. */
export function stretchesWhere(
  bounds: Stretch,
  passes: (link: number) => boolean,
) {
  let runs = NOWHERE;
  let from = bounds.from;
  for (let link = from; link <= bounds.to; link += 1) {
    if (link === bounds.to || !passes(link)) {
      runs = link > from ? appended(runs, { from, to: link }) : runs;
      from = link + 1;
    }
  }
  return runs;
}

/** What is left of `stretches`. Both lists are in order. */
export function without(
  stretches: readonly Stretch[],
  taken: readonly Stretch[],
) {
  if (taken.length === 0) {
    return stretches;
  }
  let left = NOWHERE;
  for (const { from: start, to } of stretches) {
    let from = start;
    for (const cut of taken) {
      if (cut.from < to && cut.to > from) {
        if (cut.from > from) {
          left = appended(left, { from, to: cut.from });
        }
        from = cut.to;
      }
    }
    if (from < to) {
      left = appended(left, { from, to });
    }
  }
  return left;
}

export const inOrder = (stretches: readonly Stretch[]) =>
  sortedBy(stretches, ({ from }) => from);

export const linkCount = (stretches: readonly Stretch[]) =>
  stretches.reduce((sum, { from, to }) => sum + to - from, 0);

export const contains = (outer: Stretch, inner: Stretch) =>
  outer.from <= inner.from && inner.to <= outer.to;
