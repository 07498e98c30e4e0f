import { randomBytes } from 'node:crypto';
import { dayMs, dayOf, hourMs, startOf } from '../../domain/dates';
import { everyBuilding } from '../../domain/notices';
import type { VoteTerms } from '../../domain/votes';
import { householdIdOf } from '../../functions/src/households/store';
import { randomId } from '../../functions/src/shared/ids';
import { closeVote } from '../../functions/src/votes/close';
import { performAs } from '../perform';
import { runtime } from '../runtime';
import { apply, signUp } from './enrolment';
import type { Demo } from './households';

const otherOwners = [
  ['1', '101', '张', 'Zhang'],
  ['1', '102', '刘', 'Liu'],
  ['1', '801', '杨', 'Yang'],
  ['1', '1201', '黄', 'Huang'],
  ['2', '101', '徐', 'Xu'],
  ['2', '102', '孙', 'Sun'],
  ['2', '1201', '马', 'Ma'],
  ['3', '102', '朱', 'Zhu'],
  ['3', '802', '胡', 'Hu'],
] as const;

/** Owners with no login in the dev panel, so that a live vote has enough ballots to show counts. */
const moreOwners = ({ as, say, estateId, foundedAt }: Demo) =>
  Promise.all(
    otherOwners.map(async ([building, unit, zh, en], index) => {
      const applicantName = say(`${zh}女士`, `Ms ${en}`);
      const uid = await signUp(`+86138000${say('1', '2')}070${index}`, applicantName, foundedAt);
      const application = { estateId, building, unit, applicantName, relation: 'owner' } as const;
      await as('clerk', foundedAt)(
        'households',
        'approve',
        await apply(uid, application, foundedAt),
      );
      return { uid, householdId: householdIdOf(estateId, application) };
    }),
  );

export async function seedVotes(demo: Demo) {
  const { as, say, now, estateId, uids, householdOf } = demo;
  const evening = (days: number) => startOf(dayOf(now)) + days * dayMs + 20 * hourMs;
  const named = (['neighbour', 'elder', 'resident'] as const).map((role) => ({
    uid: uids[role],
    householdId: householdOf(role),
  }));
  const owners = [...(await moreOwners(demo)), ...named];

  type Terms = Pick<VoteTerms, 'question' | 'options' | 'opensAt' | 'closesAt'> &
    Partial<VoteTerms>;

  async function draft(terms: Terms, savedAt: number) {
    const vote = { estateId, voteId: randomId(), savedAt };
    await as('clerk', savedAt)('votes', 'saveDraft', {
      ...vote,
      description: '',
      buildings: [everyBuilding],
      voters: 'members',
      timed: false,
      ...terms,
    });
    return vote;
  }

  /** `choices` are the owners', in turn. The demo's resident is the twelfth. */
  async function hold(terms: Terms, choices: number[]) {
    const vote = await draft(terms, terms.opensAt);
    await as('manager', terms.opensAt)('votes', 'open', vote);
    for (const [turn, { uid, householdId }] of owners.slice(0, choices.length).entries()) {
      const choice = { optionIndex: choices[turn] ?? 0, salt: randomBytes(32).toString('hex') };
      await performAs(uid, terms.opensAt + hourMs)('votes', 'cast', {
        ...vote,
        ...choice,
        householdId,
      });
    }
    if (terms.closesAt < now) await closeVote(vote.voteId, { ...runtime, now: terms.closesAt });
  }

  await Promise.all([
    hold(
      {
        question: say('是否加装电动车充电棚？', 'Should we build a charging shelter for e-bikes?'),
        description: say(
          '拟在东门内侧建 40 个充电位，预算 6.8 万元，从公共收益中支出。',
          'Forty charging points inside the east gate. The ¥68,000 would come from the estate’s shared income.',
        ),
        options: [say('同意', 'Yes'), say('不同意', 'No'), say('弃权', 'Abstain')],
        showResults: 'live',
        opensAt: evening(-4),
        closesAt: evening(3),
      },
      [0, 0, 1, 0, 2, 0, 1, 0, 0, 0, 1],
    ),
    hold(
      {
        question: say('中心花园改造选哪个方案？', 'Which plan for the central garden?'),
        options: [
          say('儿童乐园', 'A playground'),
          say('健身步道', 'A walking track'),
          say('保持原样', 'Leave it as it is'),
        ],
        voters: 'owners',
        opensAt: evening(-40),
        closesAt: evening(-26),
      },
      [0, 1, 0, 0, 2, 1, 0, 1, 0, 0, 1, 0],
    ),
    draft(
      {
        question: say('3栋大堂是否重新装修？', 'Should the lobby of Building 3 be redone?'),
        options: [say('今年装修', 'This year'), say('明年再议', 'Ask again next year')],
        buildings: ['3'],
        opensAt: now,
        closesAt: evening(14),
      },
      now - hourMs,
    ),
  ]);
}
