import type { NetworkStation } from '../network.type';
import { romanised, spokenKey, writtenKey } from './search-key.util';

interface Entry {
  station: NetworkStation;
  written: string[];
  spoken: string[];
}

type StationIndex = readonly Entry[];

export const indexStations = (stations: NetworkStation[]): StationIndex =>
  stations.map(station => {
    const reading = writtenKey(station.kana);
    const latin = [station.nameEn, ...station.numbers].map(writtenKey);
    latin.push(romanised(reading));
    return {
      station,
      written: [writtenKey(station.name), reading, ...latin],
      spoken: latin.map(spokenKey),
    };
  });

// How well a key matches; lower is better. A match by sound alone is half a step worse.
const WHOLE = 0;
const START = 1;
const END = 2;
const INSIDE = 3;
const BY_SOUND = 0.5;

function matchOf(keys: string[], typed: string) {
  let best = Infinity;
  for (const key of keys) {
    if (key === typed) {
      return WHOLE;
    }
    if (key.startsWith(typed)) {
      best = START;
    } else if (key.includes(typed)) {
      best = Math.min(best, key.endsWith(typed) ? END : INSIDE);
    }
  }
  return best;
}

const STATION_WORD = /(駅|えき|エキ|[\s-](station|sta|stn|eki))[\s.]*$/i;

function matchesOf(index: StationIndex, query: string) {
  const text = query.normalize('NFKC');
  const keys = new Set([text, text.replace(STATION_WORD, '')].map(writtenKey));
  keys.delete('');
  const typed = [...keys].map(written => ({
    written,
    spoken: spokenKey(written),
    // Kana are exact already, so the sound of a part of them would only add noise.
    // Latin letters also follow kana while a keyboard is half way through one: たかm.
    worstBySound: /[a-z]/.test(written) ? INSIDE : WHOLE,
  }));
  const matches: { station: NetworkStation; match: number }[] = [];
  for (const entry of index) {
    let match = Infinity;
    for (const { written, spoken, worstBySound } of typed) {
      const bySound = spoken ? matchOf(entry.spoken, spoken) : Infinity;
      match = Math.min(
        match,
        matchOf(entry.written, written),
        bySound <= worstBySound ? bySound + BY_SOUND : Infinity,
      );
    }
    if (match < Infinity) {
      matches.push({ station: entry.station, match });
    }
  }
  return matches.sort(
    (a, b) =>
      a.match - b.match ||
      Number(b.station.isExpressStop) - Number(a.station.isExpressStop) ||
      a.station.kana.length - b.station.kana.length,
  );
}

/** Best match first. A blank query lists all, in the pack's order; punctuation matches nothing. */
export const matchStations = (index: StationIndex, query: string) =>
  (query.trim() === '' ? index : matchesOf(index, query)).map(
    ({ station }) => station,
  );

/** The stations whose whole name, reading or number is `query`; several where they share it. */
export function stationsCalled(index: StationIndex, query: string) {
  const matches = matchesOf(index, query);
  return matches
    .filter(({ match }) => match < START && match === matches[0]?.match)
    .map(({ station }) => station);
}
