import type { Audience, Notice, NoticeContent } from '../../../domain/notices';
import { collectionOf, type Writer } from '../shared/documents';

export const notices = collectionOf<Notice>('notices');

type Recipients = Pick<Audience, 'estateId'> &
  ({ buildings: string[] } | { householdId: string } | { userId: string });

/** One document, whatever the size of its audience, in the same commit as what it tells of. */
export function raiseNotice(
  writer: Writer,
  to: Recipients,
  content: NoticeContent,
  sentAt: number,
  id = notices.doc().id,
) {
  const nobody = { buildings: [], householdId: null, userId: null };
  return writer.create(notices.doc(id), { id, sentAt, ...nobody, ...to, ...content });
}
