import {PRIORITIES} from '../data/options';
import {compareText} from './dates';

const UNDATED = '9999';

/** 100% means finished, so anything less stops at 99. */
export function percentDone(done, total) {
  if (total === 0) return null;
  return done === total ? 100 : Math.min(99, Math.round((done * 100) / total));
}

export const isDueBy = (task, day) =>
  !task.done && task.dueDate !== null && task.dueDate <= day;

export function summarise(tasks, today) {
  const open = tasks.filter(task => !task.done);
  const done = tasks.length - open.length;
  return {
    done,
    total: tasks.length,
    percent: percentDone(done, tasks.length),
    highLeft: open.filter(task => task.priority === 'high').length,
    overdue: open.filter(task => isDueBy(task, today) && task.dueDate !== today)
      .length,
    ready: tasks.length > 0 && open.length === 0,
  };
}

/** High first, then by due date, then as added. A tick never moves a task. */
export const sortTasks = tasks =>
  [...tasks].sort(
    (a, b) =>
      PRIORITIES.indexOf(a.priority) - PRIORITIES.indexOf(b.priority) ||
      compareText(a.dueDate ?? UNDATED, b.dueDate ?? UNDATED) ||
      a.createdAt - b.createdAt,
  );

/** The priorities that have tasks, each with its tasks in order. */
export function groupTasks(tasks) {
  const sorted = sortTasks(tasks);
  return PRIORITIES.map(priority => ({
    priority,
    tasks: sorted.filter(task => task.priority === priority),
  })).filter(group => group.tasks.length > 0);
}

export const dueNow = (tasks, today) =>
  tasks.filter(task => isDueBy(task, today));

export const openHighTasks = tasks =>
  sortTasks(tasks.filter(task => task.priority === 'high' && !task.done));
