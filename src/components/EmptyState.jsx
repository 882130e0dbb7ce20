import {StyleSheet, View} from 'react-native';
import {usePaints} from '../hooks/useLook';
import {SPACE} from '../theme/metrics';
import {Glyph} from './Glyph';
import {layout} from './layout';
import {Txt} from './Txt';

export function IconDisc({icon, tone = 'low', size = 64}) {
  return (
    <View
      style={[
        styles.disc,
        usePaints().ground[`${tone}Ground`],
        {width: size, height: size, borderRadius: size / 2},
      ]}>
      <Glyph name={icon} tone={tone} size={size * 0.55} />
    </View>
  );
}

/** Says what is the matter and, through its children, what to do next. */
export function EmptyState({icon, tone, title, hint, children}) {
  return (
    <View style={styles.empty}>
      <IconDisc icon={icon} tone={tone} />
      <Txt type="heading" role="heading" style={layout.centred}>
        {title}
      </Txt>
      {hint && (
        <Txt tone="muted" size={15} style={layout.centred}>
          {hint}
        </Txt>
      )}
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {alignItems: 'center', justifyContent: 'center'},
  empty: {
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
  },
  actions: {
    gap: SPACE.sm,
    marginTop: SPACE.sm,
    maxWidth: '100%',
    minWidth: 200,
  },
});
