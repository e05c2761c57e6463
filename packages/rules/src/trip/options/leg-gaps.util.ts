import type { NetworkDiscount } from '../../network/network.type';
import type { Course, Cover, PlainKind } from './course.util';
import { discountCover } from './cover.util';
import { needsOf, remainderOf, sizeOf, type Holding } from './needs.util';
import { UnsoldStretches } from './unsold-stretches.util';
import { ticketsFor, yenFor } from './plain-tickets.util';
import { SingleTickets, type Single } from './single-ticket.util';
import type { Stretch } from './stretch.util';
import type { Track } from './track.util';

/** What one traveller still needs on a leg, and the plain tickets for it. */
export interface Gap {
  child: boolean;
  needs: Cover;
  /** Equal for equal needs. */
  lacks: string;
  singles: Record<PlainKind, Single[]>;
  yen: number;
  /** What each product has been found to leave of it. */
  remainders: Map<NetworkDiscount, Gap>;
}

/** A leg, with what is left for each traveller to buy. */
export interface OpenLeg {
  book: LegGaps;
  gaps: Gap[];
}

const keyOf = (stretches: readonly Stretch[]) =>
  stretches.reduce((key, { from, to }) => `${key}${from}-${to} `, '');

const totalYen = (singles: Single[], child: boolean) =>
  singles.reduce((sum, { adultYen }) => sum + yenFor(adultYen, child), 0);

/** The gaps on one leg. Travellers and options mostly share them, so each is priced once. */
export class LegGaps {
  private readonly gaps = new Map<string, Gap>();
  private readonly openLegs: OpenLeg[] = [];
  private readonly covers = new Map<NetworkDiscount, Cover>();
  private readonly finders: Partial<Record<PlainKind, SingleTickets>> = {};
  private readonly unsold: UnsoldStretches;

  /** The plain tickets for the whole leg must be on sale. */
  constructor(
    private readonly track: Track,
    readonly course: Course,
  ) {
    this.unsold = new UnsoldStretches(track, course);
  }

  /** Every traveller's gap, adults first. Holdings that leave the same gaps get the same object. */
  leftBy(holdings: readonly Holding[]) {
    const gapsOf = (child: boolean) =>
      needsOf(this.course, holdings, child).map(needs =>
        this.gapOf(needs, child),
      );
    const gaps = gapsOf(false).concat(gapsOf(true));
    let open = this.openLegs.find(other =>
      other.gaps.every((gap, traveller) => gap === gaps[traveller]),
    );
    if (!open) {
      open = { book: this, gaps };
      this.openLegs.push(open);
    }
    return open;
  }

  /** What a product leaves of a gap: the gap itself, where it covers none of it. */
  after(gap: Gap, product: NetworkDiscount) {
    let left = gap.remainders.get(product);
    if (!left) {
      const needs = remainderOf(gap.needs, this.coverOf(product));
      left =
        sizeOf(needs) < sizeOf(gap.needs) ? this.gapOf(needs, gap.child) : gap;
      gap.remainders.set(product, left);
    }
    return left;
  }

  private coverOf(product: NetworkDiscount) {
    let cover = this.covers.get(product);
    if (!cover) {
      const { section, areas, partnerLines, express: coversExpress } = product;
      const reach = { section, areas, partnerLines, coversExpress };
      cover = discountCover(this.track.network, this.course, reach);
      this.covers.set(product, cover);
    }
    return cover;
  }

  private gapOf(needs: Cover, child: boolean) {
    const lacks = `${keyOf(needs.oneway)}/${keyOf(needs.express)}`;
    const key = child ? `child ${lacks}` : lacks;
    let gap = this.gaps.get(key);
    if (!gap) {
      const oneway = this.singlesFor('oneway', needs.oneway, child);
      const express = this.singlesFor('express', needs.express, child);
      const yen = totalYen(oneway, child) + totalYen(express, child);
      gap = {
        child,
        needs,
        lacks,
        singles: { oneway, express },
        yen,
        remainders: new Map(),
      };
      this.gaps.set(key, gap);
    }
    return gap;
  }

  private singlesFor(
    kind: PlainKind,
    stretches: readonly Stretch[],
    child: boolean,
  ) {
    if (stretches.length === 0) {
      return [];
    }
    this.finders[kind] ??= new SingleTickets(
      this.track,
      this.course,
      kind,
      this.unsold,
    );
    return ticketsFor(this.finders[kind], stretches, child);
  }
}
