import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { useAnnouncement } from '../hooks/announcement.hook';
import { MIN_TARGET, radius, space } from '../theme/theme';
import { themedStyles } from '../theme/theme.hook';
import type { Tone } from './badge.component';
import { Notice } from './notice.component';
import { Tappable } from './tappable.component';

/** For a passing remark. An error that needs an answer belongs in a `Notice`. */
export const showToast = (
  text: string,
  tone: Tone = 'success',
  onPress?: () => void,
) =>
  Toast.show({
    type: 'notice',
    text1: text,
    props: { tone, onPress },
    // Long enough to read it and reach it.
    visibilityTime: onPress ? 8000 : 3000,
  });

interface Props {
  text: string;
  tone: Tone;
  onPress?: () => void;
}

function ToastBody({ text, tone, onPress }: Props) {
  const styles = useStyles();
  // A danger notice announces itself.
  useAnnouncement(tone === 'danger' ? undefined : text);
  const notice = <Notice text={text} tone={tone} />;
  return onPress ? (
    <Tappable
      style={styles.toast}
      onPress={() => {
        Toast.hide();
        onPress();
      }}
    >
      {notice}
    </Tappable>
  ) : (
    <View style={[styles.toast, styles.untouchable]}>{notice}</View>
  );
}

const config: ToastConfig = {
  notice: ({ text1 = '', props, isVisible }) =>
    isVisible && <ToastBody text={text1} {...props} />,
};

export function ToastHost() {
  return (
    <Toast config={config} topOffset={useSafeAreaInsets().top + space.xs} />
  );
}

const useStyles = themedStyles(colours => ({
  toast: {
    alignSelf: 'stretch',
    // It lies over the header, between the buttons in its corners.
    marginHorizontal: space.sm + MIN_TARGET,
    borderRadius: radius.inner,
    boxShadow: `0 4px 16px ${colours.shadow}`,
  },
  untouchable: { pointerEvents: 'none' },
}));
