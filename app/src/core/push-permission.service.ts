import { queryOptions } from '@tanstack/react-query';
import { queryClient } from '../config/query-client';
import { coreKeys } from './core-keys.constant';
import { reportCrash } from './crash-report.service';
import { preferencesChanged, selectPreferences } from './preferences.slice';
import { pushChannel } from './push-channel.service';
import { dispatch, select } from './store-access.service';

/** Read again whenever the app comes back, perhaps from the phone's settings. */
export const pushPermissionQuery = queryOptions({
  queryKey: coreKeys.pushPermission,
  queryFn: () => pushChannel.isPermitted(),
  networkMode: 'always',
  staleTime: 0,
});

/** Answers whether the system allows them. */
export async function turnOnNotifications() {
  const permitted = await pushChannel.register();
  queryClient.setQueryData(pushPermissionQuery.queryKey, permitted);
  dispatch(preferencesChanged({ notifications: permitted }));
  return permitted;
}

/** For a moment when notifications become useful. A no turns the setting off, so it is asked once. */
export function offerNotifications() {
  if (select(selectPreferences).notifications) {
    turnOnNotifications().catch(reportCrash);
  }
}
