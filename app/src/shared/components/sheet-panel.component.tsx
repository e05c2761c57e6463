import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Keyboard,
  Modal,
  Pressable,
  StyleSheet,
  View,
  useWindowDimensions,
} from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, space } from '../theme/theme';
import { themedStyles } from '../theme/theme.hook';
import { IconButton } from './button.component';
import { Row } from './stack.component';
import { Text } from './text.component';

export interface SheetPanelProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

// Inside a Modal, which holds the focus and answers Android's back button.
export default function SheetPanel({
  title,
  onClose,
  children,
}: SheetPanelProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  // An open keyboard would cover the sheet's buttons.
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={styles.scrim}>
        <View style={styles.column}>
          <Pressable
            style={StyleSheet.absoluteFill}
            onPress={onClose}
            aria-hidden
            tabIndex={-1}
          />
          <BottomSheet
            enablePanDownToClose
            onClose={onClose}
            maxDynamicContentSize={height - insets.top - space.xl}
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            backgroundComponent={null}
            handleComponent={null}
            style={styles.panel}
          >
            <BottomSheetScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[
                styles.content,
                { paddingBottom: space.gutter + insets.bottom },
              ]}
            >
              <View style={styles.grip} />
              <Row spread>
                <Text size="heading" role="heading">
                  {title}
                </Text>
                <IconButton
                  icon="close"
                  ink="muted"
                  label={t('common.close')}
                  onPress={onClose}
                />
              </Row>
              {children}
            </BottomSheetScrollView>
          </BottomSheet>
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = themedStyles(colours => ({
  scrim: { flex: 1, alignItems: 'center', backgroundColor: colours.scrim },
  column: { flex: 1, width: '100%', maxWidth: 480 },
  panel: {
    backgroundColor: colours.ground,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    overflow: 'hidden',
  },
  content: {
    paddingTop: space.sm,
    paddingHorizontal: space.gutter,
    gap: space.md,
  },
  grip: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginBottom: -space.sm,
    borderRadius: radius.pill,
    backgroundColor: colours.outline,
  },
}));
