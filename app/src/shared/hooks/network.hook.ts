import { NETWORK_VERSION_HEADER, getNetwork } from '@railticket/contract';
import { useQuery } from '@tanstack/react-query';
import { sendForHeaders } from '../../core/api.service';
import { zoneLoaded } from '../../core/clock.slice';
import { coreKeys } from '../../core/core-keys.constant';
import {
  networkLoaded,
  selectNetwork,
  selectNetworkIsCurrent,
} from '../../core/network.slice';
import { dispatch } from '../../core/store-access.service';
import { useAppSelector } from '../../core/store.hook';

const RETRY_MS = 10_000;

async function loadNetwork() {
  const { reply: info, headers } = await sendForHeaders(getNetwork);
  const version = headers[NETWORK_VERSION_HEADER] ?? null;
  dispatch(zoneLoaded(info.zone));
  dispatch(networkLoaded({ info, version }));
  return null;
}

/** The railway's lines, areas and limits, from the device while they are current. */
export function useNetwork() {
  const data = useAppSelector(selectNetwork);
  const { error, isPaused, isFetching, refetch } = useQuery({
    queryKey: coreKeys.network,
    queryFn: loadNetwork,
    enabled: !useAppSelector(selectNetworkIsCurrent),
    staleTime: 0,
    refetchInterval: RETRY_MS,
  });
  return { data, error, isPaused, isFetching, refetch };
}
