import { useEffect, useEffectEvent } from 'react';
import type { Notice } from '../../../domain/notices';
import { useLive } from '../../hooks/useLive';
import { cutoffsOf, isUnread, readMarksOf, type Reader } from '../../services/notices';

/** Tells which of a reader's `listed` newest notices are unread, by a notice and its place. */
export function useIsUnread(reader: Reader, listed: number) {
  const { data: marks, hasMore, loadMore } = useLive(readMarksOf(reader));
  const cutoffs = useLive(cutoffsOf(reader)).data;
  // Marks come in the notices' order, so the first n of them cover at least the first n notices.
  const covered = hasMore ? (marks?.length ?? 0) : Infinity;

  // Reading a notice can fill the last page of marks, so scrolling alone would not keep them up.
  const catchUp = useEffectEvent(loadMore);
  useEffect(() => {
    if (covered < listed) catchUp();
  }, [covered, listed, marks]);

  return (notice: Notice, place: number) =>
    Boolean(marks && cutoffs && place < covered && isUnread(notice, reader, marks, cutoffs));
}
