import { hourMs } from '../../../domain/dates';
import { refuse } from '../../../domain/errors';
import { barToCorrecting } from '../../../domain/postings';
import type { Vote, VoteResult } from '../../../domain/votes';
import { claimFiles } from '../files/attach';
import { spendAllowance } from '../shared/allowances';
import { foundIn, type Writer } from '../shared/documents';
import { db } from '../shared/firebase';
import type { Handlers } from '../shared/operations';
import { refuseIfEdited } from '../shared/repeats';
import { postings } from './store';

const postingsPerPerson = [{ max: 60, perMs: hourMs }];

export const publish: Handlers<'postings'>['publish'] = async (input, { uid, now, audit }) => {
  const { postingId: id, fileIds, ...content } = input;
  const superseded = content.supersedesId && postings.doc(content.supersedesId);
  await spendAllowance(`posting-${uid}`, postingsPerPerson, now);

  await db.runTransaction(async (transaction) => {
    const stored = (await transaction.get(postings.doc(id))).data();
    if (stored) {
      const saved = { ...stored, fileIds: stored.attachments.map((file) => file.id) };
      return refuseIfEdited(saved, { ...content, fileIds });
    }

    const [{ files, keep }, original] = await Promise.all([
      claimFiles(transaction, fileIds, { uid, purpose: 'posting' }),
      superseded && transaction.get(superseded),
    ]);
    if (original) {
      const bar = barToCorrecting(foundIn(content.estateId, original));
      if (bar) refuse(bar);
      transaction.update(original.ref, { correctedById: id });
    }
    keep({ forGood: true });
    transaction.create(postings.doc(id), {
      ...content,
      id,
      attachments: files,
      vote: null,
      correctedById: null,
      authorId: uid,
      publishedAt: now,
    });
    audit(transaction, { title: content.title });
  });
};

export function postResult(writer: Writer, vote: Vote, result: VoteResult, now: number) {
  // No caller can make an id with a hyphen, so the office cannot take this one first.
  const id = `vote-${vote.id}`;
  writer.create(postings.doc(id), {
    id,
    estateId: vote.estateId,
    category: 'decisions',
    title: vote.question,
    body: vote.description,
    attachments: [],
    vote: { id: vote.id, options: vote.options, households: vote.households, result },
    supersedesId: null,
    correctedById: null,
    authorId: null,
    publishedAt: now,
  });
}
