import {memo} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Button, IconButton} from '../../components/Buttons';
import {Card} from '../../components/Card';
import {layout} from '../../components/layout';
import {ProgressBar} from '../../components/ProgressBar';
import {Readiness} from '../../components/Readiness';
import {LiveTxt} from '../../components/LiveText';
import {changeSettings} from '../../domain/changes/settings';
import {groupTasks, summarise} from '../../domain/checklist';
import {writeShareText} from '../../domain/paste/writeShareText';
import {tasksOf} from '../../domain/slices';
import {useCommit} from '../../hooks/useCommit';
import {usePicked, useSetting, useSlice, useStore} from '../../hooks/useData';
import {joinFacts, useWords} from '../../hooks/useWords';
import {shareText} from '../../services/device/shareText';
import {useTextScale} from '../../services/device/textScale';
import {showToast} from '../../services/toast';
import {SPACE} from '../../theme/metrics';

// Narrower than this, "Hide done" is an icon, to leave the warnings their room.
const ROOMY_WIDTH = 380;

const asText = ({t, format}, event, tasks, today) =>
  writeShareText({
    heading: joinFacts([event.title, format.day(event.date)]),
    groups: groupTasks(tasks).map(group => ({
      priority: group.priority,
      label: t(`priority.${group.priority}`),
      tasks: group.tasks.map(({title, done, dueDate}) => ({
        title,
        done,
        due: dueDate && format.day(dueDate, today),
      })),
    })),
  });

const useSummary = (event, today) =>
  summarise(useSlice(tasksOf(event.id)), today);

function Share({event, today}) {
  const words = useWords();
  const {t} = words;
  const store = useStore();
  async function share() {
    const text = asText(words, event, store.get(tasksOf(event.id)), today);
    try {
      if ((await shareText(text)) === 'copied')
        showToast(t('checklist.copied'));
    } catch {
      showToast(t('error.share'), {error: true});
    }
  }
  return (
    <IconButton
      icon="share-variant-outline"
      label={t('checklist.share')}
      onPress={share}
    />
  );
}

function HideDone() {
  const {t} = useWords();
  const commit = useCommit();
  const hideDone = useSetting('hideDone');
  const roomy = useWindowDimensions().width / useTextScale() >= ROOMY_WIDTH;
  const control = {
    label: t(hideDone ? 'checklist.showDone' : 'checklist.hideDone'),
    onPress: () => commit(changeSettings({hideDone: !hideDone})),
  };
  return roomy ? (
    <Button kind="bare" size={13} {...control} />
  ) : (
    <IconButton
      icon={hideDone ? 'eye-outline' : 'eye-off-outline'}
      {...control}
    />
  );
}

function Figures({event, today}) {
  const {t, format} = useWords();
  const {done, total, percent} = useSummary(event, today);
  return (
    <>
      <LiveTxt type="title" testID="checklist-percent" maxScale={1.3}>
        {percent === null ? '—' : format.percent(percent)}
      </LiveTxt>
      <ProgressBar
        label={t('checklist.progress')}
        percent={percent ?? 0}
        style={layout.fill}
      />
      <LiveTxt type="strong" maxScale={1.3} style={total === 0 && styles.alone}>
        {`${done}/${total}`}
      </LiveTxt>
    </>
  );
}

const Warnings = ({event, today}) => (
  <Readiness
    event={event}
    summary={useSummary(event, today)}
    lines={1}
    maxScale={1.3}
  />
);

/** Nothing here wraps or folds, so that a tick never moves the rows beneath. */
export const ChecklistProgress = memo(function ChecklistProgress(props) {
  const hasTasks = usePicked(get => get(tasksOf(props.event.id)).length > 0);
  return (
    <Card style={styles.card}>
      <View style={layout.row}>
        <Figures {...props} />
        {hasTasks && <Share {...props} />}
      </View>
      {hasTasks && (
        <View style={layout.row}>
          <View style={[layout.row, layout.fill, styles.warnings]}>
            <Warnings {...props} />
          </View>
          <HideDone />
        </View>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {gap: 0, paddingVertical: SPACE.xs, paddingRight: SPACE.xs},
  alone: {padding: SPACE.gutter},
  warnings: {gap: 6},
});
