import {useState} from 'react';
import {StyleSheet, TextInput} from 'react-native';
import {useColors, useIsDark} from '../../hooks/useLook';
import {RADIUS, SPACE, TARGET} from '../../theme/metrics';
import {textStyles} from '../Txt';

export function useFieldStyle(invalid) {
  const colors = useColors();
  return [
    styles.field,
    textStyles.body,
    {
      color: colors.text,
      backgroundColor: colors.field,
      borderColor: invalid ? colors.high : colors.outline,
    },
  ];
}

/**
 * The one native text field. It is uncontrolled and has no maxLength, because
 * either breaks Chinese, Japanese and Korean composition on iOS.
 */
export function Input({label, initial = '', invalid, style, ...props}) {
  const [defaultValue] = useState(initial);
  return (
    <TextInput
      aria-label={label}
      aria-invalid={invalid}
      defaultValue={defaultValue}
      placeholderTextColor={useColors().muted}
      keyboardAppearance={useIsDark() ? 'dark' : 'light'}
      autoComplete="off"
      disableFullscreenUI
      style={[useFieldStyle(invalid), style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  field: {
    minHeight: TARGET,
    minWidth: 0,
    paddingHorizontal: 14,
    paddingTop: 13,
    paddingBottom: SPACE.gutter,
    borderRadius: RADIUS.field,
    borderWidth: 1,
  },
});
