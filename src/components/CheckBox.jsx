import {StyleSheet} from 'react-native';
import {Glyph} from './Glyph';
import {Touch} from './Touch';

export function CheckBox({label, checked, onChange, square, testID}) {
  const icons = square
    ? ['checkbox-blank-outline', 'checkbox-marked']
    : ['circle-outline', 'check-circle'];
  return (
    <Touch
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      testID={testID}
      onPress={() => onChange(!checked)}
      style={styles.box}>
      <Glyph
        name={icons[Number(checked)]}
        tone={checked ? (square ? 'action' : 'done') : 'muted'}
        size={26}
      />
    </Touch>
  );
}

const styles = StyleSheet.create({
  box: {width: 52, alignItems: 'center', alignSelf: 'stretch'},
});
