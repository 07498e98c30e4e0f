import { minuteMs } from '../../../domain/dates';
import { ballot } from '../../support/votes';

const marginMs = 5 * minuteMs;

/** Some come a little early or late, and some race a housemate for the household's one ballot. */
async function vote({ server, clock, votes, homes }, dice) {
  const isCurrent = ({ opensAt, closesAt }) =>
    opensAt - marginMs < clock.now && clock.now < closesAt + marginMs;
  const chosen = dice.pick(votes.filter(isCurrent)) ?? dice.pick(votes);
  const { householdId, userIds } = dice.pick(homes);

  async function castAs(uid) {
    const input = ballot(chosen, { householdId }, dice.below(chosen.options.length));
    const { result: receipt } = await server.call(uid, 'votes', 'cast', input);
    const words = { question: chosen.question, option: chosen.options[input.optionIndex] };
    if (receipt) chosen.kept.push({ householdId, receipt, choice: { ...input, ...words } });
  }
  await Promise.all((dice.percent(20) ? userIds : [dice.pick(userIds)]).map(castAs));
}

export default [[14, vote]];
