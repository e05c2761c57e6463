import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useLayoutEffect, useState } from 'react';
import { StatusBar } from 'react-native';
import {
  SafeAreaProvider,
  initialWindowMetrics,
} from 'react-native-safe-area-context';
import { Provider, useSelector } from 'react-redux';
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
import { RootNavigator } from './navigation/root.navigator';
import { ToastHost } from './shared/components/toast.component';
import { i18n } from './shared/texts/i18n';
import { useScheme } from './shared/theme/theme.hook';
import { openStore } from './store/store';

function start() {
  startCrashReports();
  watchConnectivity();
  return openStore();
}

function RestoredApp() {
  const language = useSelector(selectPreferences).language ?? deviceLanguage();
  const userId = useSelector(selectUser)?.id ?? null;
  useLayoutEffect(() => {
    if (i18n.language !== language) {
      i18n.changeLanguage(language);
    }
    announceLanguage(language);
  }, [language]);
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
    </SafeAreaProvider>
  );
}

export function App() {
  const [{ store, persistor }] = useState(start);
  return (
    <Provider store={store}>
      <QueryClientProvider client={queryClient}>
        <PersistGate persistor={persistor}>
          <RestoredApp />
        </PersistGate>
      </QueryClientProvider>
    </Provider>
  );
}
