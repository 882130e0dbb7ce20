import {useEffect, useMemo, useState} from 'react';
import useLatestCallback from 'use-latest-callback';
import {Page} from '../../components/Page';
import {currentIndex, hasRehearsalMarks} from '../../domain/liveShow';
import {usePlan} from '../../hooks/usePlan';
import {hideToast} from '../../services/toast';
import {ShowContext} from './showContext';
import {Stage} from './Stage';
import {useClearTicks} from './useClearTicks';
import {useStartOffer} from './useStartOffer';
import {useStayAwake} from './useStayAwake';

const marksKey = plan =>
  plan.rows.map(({segment}) => `${segment.doneAt} ${segment.startedAt}`).join();

function Show({event, plan, params}) {
  const [firstOpenedAt, setOpenedAt] = useState(Date.now);
  const openedAt = Math.max(firstOpenedAt, params.clearedAt ?? 0);
  const [leftOver, setLeftOver] = useState(
    () => hasRehearsalMarks(plan) && marksKey(plan),
  );
  const askToClear = useClearTicks(event.id);
  const row = plan.rows[currentIndex(plan)];

  useStartOffer(event, plan, params.resumed);
  const clear = useLatestCallback(
    async () => (await askToClear()) && setOpenedAt(Date.now()),
  );
  const keep = useLatestCallback(() => setLeftOver(false));
  const show = useMemo(
    () => ({event, plan, row, openedAt}),
    [event, plan, row, openedAt],
  );

  return (
    <ShowContext.Provider value={show}>
      <Stage
        eventId={event.id}
        empty={plan.rows.length === 0}
        running={Boolean(row)}
        rehearsed={leftOver && leftOver === marksKey(plan)}
        onClear={clear}
        onKeep={keep}
      />
    </ShowContext.Provider>
  );
}

function PlannedShow({params}) {
  const {event, plan} = usePlan(params.eventId);
  return plan && <Show event={event} plan={plan} params={params} />;
}

export function RunScreen({route: {params}}) {
  useStayAwake();
  // An earlier toast would cover the stage.
  useEffect(hideToast, []);
  return (
    <Page>
      <PlannedShow params={params} />
    </Page>
  );
}
