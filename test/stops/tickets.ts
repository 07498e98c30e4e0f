const ownTicket = async ({ first, householdId }) =>
  (await first('tickets', { householdId, status: 'inProgress' })).id;

export default {
  Service: { as: 'resident', path: '/service' },
  NewTicket: { as: 'resident', path: '/service/new' },
  Ticket: { as: 'resident', path: async (demo) => `/service/tickets/${await ownTicket(demo)}` },
  OfficeTickets: { as: 'clerk', path: '/office/tickets' },
  OfficeTicket: { as: 'clerk', path: async (demo) => `/office/tickets/${await ownTicket(demo)}` },
  NewOfficeTicket: { as: 'clerk', path: '/office/new-ticket' },
};
