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

  it('draws fewer stations where a name would break mid-word', () => {
    const count = (name: string) =>
      fitStrip(
        size => layOutStrip(strip, 'd', [], size),
        () => name,
        28,
      ).filter(slot => slot.station).length;
    expect(
      ['Sanuki-Shioya', '栗林公園北口', 'Ritsurinkōen'].map(count),
    ).toEqual([5, 4, 3]);
  });
});
