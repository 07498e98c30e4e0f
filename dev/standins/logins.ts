import { Hono } from 'hono';
import { auth } from '../../functions/src/shared/firebase';

/** Test logins: a token from the Auth emulator for any account, with no code. */
export const logins = new Hono().get('/logins/:phone', async (c) => {
  const { uid } = await auth.getUserByPhoneNumber(c.req.param('phone'));
  return c.json(await auth.createCustomToken(uid));
});
