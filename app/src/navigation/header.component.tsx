import type { NativeStackHeaderProps } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../shared/components/button.component';
import { Row } from '../shared/components/stack.component';
import { Text } from '../shared/components/text.component';
import { space } from '../shared/theme/theme';
import { themedStyles } from '../shared/theme/theme.hook';

// Our own, so that it grows with large text and speaks the app's language.
function Header({ navigation, options }: NativeStackHeaderProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isTask = options.animation === 'slide_from_bottom';
  return (
    <Row
      gap="xs"
      style={[
        styles.header,
        { paddingTop: useSafeAreaInsets().top + space.xs },
      ]}
    >
      <IconButton
        icon={isTask ? 'close' : 'chevron-back'}
        label={t(isTask ? 'common.close' : 'common.back')}
        onPress={() => navigation.goBack()}
      />
      <Text size="heading" role="heading" maxScale={1.5}>
        {options.title}
      </Text>
    </Row>
  );
}

export const drawHeader = (props: NativeStackHeaderProps) => (
  <Header {...props} />
);

const useStyles = themedStyles(colours => ({
  header: {
    paddingBottom: space.xs,
    paddingLeft: space.sm,
    paddingRight: space.gutter,
    backgroundColor: colours.ground,
    borderBottomWidth: 1,
    borderBottomColor: colours.hairline,
  },
}));
