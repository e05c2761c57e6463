import { StyleSheet } from 'react-native';
import { space } from '../../../../shared/theme/theme';

export const styles = StyleSheet.create({
  error: { paddingTop: space.md, paddingHorizontal: space.gutter },
});
