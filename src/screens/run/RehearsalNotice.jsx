import {StyleSheet, View} from 'react-native';
import {Button, IconButton} from '../../components/Buttons';
import {layout} from '../../components/layout';
import {Txt} from '../../components/Txt';
import {usePaints} from '../../hooks/useLook';
import {useWords} from '../../hooks/useWords';
import {RADIUS, SPACE} from '../../theme/metrics';

/** Offers to clear old ticks. It is no dialog, so a resumed show is not held up. */
export function RehearsalNotice({onClear, onKeep}) {
  const {t} = useWords();
  return (
    <View style={[layout.row, styles.notice, usePaints().ground.mediumGround]}>
      <Txt type="tag" tone="medium" maxScale={1} style={layout.fill}>
        {t('run.leftOver')}
      </Txt>
      <Button
        label={t('run.clear')}
        size={13}
        maxScale={1}
        onPress={onClear}
        style={styles.clear}
      />
      <IconButton icon="close" label={t('run.keepTicks')} onPress={onKeep} />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    gap: 0,
    paddingLeft: SPACE.gutter,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.button,
  },
  clear: {maxWidth: '40%'},
});
