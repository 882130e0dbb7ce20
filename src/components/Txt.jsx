import {memo} from 'react';
import {StyleSheet, Text} from 'react-native';
import {usePaints} from '../hooks/useLook';
import {fontSize} from '../services/device/textScale';
import {TYPE} from '../theme/metrics';

/** Text in one of the theme's types and colours. `maxScale` caps large text. */
export const Txt = memo(function Txt({
  type = 'body',
  tone = 'text',
  size,
  maxScale,
  style,
  ...props
}) {
  const {ink} = usePaints();
  const sized = (size || maxScale) && {
    fontSize: fontSize(size ?? TYPE[type].size, maxScale),
  };
  return (
    <Text
      maxFontSizeMultiplier={maxScale}
      style={[textStyles[type], ink[tone], sized, style]}
      {...props}
    />
  );
});

export const textStyles = StyleSheet.create(
  Object.fromEntries(
    Object.entries(TYPE).map(([type, {fontFamily, size}]) => [
      type,
      {fontFamily, fontSize: fontSize(size)},
    ]),
  ),
);
