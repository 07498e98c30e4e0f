import { createHmac } from 'node:crypto';
import { signInCode } from '../../../domain/accounts';
import type { Proof } from '../../../domain/contracts/accounts';
import { dayMs, hourMs, minuteMs } from '../../../domain/dates';
import { refuse } from '../../../domain/errors';
import { allowances, checkAllowance, type Rate } from '../shared/allowances';
import type { Context } from '../shared/area';
import { deleteEach } from '../shared/bulk';
import { retryOnConflict, writeIfUnchanged } from '../shared/conflicts';
import { db } from '../shared/firebase';
import { randomCode } from '../shared/ids';
import type { Handlers } from '../shared/operations';
import { challenges } from './store';

const perNumber: Rate[] = [
  { max: 1, perMs: signInCode.resendMs },
  { max: 5, perMs: hourMs },
  { max: 10, perMs: dayMs },
];
// Roomy, because a lobby full of residents signing up shares one address.
const perCaller: Rate[] = [
  { max: 100, perMs: hourMs },
  { max: 500, perMs: dayMs },
];
// Someone is guessing at this number. Its owner can still get in, once a day.
const underAttack = { failures: 100, rates: [{ max: 1, perMs: dayMs }] };

const keyedHash = ({ setting }: Context, ...parts: string[]) =>
  createHmac('sha256', setting('SIGN_IN_SECRET')).update(parts.join(' ')).digest('hex');

/** Never looks at accounts, so neither its reply nor its timing tells who has one. */
export const sendCode: Handlers<'accounts'>['sendCode'] = async ({ phone, language }, context) => {
  const { now, origin, gateways } = context;
  const numberKey = keyedHash(context, phone);
  const code = randomCode({ alphabet: '0123456789', length: signInCode.digits });

  await retryOnConflict(async () => {
    const [previous, ...spends] = await Promise.all([
      challenges.doc(numberKey).get(),
      checkAllowance(`sms-to-${numberKey}`, perNumber, now),
      checkAllowance(`sms-from-${keyedHash(context, origin)}`, perCaller, now),
    ]);
    const failures = previous.data()?.failures ?? 0;
    if (failures >= underAttack.failures) {
      await checkAllowance(`sms-to-${numberKey}`, underAttack.rates, now);
    }
    const batch = db.batch();
    spends.forEach((spend) => spend(batch));
    await writeIfUnchanged(batch, previous, {
      codeHash: keyedHash(context, phone, code),
      expiresAt: now + signInCode.lifeMs,
      triesLeft: signInCode.tries,
      failures,
      forgetAt: now + 7 * dayMs,
    }).commit();
  });

  const validMinutes = signInCode.lifeMs / minuteMs;
  const outcome = await gateways.sms.sendCode({ phone, code, language, validMinutes });
  if (outcome === 'throttled') refuse('smsThrottled');
};

/** Uses a code up, or refuses. Each try is stored before it is answered, so racing gains none. */
export const redeemCode = ({ phone, code, requestId }: Proof, context: Context) =>
  retryOnConflict(async () => {
    const snapshot = await challenges.doc(keyedHash(context, phone)).get();
    const challenge = snapshot.data();
    if (!challenge || challenge.expiresAt <= context.now) refuse('codeExpired');

    const useOf = (id: string) => keyedHash(context, phone, code, id, String(challenge.expiresAt));
    if (requestId && challenge.usedBy === useOf(requestId)) return { isRepeat: true };
    if (!challenge.triesLeft) refuse('codeExpired');

    const right = challenge.codeHash === keyedHash(context, phone, code);
    const triesLeft = right ? 0 : challenge.triesLeft - 1;
    const failures = right ? 0 : challenge.failures + 1;
    const use = right && requestId ? { usedBy: useOf(requestId) } : {};
    await writeIfUnchanged(db.batch(), snapshot, { triesLeft, failures, ...use }).commit();
    if (!right) refuse('wrongCode', { field: 'code', count: triesLeft });
    return { isRepeat: false };
  });

export async function forgetOldAttempts({ now }: Context) {
  await deleteEach(challenges.where('forgetAt', '<=', now));
  await deleteEach(allowances.where('forgetAt', '<=', now));
}
