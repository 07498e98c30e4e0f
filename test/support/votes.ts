import './stack';
import { randomBytes } from 'node:crypto';
import pMap from 'p-map';
import { performAs } from '../../dev/perform';
import { runtime } from '../../dev/runtime';
import { noAccess, withHome } from '../../domain/access';
import { dayMs } from '../../domain/dates';
import { accessOf } from '../../functions/src/accounts/store';
import { buildingsOf, householdCounts, householdIdOf } from '../../functions/src/households/store';
import { randomId } from '../../functions/src/shared/ids';
import { closeVote } from '../../functions/src/votes/close';
import { stored } from './estate';

export const voteInput = ({ estateId }, terms = {}) => ({
  estateId,
  voteId: randomId(),
  question: 'Build a charging shelter?',
  description: '',
  options: ['Yes', 'No', 'Abstain'],
  buildings: ['*'],
  voters: 'members',
  timed: false,
  opensAt: Date.now(),
  closesAt: Date.now() + 7 * dayMs,
  ...terms,
});

/** Saves a draft, and gives what opening it takes. */
export async function draftVote(estate, terms?) {
  const [input, savedAt] = [voteInput(estate, terms), Date.now()];
  await estate.manager.at(savedAt)('votes', 'saveDraft', input);
  return { ...input, savedAt };
}

export async function openVote(estate, terms?) {
  const draft = await draftVote(estate, terms);
  await estate.manager.at()('votes', 'open', draft);
  return draft;
}

export const ballot = ({ voteId }, { householdId }, optionIndex = 0) => ({
  voteId,
  householdId,
  optionIndex,
  salt: randomBytes(32).toString('hex'),
});

/** Casts in process, and gives what the voter's phone would keep. */
export async function castAs(voter, vote, optionIndex = 0) {
  const input = ballot(vote, voter, optionIndex);
  const choice = {
    optionIndex,
    salt: input.salt,
    question: vote.question,
    option: vote.options[optionIndex],
  };
  return { choice, receipt: await voter.at()('votes', 'cast', input) };
}

/** Closes one vote as the job would at its closing time, and leaves all others alone. */
export async function closeOnTime({ voteId, closesAt }) {
  await closeVote(voteId, { ...runtime, now: closesAt });
  return stored(`votes/${voteId}`);
}

/** Lists a building's units, which is what an audience is counted from. */
export async function listUnits({ estateId }, building, count) {
  const units = Array.from({ length: count }, (_, unit) => String(unit));
  await buildingsOf(estateId).doc(building).set({ id: building, units });
  await householdCounts.doc(estateId).delete();
  return units;
}

/** Households with an owner each, who has access but no account. Thousands take seconds. */
export async function addVoters({ estateId }, count, building = 'V') {
  async function addOwner(unit) {
    const [uid, householdId] = [randomId(), householdIdOf(estateId, { building, unit })];
    const home = { estateId, householdId, building, unit, relation: 'owner' };
    await accessOf(uid).create(withHome(noAccess, { ...home, since: 0, historyFrom: 0 }));
    return { uid, householdId, at: (now?) => performAs(uid, now) };
  }
  return pMap(await listUnits({ estateId }, building, count), addOwner, { concurrency: 20 });
}
