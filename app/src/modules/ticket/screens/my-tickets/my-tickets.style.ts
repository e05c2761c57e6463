import { StyleSheet } from 'react-native';
import { space } from '../../../../shared/theme/theme';

export const styles = StyleSheet.create({
  list: { padding: space.gutter, paddingTop: space.xs, gap: space.lg },
});
