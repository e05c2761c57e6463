import type { Language } from '@railticket/contract';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { Linking } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import {
  preferencesChanged,
  selectPreferences,
} from '../../../../core/preferences.slice';
import {
  pushPermissionQuery,
  turnOnNotifications,
} from '../../../../core/push-permission.service';
import { selectUser } from '../../../../core/session.slice';
import { changeAccount } from '../../../auth/repositories/account.repository';

export function useSettingsViewModel() {
  const dispatch = useDispatch();
  const user = useSelector(selectUser);
  const preferences = useSelector(selectPreferences);
  const [sheet, setSheet] = useState<'language' | 'signOut'>();

  const autoShow = useMutation({
    mutationFn: (autoShowPass: boolean) => changeAccount({ autoShowPass }),
    // Quick taps reach the server in the order in which they were made.
    scope: { id: 'autoShowPass' },
  });
  const permitted = useQuery(pushPermissionQuery).data;
  const turnOn = useMutation({ mutationFn: turnOnNotifications });

  return {
    user,
    sheet: { open: sheet, show: setSheet, close: () => setSheet(undefined) },
    autoShow: {
      on: autoShow.isPending ? autoShow.variables : !!user?.autoShowPass,
      error: autoShow.error,
      change: (on: boolean) => autoShow.mutate(on),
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
