export type StationRoutes = {
  Timetable: { stationId: string };
};
