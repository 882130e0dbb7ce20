import {memo} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import useLatestCallback from 'use-latest-callback';
import {Button, IconButton} from '../../components/Buttons';
import {Card} from '../../components/Card';
import {layout} from '../../components/layout';
import {ProgressBar} from '../../components/ProgressBar';
import {Readiness} from '../../components/Readiness';
import {Txt} from '../../components/Txt';
import {changeSettings} from '../../domain/changes/settings';
import {groupTasks, summarise} from '../../domain/checklist';
import {writeShareText} from '../../domain/paste/writeShareText';
import {tasksOf} from '../../domain/slices';
import {useCommit} from '../../hooks/useCommit';
import {useSetting, useSlice} from '../../hooks/useData';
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

/** Nothing here wraps or folds, so that a tick never moves the rows beneath. */
export const ChecklistProgress = memo(function ChecklistProgress({
  event,
  today,
}) {
  const words = useWords();
  const {t, format} = words;
  const commit = useCommit();
  const hideDone = useSetting('hideDone');
  const tasks = useSlice(tasksOf(event.id));
  const summary = summarise(tasks, today);
  const roomy = useWindowDimensions().width / useTextScale() >= ROOMY_WIDTH;

  const toggleHidden = useLatestCallback(() =>
    commit(changeSettings({hideDone: !hideDone})),
  );
  const share = useLatestCallback(async () => {
    try {
      if ((await shareText(asText(words, event, tasks, today))) === 'copied')
        showToast(t('checklist.copied'));
    } catch {
      showToast(t('error.share'), {error: true});
    }
  });

  const hiding = {
    label: t(hideDone ? 'checklist.showDone' : 'checklist.hideDone'),
    onPress: toggleHidden,
  };

  return (
    <Card style={styles.card}>
      <View style={layout.row}>
        <Txt type="title" testID="checklist-percent" maxScale={1.3}>
          {summary.percent === null ? '—' : format.percent(summary.percent)}
        </Txt>
        <ProgressBar
          label={t('checklist.progress')}
          percent={summary.percent ?? 0}
          style={layout.fill}
        />
        <Txt
          type="strong"
          maxScale={1.3}
          style={summary.total === 0 && styles.alone}>
          {`${summary.done}/${summary.total}`}
        </Txt>
        {summary.total > 0 && (
          <IconButton
            icon="share-variant-outline"
            label={t('checklist.share')}
            onPress={share}
          />
        )}
      </View>
      {summary.total > 0 && (
        <View style={layout.row}>
          <View style={[layout.row, layout.fill, styles.warnings]}>
            <Readiness
              event={event}
              summary={summary}
              lines={1}
              maxScale={1.3}
            />
          </View>
          {roomy ? (
            <Button kind="bare" size={13} {...hiding} />
          ) : (
            <IconButton
              icon={hideDone ? 'eye-outline' : 'eye-off-outline'}
              {...hiding}
            />
          )}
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
