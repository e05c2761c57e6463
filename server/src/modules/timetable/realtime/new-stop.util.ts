import { shortened } from '../gtfs/feed-value.util';
import type { Stop } from '../gtfs/schedule.types';
import { isEnglish } from '../gtfs/translation.reader';
import type { Timetable } from '../timetable.index';
import type { Entity, NewStop } from './realtime.reader';

export type FindStop = ReturnType<typeof createStopLookup>;

function offNetwork({ stopId, stopName }: NewStop): Stop {
  const names = stopName?.translation ?? [];
  const english = names.find(({ language = '' }) => isEnglish(language));
  const own = names.find(name => name !== english) ?? english;
  return {
    id: shortened(stopId),
    name: shortened(own?.text ?? ''),
    nameEn: english && shortened(english.text),
    code: '',
    platform: '',
    lat: NaN,
    lon: NaN,
  };
}

/** Finds a stop in the timetable, or among those that the feed adds. An added platform stands for its station. */
export function createStopLookup(entities: Entity[]) {
  const added = new Map(
    entities.flatMap(({ stop }) => (stop ? [[stop.stopId, stop]] : [])),
  );
  return ({ schedule: { stops } }: Timetable, id?: string | null) => {
    const own = added.get(id ?? '');
    return (
      stops.get(id ?? '') ??
      (own && (stops.get(own.parentStation ?? '') ?? offNetwork(own)))
    );
  };
}
