import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import {usePaints} from '../hooks/useLook';
import {hideToast} from '../services/toast';
import {RADIUS, SPACE, TARGET} from '../theme/metrics';
import {layout} from './layout';
import {Touch} from './Touch';
import {Txt} from './Txt';

function Note({message, action, error}) {
  const paints = usePaints();
  const [ground, tone] = error ? ['highGround', 'high'] : ['text', 'page'];
  function act() {
    hideToast();
    action.onPress();
  }
  return (
    <View
      role="status"
      pointerEvents="box-none"
      style={[layout.row, styles.note, paints.ground[ground], paints.raised]}>
      <View pointerEvents="none" style={layout.fill}>
        <Txt
          size={15}
          tone={tone}
          numberOfLines={4}
          maxScale={1.5}
          style={styles.message}>
          {message}
        </Txt>
      </View>
      {action && (
        <Touch onPress={act}>
          <Txt type="strong" tone={tone} maxScale={1.5} style={styles.action}>
            {action.label}
          </Txt>
        </Touch>
      )}
    </View>
  );
}

// A sliding toast would move Undo away from the finger aiming at it.
const AT_ONCE = {type: 'timing', duration: 0};

const config = {
  note: ({text1, props, isVisible}) =>
    isVisible && <Note message={text1} {...props} />,
};

/** Toasts sit under the header's buttons, where no keyboard or footer can be. */
export function Toasts() {
  return (
    <Toast
      config={config}
      animationConfig={AT_ONCE}
      topOffset={useSafeAreaInsets().top + TARGET + SPACE.md}
    />
  );
}

const styles = StyleSheet.create({
  note: {
    width: '92%',
    maxWidth: 480,
    minHeight: TARGET,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.button,
  },
  message: {paddingVertical: SPACE.sm},
  action: {textDecorationLine: 'underline'},
});
