import { addDays, localDate } from '@railticket/rules';
import type { Context } from '../../core/context';
import type { LoadedNetwork } from '../network/pack/load-network.service';
import { addTo } from './collection.util';
import { editionsOf, type Editions, stillInUse } from './editions.util';
import {
  deleteCopy,
  findCopy,
  listCopies,
  saveCopy,
} from './feed-copy.repository';
import { copyFeed, type FeedCopy, filesOfCopy } from './gtfs/feed-copy.util';
import type { FeedFiles } from './gtfs/feed-files.util';
import { readSchedule } from './gtfs/schedule.reader';
import { forEachPaced } from './pace.util';
import { indexTimetable, type Timetable } from './timetable.index';

/** GTFS asks that a published feed holds for at least this long. */
const NOTICE_DAYS = 7;
const NO_TIMETABLE = 'no current timetable';

type Edition = Timetable & { digest: string };

/**
 * Reads the published feed, and keeps those that it replaced for the days before it
 * starts. All are kept in the database too, for a restart and for a new node.
 */
export function createEditionReader(
  { clock, db, log }: Pick<Context, 'clock' | 'db' | 'log'>,
  network: LoadedNetwork,
) {
  let held: Edition[] = [];
  const today = () => localDate(clock.now(), network.zone);

  async function index(files: FeedFiles, signal: AbortSignal) {
    const schedule = await readSchedule(files, signal);
    const timetable = await indexTimetable(schedule, network);
    const stationsWithoutTrains = network.stations
      .filter(station => !timetable.stations.has(station))
      .map(station => station.id);
    const tripsWithoutDates = [...schedule.trips.values()].filter(
      trip => !schedule.spans.has(trip.serviceId),
    ).length;
    log.info(
      {
        trips: schedule.trips.size,
        tripsWithoutDates,
        ...timetable.span,
        stationsWithoutTrains,
      },
      'timetable read',
    );
    return timetable;
  }

  const heldAs = (digest: string, among = held) =>
    among.find(one => one.digest === digest);
  const parse = async (copy: FeedCopy, signal: AbortSignal) => ({
    ...(await index(filesOfCopy(copy), signal)),
    digest: copy.digest,
  });
  function hold(...latestFirst: Edition[]) {
    held = stillInUse([...new Set([...latestFirst, ...held])], today());
  }

  async function readStored(signal: AbortSignal, known = held) {
    const stored: Edition[] = [];
    for (const { digest } of await listCopies(db)) {
      const edition =
        heldAs(digest, known) ??
        (await parse(await findCopy(db, digest), signal).catch(
          (err: unknown) => {
            signal.throwIfAborted();
            // A later release or pack can refuse what an earlier one read.
            log.warn({ err }, 'stored timetable not read');
          },
        ));
      stored.push(...(edition ? [edition] : []));
    }
    return stored;
  }

  async function shareWithDatabase(
    latest: Edition,
    copy: FeedCopy,
    signal: AbortSignal,
  ) {
    const rows = await listCopies(db);
    hold(latest, ...(await readStored(signal, [latest, ...held])));
    if (rows[0]?.digest !== copy.digest) {
      await saveCopy(db, (rows[0]?.edition ?? 0) + 1, copy);
    }
    for (const { digest } of rows.filter(row => !heldAs(row.digest))) {
      await deleteCopy(db, digest);
    }
  }

  async function warnOfEnd({ latest, covers }: Editions) {
    const findings = new Map<string, string[]>();
    await forEachPaced(latest.stations.keys(), station => {
      if (!covers(station, today())) {
        addTo(findings, NO_TIMETABLE, station.id);
      } else if (!covers(station, addDays(today(), NOTICE_DAYS))) {
        addTo(findings, 'the timetable ends within a week', station.id);
      }
    });
    if (latest.stations.size === 0) {
      findings.set(NO_TIMETABLE, []);
    }
    for (const [message, stations] of findings) {
      log.warn({ ...latest.span, stations }, message);
    }
  }

  return {
    readSample: async (files: FeedFiles, signal: AbortSignal) =>
      editionsOf(await index(files, signal)),

    /** What any node read last, for a start at which the feed cannot be read. */
    async recall(signal: AbortSignal) {
      hold(...(await readStored(signal)));
      const [latest, ...earlier] = held;
      return latest && editionsOf(latest, ...earlier);
    },

    async read(files: FeedFiles, signal: AbortSignal) {
      const copy = await copyFeed(files, signal);
      const latest = heldAs(copy.digest) ?? (await parse(copy, signal));
      await shareWithDatabase(latest, copy, signal).catch((err: unknown) => {
        hold(latest);
        log.warn({ err }, 'stored timetables not updated');
      });
      const editions = editionsOf(latest, ...held.slice(1));
      await warnOfEnd(editions);
      return editions;
    },
  };
}
