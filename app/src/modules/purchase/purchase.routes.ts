import type { RouteTable } from '../../shared/routes/routes.type';

export const purchaseRoutes: RouteTable = {
  BuySection: {
    load: () => import('./screens/section/section.screen'),
    title: 'purchase.section.title',
  },
  StationPicker: {
    load: () => import('./screens/station-picker/station-picker.screen'),
    title: 'purchase.section.choose',
    task: true,
  },
  BuyProduct: {
    load: () => import('./screens/product/product.screen'),
    title: 'purchase.product.title',
  },
  Recipient: {
    load: () => import('./screens/recipient/recipient.screen'),
    title: 'purchase.recipient.title',
  },
};
