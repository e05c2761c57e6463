import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({ amount: { alignItems: 'center' } });
