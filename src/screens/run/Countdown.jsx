import {memo, useState} from 'react';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import useLatestCallback from 'use-latest-callback';
import {Glyph} from '../../components/Glyph';
import {layout} from '../../components/layout';
import {Tag} from '../../components/Tag';
import {Touch} from '../../components/Touch';
import {Txt} from '../../components/Txt';
import {startSegment} from '../../domain/changes/segments';
import {countdownText, countdownTone, showTiming} from '../../domain/liveShow';
import {useSecond} from '../../hooks/useClock';
import {useCommit} from '../../hooks/useCommit';
import {useColors, useIsShort} from '../../hooks/useLook';
import {useWords} from '../../hooks/useWords';
import {RADIUS, SPACE} from '../../theme/metrics';
import {STAGE_SCALE} from './stage';
import {timingFacts} from './timingFacts';

const START_WIDTH = 76;
// How wide a bold figure is, as a share of its size.
const FIGURE_WIDTH = 0.62;

const Fact = ({tone, ...fact}) => (
  <Tag
    tone={tone}
    ground={tone ? undefined : 'soft'}
    maxScale={STAGE_SCALE}
    {...fact}
  />
);

const StartsNow = memo(function StartsNow({onPress}) {
  const {t} = useWords();
  return (
    <Touch
      onPress={onPress}
      style={[styles.start, {backgroundColor: useColors().soft}]}>
      <Glyph name="timer-play-outline" size={20} />
      <Txt type="tag" size={11} maxScale={1} style={layout.centred}>
        {t('run.startsNow')}
      </Txt>
    </Touch>
  );
});

/** The times that change each second. Nothing else on the stage follows the clock. */
export function Countdown({event, plan, segment, openedAt}) {
  const words = useWords();
  const commit = useCommit();
  const start = useLatestCallback(() =>
    commit(startSegment(segment, Date.now())),
  );
  const {width, height} = useWindowDimensions();
  const timing = showTiming(plan, useSecond(), openedAt);
  const seconds = timing.rehearsal ? timing.ownLeft : timing.remaining;
  const text = countdownText(seconds);

  const [room, setRoom] = useState(Math.min(width, height) - 2 * SPACE.md);
  const short = useIsShort();
  const tallest = short ? 56 : 84;
  const size = Math.floor(
    Math.min(
      tallest,
      (room - START_WIDTH - SPACE.sm) / (text.length * FIGURE_WIDTH),
    ),
  );

  return (
    <>
      <View
        style={layout.row}
        onLayout={({nativeEvent}) =>
          nativeEvent.layout.width > 0 && setRoom(nativeEvent.layout.width)
        }>
        <Txt
          type="title"
          role="timer"
          testID="run-remaining"
          tone={countdownTone(seconds)}
          size={size}
          maxScale={1}
          numberOfLines={1}
          style={[layout.fill, layout.figures, {lineHeight: tallest * 1.1}]}>
          {text}
        </Txt>
        <StartsNow onPress={start} />
      </View>
      <ScrollView
        tabIndex={0}
        style={styles.facts}
        contentContainerStyle={layout.wrap}>
        {timingFacts(words, timing, event, segment).map(fact => (
          <Fact key={fact.testID} bare={short} {...fact} />
        ))}
      </ScrollView>
    </>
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
