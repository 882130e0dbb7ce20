import {useEffect, useState} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Button} from '../../components/Buttons';
import {EmptyState} from '../../components/EmptyState';
import {layout} from '../../components/layout';
import {Page} from '../../components/Page';
import {useLeaveGuard} from '../../components/useLeaveGuard';
import {currentIndex, hasRehearsalMarks} from '../../domain/liveShow';
import {usePlan} from '../../hooks/usePlan';
import {useWords} from '../../hooks/useWords';
import {hideToast} from '../../services/toast';
import {SPACE} from '../../theme/metrics';
import {Controls} from './Controls';
import {Countdown} from './Countdown';
import {RehearsalNotice} from './RehearsalNotice';
import {RunBar} from './RunBar';
import {Script} from './Script';
import {CurrentSegment, NextSegment} from './Segments';
import {ShowEnd} from './ShowEnd';
import {useClearTicks} from './useClearTicks';
import {useStartOffer} from './useStartOffer';
import {useStayAwake} from './useStayAwake';

const marksKey = plan =>
  plan.rows.map(({segment}) => `${segment.doneAt} ${segment.startedAt}`).join();

function Stage({event, plan, navigation, params}) {
  const {t} = useWords();
  const {width, height} = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const sideBySide = width > height && width >= 480;
  const [firstOpenedAt, setOpenedAt] = useState(Date.now);
  const openedAt = Math.max(firstOpenedAt, params.clearedAt ?? 0);
  const [leftOver, setLeftOver] = useState(
    () => hasRehearsalMarks(plan) && marksKey(plan),
  );
  const askToClear = useClearTicks(event.id);
  const row = plan.rows[currentIndex(plan)];

  useStartOffer(event, plan, params.resumed);
  useLeaveGuard(Boolean(row), {
    icon: 'exit-to-app',
    title: t('run.leaveTitle'),
    message: t('run.leaveMessage'),
    yes: t('run.leave'),
    no: t('run.stay'),
  });
  const clear = async () => (await askToClear()) && setOpenedAt(Date.now());

  let [lead, reading] = [null, null];
  if (row) {
    lead = (
      <>
        <CurrentSegment event={event} row={row} />
        <Countdown
          event={event}
          plan={plan}
          segment={row.segment}
          openedAt={openedAt}
        />
      </>
    );
    reading = (
      <>
        {leftOver && leftOver === marksKey(plan) && (
          <RehearsalNotice onClear={clear} onKeep={() => setLeftOver(false)} />
        )}
        <Script segment={row.segment} />
        <NextSegment event={event} plan={plan} />
      </>
    );
  } else if (plan.rows.length > 0) {
    reading = <ShowEnd plan={plan} openedAt={openedAt} onClear={clear} />;
  } else {
    reading = (
      <EmptyState
        icon="timeline-clock-outline"
        title={t('rundown.none')}
        hint={t('run.emptyHint')}>
        <Button
          icon="plus"
          label={t('rundown.add')}
          onPress={() =>
            navigation.navigate('SegmentForm', {eventId: event.id})
          }
        />
      </EmptyState>
    );
  }
  const controls = plan.rows.length > 0 && (
    <Controls event={event} plan={plan} segment={row?.segment} />
  );
  const edges = {
    paddingTop: insets.top + SPACE.sm,
    paddingBottom: Math.max(insets.bottom, SPACE.gutter),
  };

  return (
    <View style={[styles.stage, sideBySide && styles.sideBySide, edges]}>
      <View style={[styles.part, sideBySide ? layout.fill : layout.shrink]}>
        <RunBar event={event} plan={plan} />
        {lead}
      </View>
      <View style={[styles.part, sideBySide ? layout.fill : styles.rest]}>
        <View style={[styles.part, styles.reading]}>{reading}</View>
        {controls}
      </View>
    </View>
  );
}

function Show(props) {
  const {event, plan} = usePlan(props.params.eventId);
  return plan && <Stage event={event} plan={plan} {...props} />;
}

export function RunScreen({navigation, route: {params}}) {
  useStayAwake();
  // An earlier toast would cover the stage.
  useEffect(hideToast, []);
  return (
    <Page>
      <Show navigation={navigation} params={params} />
    </Page>
  );
}

const styles = StyleSheet.create({
  stage: {flex: 1, gap: SPACE.sm, paddingHorizontal: SPACE.md},
  sideBySide: {flexDirection: 'row', gap: SPACE.md},
  part: {gap: SPACE.sm},
  // Room for Done, the next segment and a few lines of script, whatever is above.
  rest: {flex: 1, minHeight: 204},
  reading: {flex: 1, overflow: 'hidden'},
});
