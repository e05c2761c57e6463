import type { Language } from '@railticket/contract';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { Linking } from 'react-native';
import {
  preferencesChanged,
  selectPreferences,
} from '../../../../core/preferences.slice';
import {
  pushPermissionQuery,
  turnOnNotifications,
} from '../../../../core/push-permission.service';
import { autoShowChosen, selectUser } from '../../../../core/session.slice';
import { useAppDispatch, useAppSelector } from '../../../../core/store.hook';

export function useSettingsViewModel() {
  const dispatch = useAppDispatch();
  const user = useAppSelector(selectUser);
  const preferences = useAppSelector(selectPreferences);
  const [sheet, setSheet] = useState<'language' | 'signOut'>();

  const permitted = useQuery(pushPermissionQuery).data;
  const turnOn = useMutation({ mutationFn: turnOnNotifications });

  return {
    user,
    sheet: { open: sheet, show: setSheet, close: () => setSheet(undefined) },
    autoShow: {
      on: Boolean(user?.autoShowPass),
      change: (on: boolean) => dispatch(autoShowChosen(on)),
    },
    notifications: {
      on: preferences.notifications && permitted !== false,
      blocked: turnOn.data === false && !permitted,
      error: turnOn.error,
      change: (on: boolean) =>
        on
          ? turnOn.mutate()
          : dispatch(preferencesChanged({ notifications: false })),
      openSystemSettings() {
        // So that they are on as soon as the system allows them.
        dispatch(preferencesChanged({ notifications: true }));
        Linking.openSettings();
      },
    },
    language: {
      chosen: preferences.language,
      change(language: Language | null) {
        dispatch(preferencesChanged({ language }));
        setSheet(undefined);
      },
    },
  };
}
