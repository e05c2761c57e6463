export type StationRoutes = {
  AddStation: undefined;
  Timetable: { stationId: string };
};
