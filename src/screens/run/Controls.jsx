import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {Button, IconButton} from '../../components/Buttons';
import {layout} from '../../components/layout';
import {setStatus} from '../../domain/changes/events';
import {
  lastTicked,
  tickSegment,
  untickSegment,
} from '../../domain/changes/segments';
import {isActive} from '../../domain/events';
import {useCommit} from '../../hooks/useCommit';
import {useWords} from '../../hooks/useWords';
import {RADIUS} from '../../theme/metrics';
import {STAGE_SCALE} from './stage';
import {useOneTap} from './useOneTap';

const THUMB = 72;

/** Undo and Done. After the last segment, Done's place offers to close the event. */
export function Controls({event, plan, segment}) {
  const {t} = useWords();
  const navigation = useNavigation();
  const commit = useCommit();
  const {once, settled} = useOneTap();
  const last = lastTicked(plan.rows.map(row => row.segment));

  async function finish() {
    if (
      !isActive(event) ||
      (await commit(setStatus(event.id, 'completed', Date.now())))
    )
      navigation.goBack();
  }
  const main = segment
    ? {
        testID: 'run-done',
        icon: 'circle-outline',
        size: 22,
        label: t('run.done'),
        onPress: once(() => commit(tickSegment(segment, Date.now()))),
      }
    : {
        size: 17,
        label: t(isActive(event) ? 'run.markCompleted' : 'common.close'),
        onPress: once(finish),
      };

  return (
    <View style={layout.row}>
      <IconButton
        kind="soft"
        icon="undo"
        label={t('common.undo')}
        disabled={!last}
        onPress={() => commit(untickSegment(last))}
        style={styles.undo}
      />
      <Button
        {...main}
        disabled={!settled}
        maxScale={STAGE_SCALE}
        style={styles.main}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  undo: {width: THUMB, height: THUMB, borderRadius: RADIUS.card},
  main: {flex: 1, height: THUMB, borderRadius: RADIUS.card},
});
