/** The links of a leg from its station number `from` to its station number `to`. */
export interface Stretch {
  from: number;
  to: number;
}

/** The longest runs of links within `bounds` that pass a test. */
export function stretchesWhere(
  bounds: Stretch,
  passes: (link: number) => boolean,
) {
  const runs: Stretch[] = [];
  for (let link = bounds.from; link < bounds.to; link += 1) {
    if (passes(link)) {
      const last = runs.at(-1);
      if (last?.to === link) {
        last.to += 1;
      } else {
        runs.push({ from: link, to: link + 1 });
      }
    }
  }
  return runs;
}

/** What is left of `stretches`. Both lists are in order. */
export function without(
  stretches: readonly Stretch[],
  taken: readonly Stretch[],
) {
  const left: Stretch[] = [];
  for (const { from: start, to } of stretches) {
    let from = start;
    for (const cut of taken) {
      if (cut.from < to && cut.to > from) {
        if (cut.from > from) {
          left.push({ from, to: cut.from });
        }
        from = cut.to;
      }
    }
    if (from < to) {
      left.push({ from, to });
    }
  }
  return left;
}

export const linkCount = (stretches: readonly Stretch[]) =>
  stretches.reduce((sum, { from, to }) => sum + to - from, 0);

export const contains = (outer: Stretch, inner: Stretch) =>
  outer.from <= inner.from && inner.to <= outer.to;
