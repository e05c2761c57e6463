import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { Fragment, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { selectUser } from '../core/session.slice';
import { useAppSelector } from '../core/store.hook';
import { selectReleaseOwedFor } from '../modules/ticket/store/ticket-outbox.slice';
import type { Routes } from '../shared/routes/routes.type';
import { useColours, useScheme } from '../shared/theme/theme.hook';
import { loadLater } from '../shared/utils/load-later.util';
import { drawHeader } from './header.component';
import { openingState } from './opening-state.util';
import { frameScreen } from './screen-frame.component';
import { screenGroups } from './screen-groups.constant';

/** A rider at the gate gets the pass on screen before anything else loads. */
const PASS_FIRST_MS = 1000;

const Stack = createNativeStackNavigator<Routes>();
const PurchaseFollower = loadLater(
  () => import('./purchase-follower.component'),
);
const LastDelivery = loadLater(() => import('./last-delivery.component'));
const BackgroundWork = loadLater(() => import('./background-work.component'));

function useNavigationTheme() {
  const base = useScheme() === 'dark' ? DarkTheme : DefaultTheme;
  const { ground } = useColours();
  return useMemo(
    () => ({ ...base, colors: { ...base.colors, background: ground } }),
    [base, ground],
  );
}

export function RootNavigator() {
  const { t } = useTranslation();
  const theme = useNavigationTheme();
  const user = useAppSelector(selectUser);
  const stage = user ? (user.birthDate ? 'rider' : 'newRider') : 'signedOut';
  const owesHandIn = useAppSelector(selectReleaseOwedFor) !== null;
  const [initialState] = useState(() =>
    stage === 'rider' ? openingState() : undefined,
  );
  const opensOnPass = initialState?.routes.at(-1)?.name === 'TicketDisplay';
  const [ready, setReady] = useState(false);

  return (
    <NavigationContainer
      theme={theme}
      initialState={initialState}
      onReady={() =>
        setTimeout(() => setReady(true), opensOnPass ? PASS_FIRST_MS : 0)
      }
      documentTitle={{ formatter: () => t('common.appName') }}
    >
      <Stack.Navigator
        screenLayout={frameScreen}
        screenOptions={{ header: drawHeader }}
      >
        {screenGroups[stage].map(({ name, component, title, task }) => (
          <Stack.Screen
            key={name}
            name={name}
            // Signing in as someone else closes the screens of the account before.
            navigationKey={user?.id}
            component={component}
            options={{
              headerShown: title !== undefined,
              title: title && t(title),
              animation: task ? 'slide_from_bottom' : 'default',
            }}
          />
        ))}
      </Stack.Navigator>
      {ready && stage === 'rider' && (
        <Fragment key={user?.id}>
          <BackgroundWork />
          <PurchaseFollower />
        </Fragment>
      )}
      {owesHandIn && <LastDelivery />}
    </NavigationContainer>
  );
}
