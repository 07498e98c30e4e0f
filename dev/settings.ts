import { local } from './local';

const webhookSecret = (name: string) =>
  `whsec_${Buffer.from(`stand-in secret for the ${name} endpoint`).toString('base64')}`;

/** The server's settings, pointed at the stand-ins. None of these secrets guards anything. */
export const localSettings = {
  SERVER_URL: local.serverUrl,
  SIGN_IN_SECRET: 'stand-in secret for hashing sign-in codes',
  BALLOT_SECRET: 'stand-in secret for sealing ballots',
  DOOR_URL: `${local.standInsUrl}/door`,
  DOOR_SECRET: webhookSecret('door'),
  BARRIER_SECRET: webhookSecret('barrier'),
  PAYMENT_URL: `${local.standInsUrl}/payment`,
  PAYMENT_SECRET: webhookSecret('payment'),
  SMS_URL: `${local.standInsUrl}/sms`,
  SMS_SECRET: webhookSecret('SMS'),
};
