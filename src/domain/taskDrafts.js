// A draft is a task before it is added: {title, priority, done, daysBefore, dueDate}.
import {LIMITS} from '../data/limits';
import {COMMON_TASKS, TASKS_BY_TYPE} from '../data/starterLists';
import {sortTasks} from './checklist';
import {daysBetween, shiftDay} from './dates';
import {titleRule} from './fieldRules';
import {cachedByIdentity} from './lists';
import {tidyLine} from './text';

export const draftOf = fields => ({
  priority: 'medium',
  done: false,
  daysBefore: null,
  dueDate: null,
  ...fields,
});

export const starterDrafts = (type, titleOf) =>
  [...COMMON_TASKS, ...TASKS_BY_TYPE[type]]
    .sort((a, b) => b[2] - a[2])
    .map(([key, priority, daysBefore]) =>
      draftOf({title: titleOf(key), priority, daysBefore}),
    );

function carriedDue(task, from, to) {
  if (task.daysBefore !== null) return {daysBefore: task.daysBefore};
  if (task.dueDate === null) return {};
  const daysBefore = daysBetween(task.dueDate, from.date);
  return daysBefore >= 0 && daysBefore <= LIMITS.daysBefore
    ? {daysBefore}
    : {dueDate: shiftDay(to.date, -daysBefore)};
}

/** Another event's tasks, unticked and as far from this event as from that one. */
export const copiedDrafts = (tasks, from, to) =>
  sortTasks(tasks).map(task =>
    draftOf({
      title: task.title,
      priority: task.priority,
      ...carriedDue(task, from, to),
    }),
  );

// Accents are kept: in Vietnamese they tell words apart.
const titleKey = cachedByIdentity(({title}) =>
  tidyLine(title.normalize('NFKC')).toLowerCase(),
);
const titleProblem = cachedByIdentity(({title}) => titleRule(tidyLine(title)));

/**
 * What the preview shows for each draft. A draft's `wanted` is the host's own
 * tick; without one, all but duplicates are wanted.
 */
export function reviewDrafts(drafts, existing) {
  const seen = new Set(existing.map(titleKey));
  let room = LIMITS.perEvent - existing.length;
  return drafts.map(draft => {
    const duplicate = seen.has(titleKey(draft));
    seen.add(titleKey(draft));
    const wanted = draft.wanted ?? !duplicate;
    const included = wanted && room > 0;
    if (included) room -= 1;
    return {
      draft,
      duplicate,
      included,
      pastLimit: wanted && !included,
      problem: titleProblem(draft),
    };
  });
}
