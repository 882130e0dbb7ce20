import {useNavigation} from '@react-navigation/native';
import {memo, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {Card} from '../../components/Card';
import {Glyph} from '../../components/Glyph';
import {layout} from '../../components/layout';
import {Txt} from '../../components/Txt';
import {dueNow} from '../../domain/checklist';
import {sumOf} from '../../domain/lists';
import {currentIndex, isUnderWay, showCandidates} from '../../domain/liveShow';
import {tasksOf} from '../../domain/slices';
import {useActiveEvents} from '../../hooks/useActiveEvents';
import {useMinute, useToday} from '../../hooks/useClock';
import {useEvents, usePicked} from '../../hooks/useData';
import {usePaints} from '../../hooks/useLook';
import {usePlan} from '../../hooks/usePlan';
import {joinFacts, useWords} from '../../hooks/useWords';
import {SPACE} from '../../theme/metrics';

function Resume({eventId}) {
  const {t} = useWords();
  const navigation = useNavigation();
  const {ground} = usePaints();
  const {event, plan} = usePlan(eventId);
  const now = useMinute();
  if (!plan || !isUnderWay(event, plan, now)) return null;
  return (
    <Card
      testID="run-resume"
      onPress={() => navigation.navigate('Run', {eventId, resumed: true})}
      style={[layout.row, styles.banner, ground.action]}>
      <Glyph name="play-circle" tone="onAction" size={32} />
      <View style={layout.fill}>
        <Txt type="heading" tone="onAction">
          {t('run.resume')}
        </Txt>
        <Txt type="small" tone="onAction" numberOfLines={1}>
          {joinFacts([
            event.title,
            plan.rows[currentIndex(plan)].segment.title,
          ])}
        </Txt>
      </View>
    </Card>
  );
}

export const ResumeBanner = memo(function ResumeBanner() {
  const events = useEvents();
  const today = useToday();
  const candidates = useMemo(
    () => showCandidates(events, today),
    [events, today],
  );
  return candidates.map(event => <Resume key={event.id} eventId={event.id} />);
});

export const DueBanner = memo(function DueBanner() {
  const {t} = useWords();
  const navigation = useNavigation();
  const today = useToday();
  const active = useActiveEvents() ?? [];
  const count = usePicked(get =>
    sumOf(active, event => dueNow(get(tasksOf(event.id)) ?? [], today).length),
  );
  if (count === 0) return null;
  return (
    <Card
      onPress={() => navigation.navigate('DueToday')}
      style={[layout.row, styles.banner]}>
      <Glyph name="clipboard-alert-outline" tone="high" />
      <Txt type="strong" style={layout.fill}>
        {t('today.banner', {count})}
      </Txt>
      <Glyph name="chevron-right" />
    </Card>
  );
});

const styles = StyleSheet.create({banner: {paddingVertical: SPACE.gutter}});
