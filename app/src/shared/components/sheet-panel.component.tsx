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
  type GestureResponderEvent,
} from 'react-native';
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
  const [startY, setStartY] = useState(0);
  const pulled = ({ nativeEvent }: GestureResponderEvent) =>
    Math.max(0, nativeEvent.pageY - startY);
  const handle = {
    onStartShouldSetResponder: () => true,
    onResponderGrant: ({ nativeEvent }: GestureResponderEvent) =>
      setStartY(nativeEvent.pageY),
    onResponderMove: (move: GestureResponderEvent) =>
      pull.setValue(pulled(move)),
    onResponderTerminate: () => pull.setValue(0),
    onResponderRelease(release: GestureResponderEvent) {
      pull.setValue(0);
      if (pulled(release) > CLOSING_PULL) {
        onClose();
      }
    },
  };
  return { pull, handle };
}

/**
 * Plain layout puts the sheet on screen. A sheet that an animation must bring in
 * can stay outside it on Android (gorhom/react-native-bottom-sheet, issue 2721).
 * The Modal holds the focus and answers Android's back button.
 */
export function SheetPanel({ title, onClose, children }: SheetPanelProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { pull, handle } = usePullDown(onClose);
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
      <View style={[styles.scrim, { paddingTop: insets.top + space.xl }]}>
        <Pressable
          style={StyleSheet.absoluteFill}
          onPress={onClose}
          aria-hidden
          tabIndex={-1}
        />
        <Animated.View
          style={[styles.panel, { transform: [{ translateY: pull }] }]}
        >
          <View style={styles.head} {...handle}>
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
      </View>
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
    userSelect: 'none',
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
