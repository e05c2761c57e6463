import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Animated,
  Keyboard,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import {
  Gesture,
  GestureDetector,
  GestureHandlerRootView,
} from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, space } from '../theme/theme';
import { themedStyles } from '../theme/theme.hook';
import { IconButton } from './button.component';
import { Row } from './stack.component';
import { TapShield } from './tap-shield.component';
import { Text } from './text.component';

const CLOSING_PULL = 80;

export interface SheetPanelProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

function usePullDown(onClose: () => void) {
  const [pull] = useState(() => new Animated.Value(0));
  const pan = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(space.sm)
    .onUpdate(({ translationY }) => pull.setValue(Math.max(0, translationY)))
    .onEnd(({ translationY }) => translationY > CLOSING_PULL && onClose())
    .onFinalize(() => pull.setValue(0));
  return { pull, pan };
}

/**
 * Plain layout puts the sheet on screen. A sheet that an animation must bring in
 * can stay outside it on Android (gorhom/react-native-bottom-sheet, issue 2721).
 * The Modal holds the focus and answers Android's back button.
 */
export default function SheetPanel({
  title,
  onClose,
  children,
}: SheetPanelProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { pull, pan } = usePullDown(onClose);
  // An open keyboard would cover the sheet's buttons.
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView
        style={[styles.scrim, { paddingTop: insets.top + space.xl }]}
      >
        <Pressable
          style={StyleSheet.absoluteFill}
          onPress={onClose}
          aria-hidden
          tabIndex={-1}
        />
        <Animated.View
          style={[styles.panel, { transform: [{ translateY: pull }] }]}
        >
          <GestureDetector gesture={pan}>
            <View collapsable={false} style={styles.head}>
              <View style={styles.grip} />
              <Row spread>
                <Text size="heading" role="heading" maxScale={1.5}>
                  {title}
                </Text>
                <IconButton
                  icon="close"
                  ink="muted"
                  label={t('common.close')}
                  onPress={onClose}
                />
              </Row>
            </View>
          </GestureDetector>
          <ScrollView
            // Lets a keyboard scroll a sheet that holds no control.
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              styles.content,
              { paddingBottom: space.gutter + insets.bottom },
            ]}
          >
            {children}
          </ScrollView>
        </Animated.View>
        <TapShield />
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = themedStyles(colours => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: colours.scrim,
  },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 480,
    backgroundColor: colours.ground,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    overflow: 'hidden',
  },
  head: {
    paddingVertical: space.sm,
    paddingHorizontal: space.gutter,
    gap: space.xs,
  },
  content: {
    paddingTop: space.xs,
    paddingHorizontal: space.gutter,
    gap: space.md,
  },
  grip: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    borderRadius: radius.pill,
    backgroundColor: colours.outline,
  },
}));
