import { useEffect } from 'react';
import { startDelivery } from '../modules/ticket/services/ticket-delivery.service';

/** Draws nothing. A phone that was signed out from elsewhere still has its stamps to hand in. */
export default function LastDelivery() {
  useEffect(startDelivery, []);
  return null;
}
