import { Platform } from 'react-native';

/** The model, since the name that a rider gave their phone needs a permission. */
export function deviceName() {
  if (Platform.OS === 'android') {
    return Platform.constants.Model;
  }
  return Platform.OS === 'ios' && Platform.isPad ? 'iPad' : 'iPhone';
}
