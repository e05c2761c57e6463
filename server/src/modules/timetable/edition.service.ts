import { addDays, localDate } from '@railticket/rules';
import type { Context } from '../../core/context';
import type { LoadedNetwork } from '../network/pack/load-network.service';
import { editionsOf, type Editions, stillInUse } from './editions.util';
import {
  findCopy,
  keepOnlyCopies,
  listCopies,
  saveCopy,
} from './feed-copy.repository';
import { copyFeed, type FeedCopy, filesOfCopy } from './gtfs/feed-copy.util';
import type { FeedFiles } from './gtfs/feed-files.util';
import { readSchedule } from './gtfs/schedule.reader';
import { indexTimetable, type Timetable } from './timetable.index';

/** GTFS asks that a published feed holds for at least this long. */
const NOTICE_DAYS = 7;

type Edition = Timetable & { digest: string };

/**
 * Reads the published feed, and keeps those that it replaced for the days before it
 * starts. They are kept in the database too, for a restart and for a new node.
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
    log.info(
      { trips: schedule.trips.size, ...timetable.span, stationsWithoutTrains },
      'timetable read',
    );
    return timetable;
  }

  const heldAs = (digest: string) => held.find(one => one.digest === digest);
  const parse = async (copy: FeedCopy, signal: AbortSignal) => ({
    ...(await index(filesOfCopy(copy), signal)),
    digest: copy.digest,
  });

  async function shareWithDatabase(
    latest: Edition,
    copy: FeedCopy,
    signal: AbortSignal,
  ) {
    const stored = await listCopies(db);
    const earlier: Edition[] = [];
    for (const { digest } of stillInUse(
      latest,
      [...stored, ...held],
      today(),
    )) {
      earlier.push(
        heldAs(digest) ?? (await parse(await findCopy(db, digest), signal)),
      );
    }
    held = [latest, ...earlier];
    await keepOnlyCopies(
      db,
      held.map(one => one.firstDate),
    );
    const inItsPlace = stored.find(one => one.firstDate === latest.firstDate);
    if (inItsPlace?.digest !== copy.digest) {
      await saveCopy(db, latest.firstDate, copy);
    }
  }

  function warnOfEnd({ latest: { span }, on }: Editions) {
    if (!on(today())) {
      log.warn({ ...span }, 'no current timetable');
    } else if (!on(addDays(today(), NOTICE_DAYS))) {
      log.warn({ ...span }, 'the timetable ends within a week');
    }
  }

  return {
    readSample: async (files: FeedFiles, signal: AbortSignal) =>
      editionsOf(await index(files, signal)),

    async read(files: FeedFiles, signal: AbortSignal) {
      const copy = await copyFeed(files, signal);
      const latest = heldAs(copy.digest) ?? (await parse(copy, signal));
      await shareWithDatabase(latest, copy, signal).catch((err: unknown) =>
        log.warn({ err }, 'stored timetables not updated'),
      );
      const earlier = stillInUse(latest, held, today());
      held = [latest, ...earlier];
      const editions = editionsOf(latest, ...earlier);
      warnOfEnd(editions);
      return editions;
    },
  };
}
