import { StyleSheet } from 'react-native';
import { space } from '../../../../shared/theme/theme';

export const styles = StyleSheet.create({
  headline: { alignItems: 'center', paddingVertical: space.sm },
});
