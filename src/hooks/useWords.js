import {useContext} from 'react';
import {WordsContext} from '../context/Preferences';

/** `{t, format, language}` for the language in use. */
export const useWords = () => useContext(WordsContext);

export function durationText(t, totalMin) {
  const hours = Math.floor(totalMin / 60);
  const minutes = totalMin % 60;
  if (hours === 0) return t('duration.minutes', {minutes});
  return minutes === 0
    ? t('duration.hours', {hours})
    : t('duration.hoursMinutes', {hours, minutes});
}

export const joinFacts = facts => facts.filter(Boolean).join(' · ');

/** `{events: 12, …}` as "12 events", a table to a line. */
export const countLines = (t, counts) =>
  Object.entries(counts)
    .map(([table, count]) => t(`count.${table}`, {count}))
    .join('\n');
