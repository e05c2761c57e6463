import { useSyncExternalStore } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import {
  DOUBLE_TAP_REACH,
  readLastTap,
  watchLastTap,
} from '../utils/double-tap.util';

/**
 * An unseen patch over the last tap, which keeps a double tap's second half from
 * fields, switches and a sheet's backdrop too. It lies on top of each window.
 */
export function TapShield() {
  const tap = useSyncExternalStore(watchLastTap, readLastTap);
  const { width } = useWindowDimensions();
  return tap ? (
    <View
      aria-hidden
      collapsable={false}
      testID="tap-shield"
      style={[
        styles.shield,
        // From the centre, since a desktop browser shows the app as a centred column.
        {
          marginLeft: tap.x - width / 2 - DOUBLE_TAP_REACH,
          top: tap.y - DOUBLE_TAP_REACH,
        },
      ]}
    />
  ) : null;
}

const styles = StyleSheet.create({
  shield: {
    position: 'absolute',
    left: '50%',
    width: DOUBLE_TAP_REACH * 2,
    height: DOUBLE_TAP_REACH * 2,
  },
});
