import {StyleSheet, View} from 'react-native';
import {useColors} from '../hooks/useLook';
import {RADIUS, SPACE} from '../theme/metrics';
import {Glyph} from './Glyph';
import {layout} from './layout';
import {Touch} from './Touch';
import {Txt} from './Txt';

/**
 * One choice among `{value, label, icon, tone, testID}` options, as pills.
 * With `tabs` they switch views and share the width.
 */
export function Pills({
  label,
  options,
  value,
  onChange,
  tabs,
  ground = 'card',
  maxScale,
  style,
  pillStyle,
}) {
  const colors = useColors();
  return (
    <View
      role={tabs ? 'tablist' : 'radiogroup'}
      aria-label={label}
      style={[layout.wrap, style]}>
      {options.map(option => {
        const chosen = option.value === value;
        const [chosenGround, chosenTone] = option.tone
          ? [`${option.tone}Ground`, option.tone]
          : ['action', 'onAction'];
        const tone = chosen ? chosenTone : 'text';
        const backgroundColor = colors[chosen ? chosenGround : ground];
        const borderColor =
          chosen && option.tone ? colors[tone] : backgroundColor;
        return (
          <Touch
            key={option.value}
            role={tabs ? 'tab' : 'radio'}
            {...{[tabs ? 'aria-selected' : 'aria-checked']: chosen}}
            testID={option.testID}
            onPress={() => onChange(option.value)}
            style={[
              styles.pill,
              tabs && styles.tab,
              {backgroundColor, borderColor},
              pillStyle,
            ]}>
            {option.icon && <Glyph name={option.icon} tone={tone} size={17} />}
            <Txt
              type="label"
              tone={tone}
              maxScale={maxScale}
              style={layout.shrink}>
              {option.label}
            </Txt>
          </Touch>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    maxWidth: '100%',
    paddingHorizontal: 14,
    borderRadius: RADIUS.pill,
    borderWidth: 2,
  },
  tab: {flexGrow: 1, paddingHorizontal: SPACE.xs},
});
