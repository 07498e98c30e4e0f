import { steer } from './stack';
import { runtime } from '../../dev/runtime';
import { sendCode } from '../../functions/src/accounts/codes';

/** Has a sign-in code sent, and reads it from the stand-in's inbox. */
export async function codeFor(phone, now = Date.now()) {
  await sendCode({ phone, language: 'en' }, { ...runtime, now, origin: phone });
  return (await steer(`/inbox/${phone}`)).code;
}
