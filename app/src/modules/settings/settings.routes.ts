import type { RouteTable } from '../../shared/routes/routes.type';

export const settingsRoutes: RouteTable = {
  DeleteAccount: {
    load: () => import('./screens/delete-account/delete-account.screen'),
    title: 'settings.deletion.action',
  },
};
