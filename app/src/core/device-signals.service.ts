import NetInfo from '@react-native-community/netinfo';
import { focusManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

/** Says at once, and at each change, whether the phone believes that it has a network. */
export function watchDeviceNetwork(report: (connected: boolean) => void) {
  // NetInfo would otherwise poll a third party's address to judge the internet.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return NetInfo.addEventListener(({ isConnected }) =>
    report(isConnected !== false),
  );
}

/** Tells React Query, the app's one source for it, when the app is in front. */
export function watchFocus() {
  focusManager.setEventListener(setFocused => {
    const listener = AppState.addEventListener('change', state =>
      setFocused(state === 'active'),
    );
    return () => listener.remove();
  });
}
