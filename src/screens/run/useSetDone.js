import {useRef} from 'react';
import useLatestCallback from 'use-latest-callback';
import {
  retickSegment,
  tickSegment,
  untickSegment,
} from '../../domain/changes/segments';
import {SECOND} from '../../domain/dates';
import {useCommit} from '../../hooks/useCommit';

const SLIP_MS = 10 * SECOND;

/**
 * Ticks or unticks one of `segments`. A tick straight after an untick mends a
 * slip of the thumb: it brings back the old times, so the live timer is unmoved.
 */
export function useSetDone(segments) {
  const commit = useCommit();
  const unticked = useRef(null);
  return useLatestCallback((segment, done) => {
    const now = Date.now();
    const slip = unticked.current;
    unticked.current = done
      ? null
      : {id: segment.id, at: now, before: segments};
    if (!done) return commit(untickSegment(segment));
    return commit(
      slip?.id === segment.id && now - slip.at < SLIP_MS
        ? retickSegment(segment, slip.before)
        : tickSegment(segment, now),
    );
  });
}
