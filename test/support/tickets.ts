import { randomId } from '../../functions/src/shared/ids';

export const ticketInput = ({ estateId, householdId }, fields = {}) => ({
  estateId,
  householdId,
  ticketId: randomId(),
  category: 'repair',
  text: 'The kitchen tap leaks',
  photoIds: [],
  ...fields,
});

/** Opens a ticket, and gives what names it to the household's operations and the office's. */
export async function openTicket(resident, fields?, at?) {
  const input = ticketInput(resident, fields);
  await resident.at(at)('tickets', 'open', input);
  return { estateId: input.estateId, householdId: input.householdId, ticketId: input.ticketId };
}

export async function closedTicket(resident) {
  const ticket = await openTicket(resident);
  await resident.at()('tickets', 'close', ticket);
  return ticket;
}

export const saying = (ticket, text = 'Any news?') => ({ ...ticket, messageId: randomId(), text });
