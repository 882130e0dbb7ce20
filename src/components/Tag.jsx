import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {PRIORITY_ICONS, STATUS_LOOKS} from '../data/options';
import {usePaints} from '../hooks/useLook';
import {useWords} from '../hooks/useWords';
import {RADIUS} from '../theme/metrics';
import {Glyph} from './Glyph';
import {layout} from './layout';
import {Txt} from './Txt';

/** A small pill that states a fact. */
export const Tag = memo(function Tag({
  label,
  icon,
  tone = 'neutral',
  ground = `${tone}Ground`,
  lines,
  maxScale,
  testID,
}) {
  return (
    <View style={[styles.tag, usePaints().ground[ground]]}>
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

export function StatusTag({status}) {
  const {t} = useWords();
  return <Tag label={t(`status.${status}`)} {...STATUS_LOOKS[status]} />;
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    flexShrink: 1,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: RADIUS.button,
  },
});
