import { useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '../theme/theme';
import { themedStyles } from '../theme/theme.hook';
import { PageScroller } from './page-scroller.component';
import { Column, Row } from './stack.component';
import { Text } from './text.component';

interface Props {
  /** The large title of a screen that has no header bar. */
  title?: string;
  besideTitle?: ReactNode;
  /** Stays at the bottom, above the keyboard: usually an `ActionBar`. */
  footer?: ReactNode;
  onRefresh?: () => Promise<unknown>;
  /** For a screen that brings its own list. */
  unscrolled?: boolean;
  children: ReactNode;
}

export function Screen({
  title,
  besideTitle,
  footer,
  onRefresh,
  unscrolled,
  children,
}: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [top, setTop] = useState(0);

  const heading = title && (
    <Row wrap spread style={unscrolled && styles.fixedHeading}>
      <Text size="title" role="heading">
        {title}
      </Text>
      {besideTitle}
    </Row>
  );

  return (
    <View
      style={[styles.screen, title !== undefined && { paddingTop: insets.top }]}
      // The keyboard's position is measured from the window, above the header bar.
      onLayout={({ currentTarget }) =>
        currentTarget?.measureInWindow?.((_x, y) => setTop(y))
      }
    >
      <KeyboardAvoidingView
        style={styles.screen}
        behavior="padding"
        keyboardVerticalOffset={top}
      >
        {unscrolled ? (
          <Column grow>
            {heading}
            {children}
          </Column>
        ) : (
          <PageScroller
            onRefresh={onRefresh}
            bottomInset={footer ? 0 : insets.bottom}
          >
            {heading}
            {children}
          </PageScroller>
        )}
        {footer}
      </KeyboardAvoidingView>
    </View>
  );
}

interface GroupProps {
  title: string;
  beside?: ReactNode;
  children: ReactNode;
}

/** A titled part of a screen. */
export function Group({ title, beside, children }: GroupProps) {
  return (
    <Column gap="sm">
      <Row wrap spread>
        <Text bold role="heading" aria-level={2}>
          {title}
        </Text>
        {beside}
      </Row>
      <Column>{children}</Column>
    </Column>
  );
}

const useStyles = themedStyles(colours => ({
  screen: { flex: 1, backgroundColor: colours.ground },
  fixedHeading: { paddingTop: space.gutter, paddingHorizontal: space.gutter },
}));
