import {isActive} from '../domain/events';
import {useWords} from '../hooks/useWords';
import {Tag} from './Tag';

/** What still stands between the host and an event. A closed one raises nothing. */
export function Readiness({
  event,
  summary: {highLeft, overdue, ready},
  ...tag
}) {
  const {t} = useWords();
  if (!isActive(event)) return null;
  return (
    <>
      {ready && (
        <Tag tone="done" icon="check" label={t('checklist.ready')} {...tag} />
      )}
      {highLeft > 0 && (
        <Tag
          tone="high"
          label={t('checklist.highLeft', {count: highLeft})}
          {...tag}
        />
      )}
      {overdue > 0 && (
        <Tag
          tone="high"
          label={t('checklist.overdue', {count: overdue})}
          {...tag}
        />
      )}
    </>
  );
}
