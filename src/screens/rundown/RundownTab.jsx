import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useRef} from 'react';
import {Button} from '../../components/Buttons';
import {layout} from '../../components/layout';
import {FootBar} from '../../components/Page';
import {LIMITS} from '../../data/limits';
import {usePlan} from '../../hooks/usePlan';
import {useWords} from '../../hooks/useWords';
import {showToast} from '../../services/toast';
import {SegmentList} from './SegmentList';

/** `duringShow` is for editing from Run mode, which the main button returns to. */
export function RundownTab({event, header, duringShow}) {
  const {t} = useWords();
  const navigation = useNavigation();
  const {plan} = usePlan(event.id);

  // Under Run mode the list is not seen, and a tick should not pay for drawing it.
  const shown = useRef(plan);
  if (useIsFocused()) shown.current = plan;

  function add() {
    if (plan?.rows.length >= LIMITS.perEvent) {
      showToast(t('error.full.segments', {max: LIMITS.perEvent}), {
        error: true,
      });
    } else {
      navigation.navigate('SegmentForm', {eventId: event.id});
    }
  }
  const run = () =>
    duringShow
      ? navigation.popTo('Run', {}, {merge: true})
      : navigation.navigate('Run', {eventId: event.id});

  return (
    <>
      <SegmentList
        eventDate={event.date}
        plan={shown.current}
        header={header}
      />
      <FootBar>
        <Button
          kind="soft"
          icon="plus"
          label={t('rundown.segment')}
          aria-label={t('rundown.add')}
          maxScale={1.3}
          onPress={add}
          style={layout.fill}
        />
        <Button
          icon="play"
          label={t('run.mode')}
          testID="run-open"
          maxScale={1.3}
          onPress={run}
          style={layout.fill}
        />
      </FootBar>
    </>
  );
}
