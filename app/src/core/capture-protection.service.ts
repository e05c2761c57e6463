import { Platform } from 'react-native';
import {
  CaptureEventType,
  CaptureProtection,
} from 'react-native-capture-protection';
import { reportCrash } from './crash-report.service';

// Android's one flag covers screenshots, recordings and the app switcher. On iOS
// the library's covers for the last two are windows without a scene, which never
// show, so it is asked only for its secure layer.
const SECURE_WINDOW = { screenshot: true };
const ATTEMPTS = [CaptureEventType.CAPTURED, CaptureEventType.RECORDING];

/** Blanks captures of the screen until the returned function is called. Only iOS reports attempts. */
export function blockCaptures(onAttempt: () => void): () => void {
  CaptureProtection.prevent(SECURE_WINDOW).catch(reportCrash);
  // Android reports no screenshot of a secure window, and any added display as a recording.
  const listener =
    Platform.OS === 'ios'
      ? CaptureProtection.addListener(
          event => ATTEMPTS.includes(event) && onAttempt(),
        )
      : undefined;
  return () => {
    listener?.remove();
    CaptureProtection.allow(SECURE_WINDOW).catch(reportCrash);
  };
}
