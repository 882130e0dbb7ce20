import {useEffect, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import {confirm} from '../../components/dialogs/confirm';
import {TaskRow} from '../../components/TaskRow';
import {Txt} from '../../components/Txt';
import {setStatus} from '../../domain/changes/events';
import {openHighTasks} from '../../domain/checklist';
import {tasksOf} from '../../domain/slices';
import {useToday} from '../../hooks/useClock';
import {useCommit} from '../../hooks/useCommit';
import {useSlice} from '../../hooks/useData';
import {useWords} from '../../hooks/useWords';
import {SPACE} from '../../theme/metrics';

function OpenTasks({event, tasks}) {
  const {t} = useWords();
  const today = useToday();
  return (
    <View>
      <Txt type="label" tone="high" style={styles.heading}>
        {t('run.highOpen')}
      </Txt>
      {tasks.map(task => (
        <TaskRow key={task.id} event={event} id={task.id} today={today} />
      ))}
    </View>
  );
}

/**
 * Once, as Run mode opens: offers to set an upcoming event Ongoing, and shows
 * the High tasks still open. A show that is being resumed is not interrupted.
 */
export function useStartOffer(event, plan, resumed) {
  const {t} = useWords();
  const commit = useCommit();
  const tasks = useSlice(tasksOf(event.id));
  const offered = useRef(resumed);

  useEffect(() => {
    if (offered.current || !tasks || plan.rows.length === 0) return;
    offered.current = true;
    const open = openHighTasks(tasks);
    const extra = open.length > 0 && <OpenTasks event={event} tasks={open} />;
    const begun = plan.rows.some(row => row.segment.done);
    if (event.status === 'upcoming') {
      confirm({
        icon: 'play',
        title: t('run.offerTitle'),
        extra,
        yes: t('run.offerYes'),
        no: t('run.offerNo'),
      }).then(yes => yes && commit(setStatus(event.id, 'ongoing', Date.now())));
    } else if (event.status === 'ongoing' && extra && !begun) {
      confirm({
        icon: 'play',
        title: t('run.beforeStart'),
        extra,
        yes: t('common.ok'),
        no: null,
      });
    }
  }, [commit, event, plan, t, tasks]);
}

const styles = StyleSheet.create({heading: {padding: SPACE.sm}});
