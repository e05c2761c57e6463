export interface TimetableTables {
  myStations: { userId: string; stationId: string; position: number };
}
