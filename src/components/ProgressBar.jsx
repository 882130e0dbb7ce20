import {StyleSheet, View} from 'react-native';
import {useColors} from '../hooks/useLook';

// Paper's bar animates for 200 ms after a layout pass; a tick must show at once.
export function ProgressBar({label, percent, style}) {
  const colors = useColors();
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, {backgroundColor: colors.line}, style]}>
      <View
        style={[
          styles.bar,
          {width: `${percent}%`, backgroundColor: colors.action},
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {height: 8, minWidth: 48, borderRadius: 4},
  bar: {height: 8, borderRadius: 4},
});
