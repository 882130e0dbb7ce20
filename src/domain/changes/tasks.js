import {datedFor} from '../dueDates';
import {findById, updateById} from '../lists';
import {changeWithin, checked, mustFind, upsert} from './common';

const change = (eventId, edit) => changeWithin('tasks', eventId, edit);

/** Adds drafts, each with an id. Rising `createdAt`s keep their order for good. */
export const addTasks = (eventId, drafts, now) =>
  change(eventId, (tasks, event) => {
    const justAdded = tasks
      .map(task => task.createdAt + 1)
      .filter(at => at < now + 1000);
    const first = Math.max(now, ...justAdded);
    const added = drafts.map((draft, index) =>
      checked(
        'tasks',
        datedFor({...draft, eventId, createdAt: first + index}, event.date),
      ),
    );
    return [...tasks, ...added];
  });

export const editTask = ({id, eventId}, fields) =>
  change(eventId, (tasks, event) =>
    upsert(
      tasks,
      checked(
        'tasks',
        datedFor({...mustFind(tasks, id), ...fields}, event.date),
      ),
    ),
  );

export const setTaskDone = ({id, eventId}, done) =>
  change(eventId, tasks => updateById(tasks, id, {done}));

export const removeTasks = (eventId, ids) =>
  change(eventId, tasks => tasks.filter(task => !ids.includes(task.id)));

export const putTaskBack = task =>
  change(task.eventId, (tasks, event) =>
    findById(tasks, task.id) ? tasks : [...tasks, datedFor(task, event.date)],
  );
