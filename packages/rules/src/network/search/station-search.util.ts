import type { NetworkStation } from '../network.type';
import { bareKey, romanised, spokenKey, writtenKey } from './search-key.util';

interface Entry {
  station: NetworkStation;
  /** The name, then the reading, the English name and the rest. */
  written: string[];
  bare: string;
  spoken: string[];
}

type StationIndex = readonly Entry[];

export const indexStations = (stations: NetworkStation[]): StationIndex =>
  stations.map(station => {
    const reading = writtenKey(station.kana);
    const latin = [station.nameEn, ...station.numbers].map(writtenKey);
    latin.push(romanised(reading));
    const name = writtenKey(station.name);
    return {
      station,
      written: [name, reading, ...latin],
      bare: bareKey(name),
      spoken: latin.map(spokenKey),
    };
  });

// How well a key matches; lower is better. A match by sound or by bare key alone is half a step worse.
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

const COMPANY_WORD = /^\s*(j\.?r\.?|[じジ][ぇェ][いイー][あア]ー[るル])/i;

function matchesOf(index: StationIndex, query: string) {
  const text = query.normalize('NFKC');
  const short = text.replace(STATION_WORD, '');
  const keys = new Set(
    [text, short, short.replace(COMPANY_WORD, '')].map(writtenKey),
  );
  keys.delete('');
  const typed = [...keys].map(written => ({
    written,
    bare: bareKey(written),
    spoken: spokenKey(written),
    // Kana are exact already, so the sound of a part of them would only add noise.
    // Latin letters also follow kana while a keyboard is half way through one: たかm.
    worstBySound: /[a-z]/.test(written) ? INSIDE : WHOLE,
  }));
  const matches: { station: NetworkStation; match: number }[] = [];
  for (const entry of index) {
    let match = Infinity;
    for (const { written, bare, spoken, worstBySound } of typed) {
      const bySound = spoken ? matchOf(entry.spoken, spoken) : Infinity;
      match = Math.min(
        match,
        matchOf(entry.written, written),
        matchOf([entry.bare], bare) + BY_SOUND,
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

/** A reading or an English name that is shorter turns up inside other words by chance. */
const LEAST_LENGTHS = [2, 3, 5];

/** The stations named within a longer text, such as 予讃線の松山. The last named comes first. */
const namedWithin = (index: StationIndex, typed: string) =>
  index
    .flatMap(({ station, written }) => {
      const key = written.find(
        (one, place) =>
          one.length >= (LEAST_LENGTHS[place] ?? Infinity) &&
          typed.includes(one),
      );
      return key
        ? { station, end: typed.lastIndexOf(key) + key.length, key }
        : [];
    })
    .sort((a, b) => b.end - a.end || b.key.length - a.key.length);

/** For a name that a keyboard has half converted, such as 伊予さいじょう. */
function halfConverted(index: StationIndex, typed: string) {
  const runs = typed.match(/\p{Script=Han}+|\P{Script=Han}+/gu) ?? [];
  return index.filter(
    ({ written: [name, reading] }) =>
      runs.length > 1 &&
      runs.every(run => name?.includes(run) || reading?.includes(run)),
  );
}

/** Best match first. A blank query lists all, in the pack's order; punctuation matches nothing. */
export function matchStations(index: StationIndex, query: string) {
  const typed = writtenKey(query);
  let found: readonly { station: NetworkStation }[] =
    query.trim() === '' ? index : matchesOf(index, query);
  for (const looser of [halfConverted, namedWithin]) {
    found = found.length > 0 ? found : looser(index, typed);
  }
  return found.map(({ station }) => station);
}

/** The stations whose whole name, reading or number is `query`; several where they share it. */
export function stationsCalled(index: StationIndex, query: string) {
  const matches = matchesOf(index, query);
  return matches
    .filter(({ match }) => match < START && match === matches[0]?.match)
    .map(({ station }) => station);
}
