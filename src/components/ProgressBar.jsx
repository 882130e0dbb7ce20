import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {usePaints} from '../hooks/useLook';

// Paper's bar animates for 200 ms after a layout pass; a tick must show at once.
export const ProgressBar = memo(function ProgressBar({label, percent, style}) {
  const {ground} = usePaints();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, ground.line, style]}>
      <View style={[styles.bar, ground.action, {width: `${percent}%`}]} />
    </View>
  );
});

const styles = StyleSheet.create({
  track: {height: 8, minWidth: 48, borderRadius: 4},
  bar: {height: 8, borderRadius: 4},
});
