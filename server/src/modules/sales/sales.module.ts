import type { Context } from '../../core/context';
import { mountSalesRoutes } from './sales.routes';
import { createSalesService, type SalesNeeds } from './sales.service';

export function createSalesModule(context: Context, needs: SalesNeeds) {
  const sales = createSalesService(context, needs);
  mountSalesRoutes(context.mount, sales);
  return sales;
}
