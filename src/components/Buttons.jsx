import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {usePaints} from '../hooks/useLook';
import {RADIUS, SPACE, TARGET} from '../theme/metrics';
import {Glyph} from './Glyph';
import {layout} from './layout';
import {Touch} from './Touch';
import {Txt} from './Txt';

// Each kind is [ground, text].
const KINDS = {
  primary: ['action', 'onAction'],
  soft: ['soft', 'text'],
  danger: ['highGround', 'high'],
  header: ['headerControl', 'onHeader'],
  bare: [undefined, 'text'],
};

export const Button = memo(function Button({
  label,
  icon,
  kind = 'primary',
  size,
  maxScale,
  style,
  ...props
}) {
  const [ground, tone] = KINDS[kind];
  return (
    <Touch
      style={[styles.button, usePaints().ground[ground], style]}
      {...props}>
      {icon && <Glyph name={icon} tone={tone} size={(size ?? 15) + 5} />}
      <Txt
        type="strong"
        tone={tone}
        size={size}
        maxScale={maxScale}
        style={[layout.shrink, layout.centred]}>
        {label}
      </Txt>
    </Touch>
  );
});

export const IconButton = memo(function IconButton({
  label,
  icon,
  kind = 'bare',
  style,
  ...props
}) {
  const [ground, tone] = KINDS[kind];
  return (
    <Touch
      aria-label={label}
      style={[styles.round, usePaints().ground[ground], style]}
      {...props}>
      <Glyph name={icon} tone={tone} size={24} />
    </Touch>
  );
});

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACE.gutter,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.button,
  },
  round: {alignItems: 'center', borderRadius: TARGET / 2},
});
