import type { RouteTable } from '../../shared/routes/routes.type';

export const passRoutes: RouteTable = {
  PassChoice: {
    load: () => import('./screens/pass-choice/pass-choice.screen'),
    title: 'pass.title',
  },
  Renewal: {
    load: () => import('./screens/renewal/renewal.screen'),
    title: 'pass.renewal.title',
    task: true,
  },
};
