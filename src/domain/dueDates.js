import {dayOf, daysBetween, shiftDay} from './dates';
import {withFields} from './lists';

/** "N days before", but not before the task was added, nor after the event. */
export function relativeDueDate(eventDate, daysBefore, addedDay) {
  const due = shiftDay(eventDate, -daysBefore);
  if (due >= addedDay) return due;
  return addedDay < eventDate ? addedDay : eventDate;
}

/** A task with its relative date worked out; a fixed date stays. */
export function datedFor(task, eventDate) {
  if (task.daysBefore === null) return task;
  return withFields(task, {
    dueDate: relativeDueDate(eventDate, task.daysBefore, dayOf(task.createdAt)),
  });
}

/** How a row words its due date. Only open tasks of a live event are urgent. */
export function describeDue(task, event, today, warns) {
  if (task.dueDate === null) return null;
  const days = daysBetween(today, task.dueDate);
  const base = {past: days < 0, afterEvent: task.dueDate > event.date};
  if (days < 0 && warns && !task.done)
    return {...base, kind: 'overdue', days: -days};
  if (days === 0) return {...base, kind: 'today'};
  if (days === 1) return {...base, kind: 'tomorrow'};
  return {...base, kind: 'date'};
}
