import type { LineStrip, VehiclePosition } from '@railticket/contract';
import { fitStrip, layOutStrip } from './strip.util';

const strip: LineStrip = {
  lineId: 'line',
  operator: 'main',
  line: { name: '線', nameEn: 'Line' },
  stations: [...'abcdefg'].map(id => ({ id, name: id, nameEn: id })),
};

/** Trains are written as from, to and the station they stand at, if any. */
const draw = (stationId: string, size: number, ...trains: string[]) =>
  layOutStrip(
    strip,
    stationId,
    trains.map(
      ([fromStationId, toStationId, atStationId]) =>
        ({ fromStationId, toStationId, atStationId }) as VehiclePosition,
    ),
    size,
  )
    .map(
      slot =>
        (slot.station?.id ?? '-') +
        slot.trains.map(train => (train.rightward ? '>' : '<')).join(''),
    )
    .join('');

describe('the line strip', () => {
  it('centres the station, except near the ends of its line', () => {
    expect(draw('d', 5)).toBe('b-c-d-e-f');
    expect(draw('a', 3)).toBe('a-b-c');
    expect(draw('g', 3)).toBe('e-f-g');
    expect(draw('d', 9)).toBe('a-b-c-d-e-f-g');
  });

  it('puts trains at and between stations, facing their way', () => {
    expect(draw('d', 3, 'cd', 'ed', 'efe', 'dc')).toBe('c-><d-<e>');
  });

  it('leaves out trains beyond it and on other lines', () => {
    expect(draw('d', 3, 'bc', 'ef', 'dxd', 'ce')).toBe('c-d-e');
  });

  const fit = (name: string, widthEms: number, textScale = 1) =>
    fitStrip(
      size => layOutStrip(strip, 'd', [], size),
      () => name,
      widthEms,
      textScale,
    );

  it.each([
    ['Sanuki-Shioya', 1, 5],
    ['Sanuki-Shioya', 2, 4],
    ['栗林公園北口', 1, 5],
    ['Gomemmachi', 1, 4],
    ['Ritsurinkōen', 1.3, 3],
  ])(
    'draws stations named %s at scale %d %d to a strip',
    (name, scale, count) => {
      const { slots } = fit(name, 31, scale);
      expect(slots.filter(slot => slot.station)).toHaveLength(count);
    },
  );

  it('lets names grow only as far as they fit, and never shrinks them', () => {
    expect(fit('栗林公園北口', 21.6, 2).maxScale).toBeCloseTo(1.2);
    expect(fit('栗林公園北口', 12, 2).maxScale).toBe(1);
  });
});
