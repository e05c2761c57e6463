import { useEffect } from 'react';
import { followPurchases } from '../modules/payment/services/purchase-machine.service';

/** Keeps the purchase machine running for as long as a rider is signed in. */
export default function PurchaseFollower() {
  useEffect(followPurchases, []);
  return null;
}
