/** What `railticket serve` was told; cli/serve.options.ts describes each one. */
export interface Settings {
  port: number;
  host: string;
  database: string;
  network: string;
  /** Neither `--network` nor its variable was given. */
  networkIsDefault?: boolean;
  web: string;
  gtfs?: string;
  gtfsPositions?: string;
  gtfsTripUpdates?: string;
  providerUrl?: string;
  providerSecret?: string;
  testCardEntry: 'token' | 'page';
  keySecret?: string;
  publicUrl?: string;
  /** The proxies' addresses and ranges; true for one proxy on a private network. */
  trustProxy?: boolean | string;
  minAppVersion?: string;
  smtpUrl?: string;
  mailFrom?: string;
  sentryDsn?: string;
  metricsPort?: number;
  metricsHost: string;
  deskPort?: number;
  deskHost: string;
  logLevel: string;
  testControls: boolean;
}
