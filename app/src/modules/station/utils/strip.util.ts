import type { LineStrip, VehiclePosition } from '@railticket/contract';

type StripStation = LineStrip['stations'][number];

export interface StripTrain {
  position: VehiclePosition;
  from: StripStation;
  to: StripStation;
  rightward: boolean;
}

/** A place on the strip: a station, or the track between two. */
export interface StripSlot {
  station?: StripStation;
  trains: StripTrain[];
}

/** Up to `size` stations around the rider's, with the trains at and between them. */
export function layOutStrip(
  { stations }: LineStrip,
  stationId: string,
  positions: VehiclePosition[],
  size: number,
): StripSlot[] {
  const indexOf = (id: string) => stations.findIndex(one => one.id === id);
  const centred = indexOf(stationId) - Math.floor(size / 2);
  const first = Math.max(Math.min(centred, stations.length - size), 0);
  const slots: StripSlot[] = stations
    .slice(first, first + size)
    .flatMap(station => [{ trains: [] }, { station, trains: [] }])
    .slice(1);

  for (const position of positions) {
    const { fromStationId, toStationId, atStationId } = position;
    const [fromIndex, toIndex] = [indexOf(fromStationId), indexOf(toStationId)];
    const [from, to] = [stations[fromIndex], stations[toIndex]];
    if (from && to && Math.abs(fromIndex - toIndex) === 1) {
      const place = atStationId
        ? indexOf(atStationId) * 2
        : fromIndex + toIndex;
      slots[place - first * 2]?.trains.push({
        position,
        from,
        to,
        rightward: toIndex > fromIndex,
      });
    }
  }
  return slots;
}

function letterEms(letter: string) {
  if (/[mw]/i.test(letter)) {
    return 0.95;
  }
  return letter < '\u3000' ? 0.6 : 1;
}

/** Roughly the widest part of a name that cannot wrap well. */
const widestWordEms = (name: string) =>
  Math.max(
    ...name
      .split(/[\s-]/)
      .map(word => [...word].reduce((ems, one) => ems + letterEms(one), 0)),
  );

/**
 * The longest strip, of three to five stations, whose names fit a width in ems at
 * the rider's text scale. `maxScale` is the scale up to which they still fit.
 */
export function fitStrip(
  layOut: (size: number) => StripSlot[],
  nameOf: (station: StripStation) => string,
  widthEms: number,
  textScale: number,
) {
  function fit(size: number) {
    const slots = layOut(size);
    const widths = slots.flatMap(({ station }) =>
      station ? widestWordEms(nameOf(station)) : [],
    );
    return { slots, maxScale: widthEms / widths.length / Math.max(...widths) };
  }
  const { slots, maxScale } =
    [fit(5), fit(4)].find(one => one.maxScale >= textScale) ?? fit(3);
  return { slots, maxScale: Math.max(maxScale, 1) };
}
