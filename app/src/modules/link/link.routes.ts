import type { RouteTable } from '../../shared/routes/routes.type';

export const linkRoutes: RouteTable = {
  Links: {
    load: () => import('./screens/links/links.screen'),
    title: 'link.title',
  },
};
