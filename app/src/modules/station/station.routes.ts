import type { RouteTable } from '../../shared/routes/routes.type';

export const stationRoutes: RouteTable = {
  AddStation: {
    load: () => import('./screens/add-station/add-station.screen'),
    title: 'station.add',
    task: true,
  },
  Timetable: {
    load: () => import('./screens/timetable/timetable.screen'),
    title: 'station.timetable',
  },
};
