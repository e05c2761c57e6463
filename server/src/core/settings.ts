/** What `railticket serve` was told; cli/serve.options.ts describes each one. */
export interface Settings {
  port: number;
  host: string;
  database: string;
  network: string;
  web: string;
  gtfs?: string;
  gtfsPositions?: string;
  gtfsTripUpdates?: string;
  providerUrl?: string;
  providerSecret?: string;
  publicUrl?: string;
  /** How many proxies stand in front of the server. */
  trustProxy: number;
  smtpUrl?: string;
  mailFrom?: string;
  sentryDsn?: string;
  metricsPort?: number;
  metricsHost: string;
  logLevel: string;
  testControls: boolean;
}
