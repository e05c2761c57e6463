export interface TimetableTables {
  myStations: { userId: string; stationId: string; position: number };
  /** The GTFS feeds still in use, numbered as they were published. `tables` is a packed copy. */
  timetableFeeds: { digest: string; edition: number; tables: string };
}
