import type { StationLabel } from '@railticket/contract';

export type StationRoutes = {
  AddStation: undefined;
  Timetable: { station: StationLabel };
};
