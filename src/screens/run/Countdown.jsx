import {createContext, memo, useContext, useMemo, useState} from 'react';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import useLatestCallback from 'use-latest-callback';
import {Glyph} from '../../components/Glyph';
import {layout} from '../../components/layout';
import {LiveTag, LiveTxt} from '../../components/LiveText';
import {Touch} from '../../components/Touch';
import {Txt} from '../../components/Txt';
import {startSegment} from '../../domain/changes/segments';
import {countdownText, countdownTone, showTiming} from '../../domain/liveShow';
import {useSecond} from '../../hooks/useClock';
import {useCommit} from '../../hooks/useCommit';
import {useIsShort, usePaints} from '../../hooks/useLook';
import {useWords} from '../../hooks/useWords';
import {RADIUS, SPACE} from '../../theme/metrics';
import {STAGE_SCALE, useShow} from './showContext';
import {timingFacts} from './timingFacts';

const START_WIDTH = 76;
// How wide a bold figure is, as a share of its size.
const FIGURE_WIDTH = 0.62;

const TimingContext = createContext(null);

function Timed({children}) {
  const {plan, openedAt} = useShow();
  return (
    <TimingContext.Provider value={showTiming(plan, useSecond(), openedAt)}>
      {children}
    </TimingContext.Provider>
  );
}

function Remaining({room}) {
  const {rehearsal, ownLeft, remaining} = useContext(TimingContext);
  const seconds = rehearsal ? ownLeft : remaining;
  const text = countdownText(seconds);
  const tallest = useIsShort() ? 56 : 84;
  const style = useMemo(
    () => [layout.fill, layout.figures, {lineHeight: tallest * 1.1}],
    [tallest],
  );
  return (
    <LiveTxt
      type="title"
      role="timer"
      testID="run-remaining"
      tone={countdownTone(seconds)}
      size={Math.floor(Math.min(tallest, room / (text.length * FIGURE_WIDTH)))}
      maxScale={1}
      numberOfLines={1}
      style={style}>
      {text}
    </LiveTxt>
  );
}

function Facts() {
  const {event, row} = useShow();
  const bare = useIsShort();
  const timing = useContext(TimingContext);
  return timingFacts(useWords(), timing, event, row.segment).map(fact => (
    <LiveTag
      key={fact.testID}
      ground={fact.tone ? undefined : 'soft'}
      bare={bare}
      maxScale={STAGE_SCALE}
      {...fact}
    />
  ));
}

const StartButton = memo(function StartButton({onPress}) {
  const {t} = useWords();
  return (
    <Touch onPress={onPress} style={[styles.start, usePaints().ground.soft]}>
      <Glyph name="timer-play-outline" size={20} />
      <Txt type="tag" size={11} maxScale={1} style={layout.centred}>
        {t('run.startsNow')}
      </Txt>
    </Touch>
  );
});

function StartsNow() {
  const {row} = useShow();
  const commit = useCommit();
  const start = useLatestCallback(() =>
    commit(startSegment(row.segment, Date.now())),
  );
  return <StartButton onPress={start} />;
}

/** The times that change each second. Nothing else on the stage follows the clock. */
export function Countdown() {
  const {width, height} = useWindowDimensions();
  const [room, setRoom] = useState(Math.min(width, height) - 2 * SPACE.md);
  return (
    <Timed>
      <View
        style={layout.row}
        onLayout={({nativeEvent}) =>
          nativeEvent.layout.width > 0 && setRoom(nativeEvent.layout.width)
        }>
        <Remaining room={room - START_WIDTH - SPACE.sm} />
        <StartsNow />
      </View>
      <ScrollView
        tabIndex={0}
        style={styles.facts}
        contentContainerStyle={layout.wrap}>
        <Facts />
      </ScrollView>
    </Timed>
  );
}

const styles = StyleSheet.create({
  start: {
    width: START_WIDTH,
    alignItems: 'center',
    padding: SPACE.xs,
    borderRadius: RADIUS.button,
  },
  facts: {flexGrow: 0, flexShrink: 1},
});
