/** The household and the office share their screens' parts, but not their operations. */
export const sides = {
  household: { open: 'open', say: 'reply', close: 'close', route: 'Ticket' },
  office: { open: 'openFor', say: 'answer', close: 'resolve', route: 'OfficeTicket' },
} as const;
