import {
  StyleSheet,
  unstable_createElement as createElement,
} from 'react-native';

export const DateTimeInput = ({mode, value, label, dark, onChange, style}) =>
  createElement('input', {
    type: mode,
    value,
    'aria-label': label,
    onChange: event => onChange(event.target.value),
    style: [styles.input, style, {colorScheme: dark ? 'dark' : 'light'}],
  });

const styles = StyleSheet.create({
  input: {boxSizing: 'border-box', width: '100%', borderStyle: 'solid'},
});
