import { space } from '../../../../shared/theme/theme';
import { themedStyles } from '../../../../shared/theme/theme.hook';

export const useStyles = themedStyles(colours => ({
  screen: { flex: 1, backgroundColor: colours.ground },
  bar: { paddingHorizontal: space.sm },
  notice: { padding: space.lg },
  badges: { justifyContent: 'center' },
}));
