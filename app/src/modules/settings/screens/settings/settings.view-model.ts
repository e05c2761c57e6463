import type { Language } from '@railticket/contract';
import { useNavigation } from '@react-navigation/native';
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
import { useNetwork } from '../../../../shared/hooks/network.hook';
import { useLapsedSession } from '../../../../shared/hooks/sign-in-again.hook';
import { useSignOut } from '../../hooks/sign-out.hook';

type Page =
  | 'EditProfile'
  | 'Cards'
  | 'Links'
  | 'Phones'
  | 'ChangeEmail'
  | 'DeleteAccount';

export function useSettingsViewModel() {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const user = useAppSelector(selectUser);
  const preferences = useAppSelector(selectPreferences);
  const [choosingLanguage, setChoosingLanguage] = useState(false);

  const permitted = useQuery(pushPermissionQuery).data;
  const turnOn = useMutation({ mutationFn: turnOnNotifications });

  return {
    user,
    lapsed: useLapsedSession(),
    support: useNetwork().data?.support,
    open: (page: Page) => navigation.navigate(page),
    signOut: useSignOut(),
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
      choosing: choosingLanguage,
      ask: () => setChoosingLanguage(true),
      close: () => setChoosingLanguage(false),
      change(language: Language | null) {
        dispatch(preferencesChanged({ language }));
        setChoosingLanguage(false);
      },
    },
  };
}
