import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { API_URL } from '../config/environment';

/** Tells React Query, the app's one source for both, when it is online and in front. */
export function watchConnectivity() {
  NetInfo.configure({
    reachabilityUrl: `${API_URL}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async response => response.status === 200,
    useNativeReachability: false,
  });
  onlineManager.setEventListener(setOnline =>
    NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
      setOnline(isConnected !== false && isInternetReachable !== false),
    ),
  );
  focusManager.setEventListener(setFocused => {
    const listener = AppState.addEventListener('change', state =>
      setFocused(state === 'active'),
    );
    return () => listener.remove();
  });
}
