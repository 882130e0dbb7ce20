import {countdownText} from '../../domain/liveShow';
import {durationText} from '../../hooks/useWords';

const SHORT_TITLE = 24;

function shorten(title) {
  const characters = [...title];
  return characters.length > SHORT_TITLE
    ? `${characters.slice(0, SHORT_TITLE - 1).join('')}…`
    : title;
}

function rehearsalFacts(t, {remaining}) {
  const hours = Math.floor(Math.abs(remaining) / 3600);
  const size = t('duration.daysHours', {
    days: Math.floor(hours / 24),
    hours: hours % 24,
  });
  const over = remaining < 0;
  return [
    {testID: 'run-rehearsal', tone: 'low', label: t('run.rehearsal')},
    {
      testID: 'run-planned',
      tone: over ? 'high' : undefined,
      label: t('run.remaining', {span: over ? `-${size}` : size}),
    },
  ];
}

function pace(t, behindMin) {
  const span = durationText(t, Math.abs(behindMin));
  if (behindMin > 0) return {tone: 'medium', label: t('run.behind', {span})};
  return {
    tone: 'done',
    label: behindMin < 0 ? t('run.ahead', {span}) : t('run.onTime'),
  };
}

/** The pills beside the large number, most pressing first. */
export function timingFacts({t, format}, timing, event, segment) {
  if (timing.rehearsal) return rehearsalFacts(t, timing);
  const {
    startsIn,
    behindMin,
    ownLeft,
    remaining,
    missed,
    finish,
    finishesLate,
  } = timing;
  const at = instant => format.showTime(instant, event.date);
  return [
    startsIn > 0 && {
      testID: 'run-starts-in',
      tone: 'low',
      label: t('run.startsIn', {time: countdownText(startsIn)}),
    },
    {testID: 'run-behind', ...pace(t, behindMin)},
    {
      testID: 'run-finish',
      ...(finishesLate
        ? {
            tone: 'high',
            icon: 'alert-outline',
            label: t('run.finishLate', {time: at(finish)}),
          }
        : {label: t('run.finish', {time: at(finish)})}),
    },
    missed && {
      testID: 'run-missed',
      tone: 'high',
      label: t('run.short', {
        title: shorten(missed.row.segment.title),
        time: at(missed.row.start),
        span: durationText(t, missed.shortMin),
      }),
    },
    ownLeft !== remaining && {
      testID: 'run-own',
      icon: 'timer-outline',
      label: t(ownLeft < 0 ? 'run.ownOver' : 'run.ownLeft', {
        time: countdownText(Math.abs(ownLeft)),
        minutes: segment.durationMin,
      }),
    },
  ].filter(Boolean);
}
