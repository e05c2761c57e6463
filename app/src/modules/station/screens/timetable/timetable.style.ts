import { StyleSheet } from 'react-native';
import { space } from '../../../../shared/theme/theme';

export const styles = StyleSheet.create({
  row: { paddingVertical: space.sm, paddingHorizontal: space.lg },
});
