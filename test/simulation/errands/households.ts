import { signUp } from '../../../dev/demo/enrolment';
import { membershipIdOf } from '../../../domain/households';
import { peopleOf } from '../../../functions/src/households/store';
import { docsOf } from '../../../functions/src/shared/documents';
import { stored } from '../../support/estate';
import { newPhone } from '../../support/people';

async function moveIn({ server, office, clock }, home) {
  const uid = await signUp(newPhone(), 'Newcomer', clock.now);
  const invite = await stored(`invites/${home.householdId}`);
  const application = { ...home, code: invite.code, applicantName: 'Newcomer', relation: 'owner' };
  await server.call(uid, 'households', 'join', application);
  const membershipId = membershipIdOf(home.householdId, uid);
  const { code } = await office('households', 'approve', { membershipId, relation: 'owner' });
  if (code === 'ok') home.userIds = [uid];
}

/** Those who left go on using the app as before, until a newcomer has the flat. */
async function moveOut(world, dice) {
  const home = dice.pick(world.homes);
  const { householdId } = home;
  const { historyFrom } = await stored(`households/${householdId}`);
  const userIds = docsOf(await peopleOf(householdId).get()).map(({ userId }) => userId);
  await world.office('households', 'moveOut', { householdId, userIds, historyFrom });
  world.clock.afterMinutes(dice.below(10), () => moveIn(world, home));
}

export default [[3, moveOut]];
