import type { RouteTable } from '../../shared/routes/routes.type';

export const passRoutes: RouteTable = {};
