import { isLoopback } from './http/address.util';
import type { Settings } from './settings';

/** On loopback, and not published through a proxy either. */
export const isLocalOnly = ({ host, publicUrl }: Settings) =>
  isLoopback(host) && (!publicUrl || isLoopback(new URL(publicUrl).hostname));
