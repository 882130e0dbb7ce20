import {LiveTxt} from '../../components/LiveText';
import {nextRow} from '../../domain/liveShow';
import {useIsShort} from '../../hooks/useLook';
import {joinFacts, useWords} from '../../hooks/useWords';
import {STAGE_SCALE, useShow} from './showContext';

function Cue({lead, event, row: {segment, start}}) {
  const {t, format} = useWords();
  const time = format.showTime(start, event.date);
  return (
    <LiveTxt type="small" tone="muted" numberOfLines={1} maxScale={STAGE_SCALE}>
      {joinFacts([
        lead,
        segment.startMode === 'fixed' ? t('run.fixedAt', {time}) : time,
        segment.person,
      ])}
    </LiveTxt>
  );
}

// A long title gets smaller type, so that it leaves room for the timer.
function titleSize({length}, compact) {
  if (length <= 16) return compact ? 28 : 34;
  if (length <= 44) return compact ? 20 : 26;
  return compact ? 15 : 20;
}

export function CurrentSegment() {
  const {event, row} = useShow();
  const {t} = useWords();
  const compact = useIsShort();
  const {title} = row.segment;
  return (
    <>
      <Cue lead={t('run.now')} event={event} row={row} />
      <LiveTxt
        type="title"
        role="heading"
        aria-live="polite"
        testID="run-current"
        size={titleSize(title, compact)}
        maxScale={1}
        numberOfLines={4}>
        {title}
      </LiveTxt>
    </>
  );
}

export function NextSegment() {
  const {event, plan} = useShow();
  const {t} = useWords();
  const row = nextRow(plan);
  return (
    <>
      {row && <Cue lead={t('run.next')} event={event} row={row} />}
      <LiveTxt
        type="heading"
        size={19}
        tone={row ? 'text' : 'muted'}
        numberOfLines={1}
        maxScale={STAGE_SCALE}>
        {row ? row.segment.title : t('run.last')}
      </LiveTxt>
    </>
  );
}
