import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Registry } from 'prom-client';
import type { Clock } from './clock';
import type { Db } from './database/tables';
import type { DueWork } from './due-work';
import type { Mount } from './http/mount';
import type { Log } from './log';
import type { Settings } from './settings';

/** What every module is given. */
export interface Context {
  settings: Settings;
  /** The server sells with a test provider. */
  demo: boolean;
  db: Db;
  clock: Clock;
  log: Log;
  /** Writes a line for the person at the terminal; never to the log. */
  print(line: string): void;
  metrics: Registry;
  dueWork: Pick<DueWork, 'register' | 'run'>;
  mount: Mount;
  /** Counts a request against its source's rate limit. */
  admitGuest(request: FastifyRequest): Promise<void>;
  http: FastifyInstance;
  /** Where this node reaches itself, once it listens. */
  ownUrl(): string;
  /** The origin by which a rider reaches the service. */
  publicUrl(request: FastifyRequest): string;
  /** Runs once calls have had their time to finish. Sweeps end, and the database closes, after it. */
  onClose(cleanUp: () => unknown): void;
}
