import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { hourMs } from '../../../domain/dates';
import type { Context, Runtime } from './area';
import { collectionOf } from './documents';

interface FollowUpRequest {
  name: string;
  subjectId: string;
  /** For a request that the trigger never got, or did not finish. */
  forgetAt: number;
}

export const followUpRequests = collectionOf<FollowUpRequest>('followUps');

/** A function may be frozen once it has answered, so the work goes to one that a write starts. */
export const handToTrigger: Runtime['handOver'] = async ({ name }, subjectId, { now }) => {
  await followUpRequests.add({ name, subjectId, forgetAt: now + hourMs });
};

export async function takeFollowUp(request: DocumentSnapshot, context: Context) {
  const { name, subjectId } = request.data() as FollowUpRequest;
  const followUp = context.areas
    .flatMap((area) => area.followUp ?? [])
    .find((each) => each.name === name);
  if (!followUp) return;
  try {
    await followUp.run(subjectId, context);
  } finally {
    await request.ref.delete();
  }
}
