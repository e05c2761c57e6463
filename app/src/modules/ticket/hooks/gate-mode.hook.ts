import { useFocusEffect } from '@react-navigation/native';
import { blockCaptures } from '../../../core/capture-protection.service';
import { keepAwake } from '../../../core/keep-awake.service';
import { showToast } from '../../../shared/components/toast.component';
import { i18n } from '../../../shared/texts/i18n';

// One ticket screen can open before the last has closed, and the device keeps no count.
let screens = 0;
let releases: (() => void)[] = [];

const warn = () => showToast(i18n.t('ticket.display.captured'), 'warning');

function enter() {
  if (screens++ === 0) {
    releases = [keepAwake(), blockCaptures(warn)];
  }
  return () => {
    if (--screens === 0) {
      releases.forEach(release => release());
    }
  };
}

/** While this screen is on top, the phone stays awake and captures are blocked. */
export const useGateMode = () => useFocusEffect(enter);
