import bindings from 'gtfs-realtime-bindings';
import { describe, expect, it } from 'vitest';
import { realtimeBytes } from '../../../../test/support/gtfs-feed';
import { boards } from '../../../../test/support/noon-boards';
import { entitiesOf, readRealtime, type TripUpdate } from './realtime.reader';

describe('reading a realtime feed', () => {
  it('gives what the official bindings wrote', async () => {
    const start = { startDate: '20300402', startTime: '12:00:00' };
    const trip = {
      tripId: 'a',
      routeId: 'b',
      directionId: 1,
      scheduleRelationship: 6,
      ...start,
    };
    const entity = {
      id: 'c',
      tripUpdate: {
        trip,
        delay: -1,
        tripProperties: { tripId: 'd', ...start },
        stopTimeUpdate: [
          {
            stopSequence: 2,
            stopId: 'e',
            arrival: { delay: 3 },
            departure: { delay: 4 },
            scheduleRelationship: 1,
            stopTimeProperties: { assignedStopId: 'f' },
          },
        ],
      },
      vehicle: {
        trip,
        position: { latitude: 34, longitude: 134 },
        currentStopSequence: 5,
        currentStatus: 1,
        stopId: 'g',
      },
    };
    const bytes = bindings.transit_realtime.FeedMessage.encode({
      header: { gtfsRealtimeVersion: '2.0', timestamp: 6 },
      entity: [entity, { id: 'unread', alert: { cause: 2 } }],
    }).finish();
    const feed = readRealtime(bytes);
    expect(Number(feed.header.timestamp)).toBe(6);
    expect(await entitiesOf(feed)).toMatchObject([entity, { id: 'unread' }]);
  });

  it('passes over an update without a trip', async () => {
    const late = { trip: { tripId: 'noon' }, delay: 60 };
    expect(await boards([{} as TripUpdate, late])).toContain('12:00+1');
  });

  it.each([
    ['no GTFS-Realtime header', new Uint8Array()],
    ['at most 50000 entities', Buffer.alloc(200_000, Buffer.from([0x12, 0]))],
  ])('refuses a feed with the words "%s"', (words, bytes) => {
    expect(() => readRealtime(bytes)).toThrow(words);
  });

  it('stops decoding when its time is up', async () => {
    const { header, entity } = readRealtime(realtimeBytes(0, [{}]));
    const feed = { header, entity: Array(1_000_000).fill(entity[0]) };
    await expect(entitiesOf(feed, AbortSignal.abort())).rejects.toThrow(
      'aborted',
    );
  });
});
