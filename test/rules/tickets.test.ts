import { where } from 'firebase/firestore';
import { office } from '../support/cast';
import { saying, ticketInput } from '../support/tickets';
import { describeRules, readableBy } from './table';

async function answeredTicket({ clerk, household }, openedAt) {
  const answer = saying(ticketInput(household));
  await clerk.at(openedAt)('tickets', 'openFor', answer);
  await clerk.at()('tickets', 'answer', answer);
  return answer;
}

const ticketOf = (openedAt) => async (cast) => ({
  path: `tickets/${(await answeredTicket(cast, openedAt)).ticketId}`,
  filters: [
    where('estateId', '==', cast.estateId),
    where('householdId', '==', cast.householdId),
    where('createdAt', '>=', openedAt),
  ],
});

const threadOf = (openedAt) => async (cast) => {
  const { ticketId, messageId } = await answeredTicket(cast, openedAt);
  return { path: `ticketMessages/${messageId}`, filters: [where('ticketId', '==', ticketId)] };
};

describeRules({
  tickets: { allow: readableBy(['member', ...office]), sample: ticketOf(1) },
  ticketMessages: { allow: readableBy(['member', ...office]), sample: threadOf(1) },
  'tickets of earlier residents': { allow: readableBy(office), sample: ticketOf(-1) },
  'a late answer to earlier residents': { allow: readableBy(office), sample: threadOf(-1) },
});
