import { getNetwork } from '@railticket/contract';
import { useQuery } from '@tanstack/react-query';
import { send } from '../../core/api.service';
import { zoneLoaded } from '../../core/clock.slice';
import { dispatch } from '../../core/store-access.service';

const HOUR_MS = 3_600_000;

async function loadNetwork() {
  const network = await send(getNetwork);
  dispatch(zoneLoaded(network.zone));
  return network;
}

/** The railway's lines, areas and limits. */
export const useNetwork = () =>
  useQuery({ queryKey: ['network'], queryFn: loadNetwork, staleTime: HOUR_MS });
