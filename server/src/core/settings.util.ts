import { isLoopback } from './http/address.util';
import type { Settings } from './settings';

export const isPostgresUrl = (target: string) =>
  /^postgres(ql)?:\/\//.test(target);

export const isRemoteUrl = (url: string | undefined) =>
  Boolean(url && !isLoopback(new URL(url).hostname));

/** On loopback, and not published through a proxy either. */
export const isLocalOnly = ({ host, publicUrl }: Settings) =>
  isLoopback(host) && !isRemoteUrl(publicUrl);
