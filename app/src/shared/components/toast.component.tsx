import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { useAnnouncement } from '../hooks/announcement.hook';
import { radius, space } from '../theme/theme';
import { themedStyles } from '../theme/theme.hook';
import type { Tone } from './badge.component';
import { Notice } from './notice.component';

/** For a passing remark. An error that needs an answer belongs in a `Notice`. */
export const showToast = (text: string, tone: Tone = 'success') =>
  Toast.show({ type: 'notice', text1: text, props: { tone } });

function ToastBody({ text, tone }: { text: string; tone: Tone }) {
  // A danger notice announces itself.
  useAnnouncement(tone === 'danger' ? undefined : text);
  return (
    <View style={useStyles().toast}>
      <Notice text={text} tone={tone} />
    </View>
  );
}

const config: ToastConfig = {
  notice: ({ text1 = '', props, isVisible }) =>
    isVisible && <ToastBody text={text1} tone={props.tone} />,
};

export function ToastHost() {
  return (
    <Toast
      config={config}
      topOffset={useSafeAreaInsets().top + space.md}
      visibilityTime={3000}
    />
  );
}

const useStyles = themedStyles(colours => ({
  toast: {
    width: '90%',
    // It covers the header, whose Back must still answer.
    pointerEvents: 'none',
    borderRadius: radius.inner,
    boxShadow: `0 4px 16px ${colours.shadow}`,
  },
}));
