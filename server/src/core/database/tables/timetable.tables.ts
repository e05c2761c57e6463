export interface TimetableTables {
  myStations: { userId: string; stationId: string; position: number };
  /** The GTFS feeds still in use, each by its first day. `tables` is a packed copy. */
  timetableFeeds: { firstDate: string; digest: string; tables: string };
}
