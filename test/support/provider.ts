import { steer } from './stack';

/** The stand-in payment provider, seen from the payer's and the tester's side. */
export const provider = {
  /** Pays, and waits for the server's answers to the notifications. `{ times: 0 }` drops them. */
  pay: (paymentId, delivery = {}) => steer(`/trades/${paymentId}/pay`, delivery),
  notify: (paymentId, delivery = {}) => steer(`/trades/${paymentId}/notify`, delivery),
  trade: (paymentId) => steer(`/trades/${paymentId}`),
  alter: (paymentId, change) => steer(`/trades/${paymentId}`, change),
  misbehave: (paymentId, faults) => steer(`/trades/${paymentId}/faults`, faults),
  refundsOf: async (paymentId) => Object.values((await steer(`/trades/${paymentId}`)).refunds),
};
