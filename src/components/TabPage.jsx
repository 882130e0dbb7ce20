import {StyleSheet} from 'react-native';
import {FAB} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {SPACE} from '../theme/metrics';
import {Glyph} from './Glyph';
import {Header} from './Header';
import {Page, useListEnd} from './Page';

const TAB_BAR_ROOM = 84;
const ADD_BUTTON_ROOM = 68;

const plus = () => <Glyph name="plus" tone="onAction" size={24} />;

/** The style that lets a tab's list scroll clear of the tab bar and "+". */
export const useTabListEnd = () => useListEnd(TAB_BAR_ROOM + ADD_BUTTON_ROOM);

/** One of the four tabs: a large header, its content, and `add` as `{label, onPress}`. */
export function TabPage({title, inHeader, add, children}) {
  const {bottom, right} = useSafeAreaInsets();
  return (
    <Page>
      <Header large title={title}>
        {inHeader}
      </Header>
      {children}
      {add && (
        <FAB
          icon={plus}
          accessibilityLabel={add.label}
          onPress={add.onPress}
          style={[
            styles.add,
            {bottom: bottom + TAB_BAR_ROOM + SPACE.xs, right: right + 20},
          ]}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  add: {position: 'absolute', borderRadius: 28},
});
