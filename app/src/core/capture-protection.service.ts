import {
  CaptureEventType,
  CaptureProtection,
} from 'react-native-capture-protection';
import { reportCrash } from './crash-report.service';

/** Blanks screenshots and recordings, and reports attempts, until the returned function is called. */
export function blockCaptures(onAttempt: () => void): () => void {
  CaptureProtection.prevent({
    screenshot: true,
    record: true,
    appSwitcher: true,
  }).catch(reportCrash);
  const listener = CaptureProtection.addListener(event => {
    if (
      event === CaptureEventType.CAPTURED ||
      event === CaptureEventType.RECORDING
    ) {
      onAttempt();
    }
  });
  return () => {
    listener?.remove();
    CaptureProtection.allow().catch(reportCrash);
  };
}
