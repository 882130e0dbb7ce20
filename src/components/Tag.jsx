import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {PRIORITY_ICONS, STATUS_LOOKS} from '../data/options';
import {usePaints} from '../hooks/useLook';
import {useWords} from '../hooks/useWords';
import {RADIUS} from '../theme/metrics';
import {Glyph} from './Glyph';
import {layout} from './layout';
import {Txt} from './Txt';

/** A small pill that states a fact; a `bare` one is only its icon and words. */
export const Tag = memo(function Tag({
  label,
  icon,
  tone = 'neutral',
  ground = `${tone}Ground`,
  bare,
  lines,
  maxScale,
  testID,
}) {
  const paint = usePaints().ground[ground];
  return (
    <View style={[styles.tag, bare ? styles.bare : [styles.pill, paint]]}>
      {icon && <Glyph name={icon} tone={tone} size={15} />}
      <Txt
        type="tag"
        tone={tone}
        numberOfLines={lines}
        maxScale={maxScale}
        testID={testID}
        style={layout.shrink}>
        {label}
      </Txt>
    </View>
  );
});

export function PriorityTag({priority}) {
  const {t} = useWords();
  return (
    <Tag
      label={t(`priority.${priority}`)}
      icon={PRIORITY_ICONS[priority]}
      tone={priority}
    />
  );
}

export function StatusTag({status, bare}) {
  const {t} = useWords();
  return (
    <Tag label={t(`status.${status}`)} bare={bare} {...STATUS_LOOKS[status]} />
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    flexShrink: 1,
    maxWidth: '100%',
  },
  bare: {paddingRight: 4},
  pill: {
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: RADIUS.button,
  },
});
