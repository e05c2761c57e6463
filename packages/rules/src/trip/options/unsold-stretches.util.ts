import { known } from '../../network/lookup.util';
import type { AllowedRoute, Span } from '../../network/network.type';
import { operatingTenths } from '../../network/routing/span.util';
import type { Course } from './course.util';
import { contains, type Stretch } from './stretch.util';
import type { Track } from './track.util';

/** A stretch that is no allowed route, and what that proves of those that contain it. */
interface Refused {
  least: Stretch;
  /** Any longer one within this is outranked too. */
  most: Stretch;
  /** Set where it only lost a tie, which another loses too if read from the same end. */
  tieReadForward: boolean | undefined;
  shortestTenths: number;
}

const isOnOperator = ({ from }: Span) => from.line.operator === 'main';

/**
 * The stretches of a leg that are known not to be allowed routes. Growing a stretch
 * lengthens its rivals no more than itself, so one refusal spares many route searches.
 */
export class UnsoldStretches {
  private readonly refused: Refused[] = [];
  private totals: number[] = [];

  constructor(
    private readonly track: Track,
    private readonly course: Course,
  ) {}

  includes(stretch: Stretch) {
    const percent = 100 + this.track.network.settings.maxDetourPercent;
    return this.refused.some(
      ({ least, most, tieReadForward, shortestTenths }) => {
        if (!contains(stretch, least)) {
          return false;
        }
        const tenths = this.tenthsOf(stretch);
        const rivalTenths = shortestTenths + tenths - this.tenthsOf(least);
        const ranksAlike =
          contains(most, stretch) &&
          (tieReadForward === undefined ||
            tieReadForward === this.readsForward(stretch));
        return ranksAlike || tenths * 100 > rivalTenths * percent;
      },
    );
  }

  add(least: Stretch) {
    const { stations, links } = this.course;
    if (this.totals.length === 0) {
      let sum = 0;
      this.totals = [0, ...links.map(link => (sum += operatingTenths(link)))];
    }
    const { from, to } = least;
    const rivals = this.track.routesBetween(
      known(stations[from]),
      known(stations[to]),
    );
    const outranked = this.isOutranked(least, rivals);
    const tied = !outranked && this.losesTie(least, rivals);
    const most =
      outranked || tied
        ? {
            from: this.beforeJunction(from, -1),
            to: this.beforeJunction(to, 1),
          }
        : least;
    if (rivals[0]) {
      this.refused.push({
        least,
        most,
        tieReadForward: tied ? this.readsForward(least) : undefined,
        shortestTenths: rivals[0].kmTenths,
      });
    }
  }

  /** A rival with partner track does not count: it may lose its operator track, and its place. */
  private isOutranked(stretch: Stretch, rivals: AllowedRoute[]) {
    const shorter = rivals.filter(
      ({ kmTenths, spans }) =>
        kmTenths < this.tenthsOf(stretch) && spans.every(isOnOperator),
    );
    return shorter.length >= this.track.network.settings.maxRoutes;
  }

  /** On operator track, only its rank can keep a stretch off a full list of routes. */
  private losesTie({ from, to }: Stretch, rivals: AllowedRoute[]) {
    return (
      rivals.length >= this.track.network.settings.maxRoutes &&
      rivals.every(({ spans }) => spans.every(isOnOperator)) &&
      this.course.links.slice(from, to).every(isOnOperator)
    );
  }

  /** Routes of equal length are ranked by their stations, read from the end with the lower id. */
  private readsForward({ from, to }: Stretch) {
    const { stations } = this.course;
    return known(stations[from]).rank < known(stations[to]).rank;
  }

  /** Ranks may change at a junction, or at a station that a barred routing names. */
  private beforeJunction(start: number, step: 1 | -1) {
    const { nodeOf } = this.track.network.junctionGraph;
    for (let place = start; ; place += step) {
      const next = this.course.stations[place + step];
      if (!next || known(nodeOf[next.rank]) >= 0) {
        return place;
      }
    }
  }

  private tenthsOf({ from, to }: Stretch) {
    return known(this.totals[to]) - known(this.totals[from]);
  }
}
