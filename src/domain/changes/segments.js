import {findById, updateById, withFields, withoutId} from '../lists';
import {inOrder} from '../schedule';
import {changeWithin, checked, mustFind, upsert} from './common';

const UNTICKED = {done: false, doneAt: null};

const change = (eventId, edit) => changeWithin('segments', eventId, edit);
const currentOf = segments => inOrder(segments).find(segment => !segment.done);

// "Starts now" holds only while its segment is on: kept, it would give a wrong
// time when the show came back to it.
function leavingCurrent(before, after) {
  const left = currentOf(before);
  if (!left || currentOf(after).id === left.id) return after;
  return updateById(after, left.id, {startedAt: null});
}

const untick = (segments, id) =>
  leavingCurrent(segments, updateById(segments, id, UNTICKED));

export const saveSegment = (eventId, fields) =>
  change(eventId, segments => {
    const base = findById(segments, fields.id) ?? {
      ...UNTICKED,
      eventId,
      position: Math.max(-1, ...segments.map(segment => segment.position)) + 1,
    };
    return upsert(segments, checked('segments', {...base, ...fields}));
  });

export const deleteSegment = ({id, eventId}) =>
  change(eventId, segments => withoutId(segments, id));

export const moveSegment = ({id, eventId}, to) =>
  change(eventId, segments => {
    const order = withoutId(inOrder(segments), id);
    order.splice(to, 0, mustFind(segments, id));
    return leavingCurrent(
      segments,
      order.map((segment, position) => withFields(segment, {position})),
    );
  });

export const tickSegment = ({id, eventId}, now) =>
  change(eventId, segments => {
    // Undo finds the last tick by its time, so no two are equal.
    const taken = new Set(segments.map(segment => segment.doneAt));
    let doneAt = now;
    while (taken.has(doneAt)) doneAt += 1;
    return updateById(segments, id, {done: true, doneAt});
  });

export const untickSegment = ({id, eventId}) =>
  change(eventId, segments => untick(segments, id));

/** Takes back an untick, given the segments as they were before it. */
export const retickSegment = ({id, eventId}, before) =>
  change(eventId, segments => {
    const {doneAt} = mustFind(before, id);
    const ticked = updateById(segments, id, {done: true, doneAt});
    const left = currentOf(before);
    return left
      ? updateById(ticked, left.id, {startedAt: left.startedAt})
      : ticked;
  });

export const lastTicked = segments =>
  inOrder(segments).reduce(
    (last, segment) =>
      segment.done && (!last || segment.doneAt >= last.doneAt) ? segment : last,
    null,
  );

export const startSegment = ({id, eventId}, now) =>
  change(eventId, segments => updateById(segments, id, {startedAt: now}));

export const clearTicks = eventId =>
  change(eventId, segments =>
    segments.map(segment =>
      withFields(segment, {...UNTICKED, startedAt: null}),
    ),
  );
