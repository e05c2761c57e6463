import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar } from 'react-native';
import {
  SafeAreaProvider,
  initialWindowMetrics,
} from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';
import { queryClient } from './config/query-client';
import { watchConnectivity } from './core/connectivity.service';
import {
  setCrashReportUser,
  startCrashReports,
} from './core/crash-report.service';
import {
  announceLanguage,
  deviceLanguage,
} from './core/device-language.service';
import { selectPreferences } from './core/preferences.slice';
import { selectUser } from './core/session.slice';
import { onChange } from './core/store-access.service';
import { useAppSelector } from './core/store.hook';
import { verifyOpeningPass } from './modules/ticket/repositories/face.repository';
import { RootNavigator } from './navigation/root.navigator';
import { TapShield } from './shared/components/tap-shield.component';
import { ToastHost } from './shared/components/toast.component';
import { useWording } from './shared/hooks/wording.hook';
import { i18n } from './shared/texts/i18n';
import { useScheme } from './shared/theme/theme.hook';
import { openStore } from './store/store';

/** Outside React, so that the first render already has the stored language. */
function followLanguage() {
  i18n.changeLanguage(deviceLanguage());
  onChange(
    state => selectPreferences(state).language,
    language => i18n.changeLanguage(language ?? deviceLanguage()),
  );
}

function start() {
  startCrashReports();
  watchConnectivity();
  const opened = openStore();
  followLanguage();
  return opened;
}

function RestoredApp() {
  const { language } = useWording();
  const userId = useAppSelector(selectUser)?.id ?? null;
  useEffect(() => announceLanguage(language), [language]);
  useEffect(() => {
    setCrashReportUser(userId);
  }, [userId]);

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <StatusBar
        barStyle={useScheme() === 'dark' ? 'light-content' : 'dark-content'}
      />
      <RootNavigator />
      <ToastHost />
      <TapShield />
    </SafeAreaProvider>
  );
}

export function App() {
  const [{ store, persistor }] = useState(start);
  return (
    <Provider store={store}>
      <QueryClientProvider client={queryClient}>
        <PersistGate persistor={persistor} onBeforeLift={verifyOpeningPass}>
          {/* Metro loads a module when it is first used, so `i18n` must be named here. */}
          <I18nextProvider i18n={i18n}>
            <RestoredApp />
          </I18nextProvider>
        </PersistGate>
      </QueryClientProvider>
    </Provider>
  );
}
