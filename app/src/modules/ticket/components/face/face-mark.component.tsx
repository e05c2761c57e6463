import { View } from 'react-native';
import { space } from '../../../../shared/theme/theme';
import { themedStyles, useColours } from '../../../../shared/theme/theme.hook';
import type { Wording } from '../../../../shared/utils/wording.util';
import { FaceText } from './face-text.component';

interface Props {
  say: (wording: Wording) => string;
  /** White on black, as a paper ticket prints 小 and 学. */
  reversed?: boolean;
}

export function FaceMark({ say, reversed }: Props) {
  const styles = useStyles();
  const { card } = useColours();
  return (
    <View style={[styles.mark, reversed && styles.reversed]}>
      <FaceText
        size="heading"
        centred
        inline
        colour={reversed ? card : undefined}
        say={say}
      />
    </View>
  );
}

const useStyles = themedStyles(colours => ({
  mark: {
    flexShrink: 1,
    paddingHorizontal: space.sm,
    borderWidth: 2,
    borderRadius: 4,
    borderColor: colours.text,
  },
  reversed: { backgroundColor: colours.text },
}));
