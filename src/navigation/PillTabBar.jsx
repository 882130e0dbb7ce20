import {StyleSheet, View} from 'react-native';
import {Glyph} from '../components/Glyph';
import {Touch} from '../components/Touch';
import {Txt} from '../components/Txt';
import {useColors, usePaints} from '../hooks/useLook';
import {useWords} from '../hooks/useWords';
import {RADIUS, SPACE} from '../theme/metrics';

const ICONS = {
  events: 'calendar-star',
  clients: 'account-group-outline',
  finance: 'chart-bar',
  settings: 'cog-outline',
};

export function PillTabBar({state, navigation, insets}) {
  const {t} = useWords();
  const {ground, raised} = usePaints();
  const borderColor = useColors().line;
  const place = {
    left: insets.left + 20,
    right: insets.right + 20,
    bottom: insets.bottom + SPACE.gutter,
  };
  return (
    <View
      role="tablist"
      style={[styles.bar, place, ground.card, raised, {borderColor}]}>
      {state.routes.map(({name}, index) => {
        const active = index === state.index;
        const tone = active ? 'onAction' : 'text';
        return (
          <Touch
            key={name}
            role="tab"
            aria-selected={active}
            testID={`tab-${name}`}
            onPress={() => navigation.navigate(name)}
            style={[styles.tab, active && ground.action]}>
            <Glyph name={ICONS[name]} tone={tone} />
            <Txt type="tag" tone={tone} maxScale={1} numberOfLines={1}>
              {t(`tab.${name}`)}
            </Txt>
          </Touch>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    flexDirection: 'row',
    borderRadius: RADIUS.bar,
    borderWidth: 1,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    height: 60,
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.bar,
  },
});
