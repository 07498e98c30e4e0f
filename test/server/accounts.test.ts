import { randomInt } from 'node:crypto';
import { signInWithCustomToken } from 'firebase/auth';
import { describe, expect, test } from 'vitest';
import { performAs, runJob } from '../../dev/perform';
import { runtime } from '../../dev/runtime';
import { dayMs, hourMs, minuteMs } from '../../domain/dates';
import { sendCode } from '../../functions/src/accounts/codes';
import { db } from '../../functions/src/shared/firebase';
import { randomId } from '../../functions/src/shared/ids';
import { originOf } from '../../functions/src/shared/origin';
import { everyone, signedIn } from '../support/cast';
import { codeFor } from '../support/codes';
import { newEstate, stored } from '../support/estate';
import { callOver, newClient, newPerson, newPhone } from '../support/people';
import { steer } from '../support/stack';
import { describePermissions, outcome } from './permissions';

const at = (now) => performAs(undefined, now);
const send = (call, phone) => call('accounts', 'sendCode', { phone, language: 'en' });

async function credentials(phone = newPhone(), call = newClient().call) {
  await send(call, phone);
  return { phone, code: (await steer(`/inbox/${phone}`)).code, language: 'en', privacyVersion: 1 };
}

const signIn = (input, call = newClient().call) => call('accounts', 'signIn', input);
const mistyped = (input, by = 1) => ({
  ...input,
  code: String((Number(input.code) + by) % 1e6).padStart(6, '0'),
});

let lastSentAt = Date.now();

describePermissions('accounts', {
  sendCode: { allow: everyone, input: () => ({ phone: newPhone(), language: 'zh' }) },
  signIn: { allow: everyone, input: () => credentials() },
  refreshClaims: { allow: signedIn, input: () => ({}) },
  setAvatar: { allow: signedIn, input: () => ({ avatarId: null }) },
  exportData: { allow: signedIn, input: () => ({}) },
  changePhone: { allow: signedIn, input: () => credentials() },
  deleteAccount: {
    allow: signedIn,
    usesUpCast: true,
    async input({ estate, otherEstate }, { uid }) {
      await [estate, otherEstate].find(({ manager }) => manager.uid === uid)?.addStaff('manager');
      return { code: await codeFor((await stored(`users/${uid}`)).phone, (lastSentAt += hourMs)) };
    },
  },
});

describe('signing in', () => {
  test('a used code works again only for the request that used it, and not once it has expired', async () => {
    const input = { ...(await credentials()), requestId: randomId() };
    await signIn(input);
    expect(await signIn(input)).toMatchObject({ token: expect.any(String), newcomer: true });

    for (const [other, call] of [
      [{ ...input, requestId: randomId() }],
      [{ ...input, requestId: undefined }, at()],
      [mistyped(input)],
      [input, at(Date.now() + hourMs)],
    ])
      expect(await outcome(signIn(other, call))).toBe('codeExpired');
  });

  test('a new number gets an account, and the same one however it is typed', async () => {
    const input = await credentials();
    const first = await signIn({
      ...input,
      phone: input.phone.slice(3).replace(/\d/g, (digit) => '０１２３４５６７８９'[digit]),
    });
    const { user } = await signInWithCustomToken(newClient().auth, first.token);
    expect(first.newcomer).toBe(true);
    expect(await stored(`users/${user.uid}`)).toMatchObject({
      phone: input.phone,
      privacyVersion: 1,
      privacyAcceptedAt: expect.any(Number),
    });

    const later = at(Date.now() + 2 * minuteMs);
    const second = await signIn(await credentials(input.phone, later), later);
    expect(second.newcomer).toBe(false);
    expect((await signInWithCustomToken(newClient().auth, second.token)).user.uid).toBe(user.uid);
  });

  test('the token carries the role and the estate', async () => {
    const { manager, estateId } = await newEstate();
    const { token } = await signIn(await credentials(manager.phone));
    const { user } = await signInWithCustomToken(newClient().auth, token);
    expect((await user.getIdTokenResult()).claims).toMatchObject({ role: 'staff', estateId });
  });

  test('neither a code nor its number is stored as it is', async () => {
    const { code, phone } = await credentials();
    const kept = JSON.stringify(
      (await db.collection('challenges').get()).docs.map((doc) => [doc.id, doc.data()]),
    );
    expect(code).toMatch(/^\d{6}$/);
    expect(kept).not.toContain(`"${code}"`);
    expect(kept).not.toContain(phone.slice(3));
  });

  test('a code works once, even when it is sent five times at once', async () => {
    const input = await credentials();
    const outcomes = await Promise.all(
      Array.from({ length: 5 }, () => outcome(signIn(input, at()))),
    );
    expect(outcomes.sort()).toEqual([...Array(4).fill('codeExpired'), 'ok']);
  });

  test('a code lasts five minutes', async () => {
    const now = Date.now();
    const input = await credentials(newPhone(), at(now));
    expect(await outcome(signIn(input, at(now + 5 * minuteMs)))).toBe('codeExpired');
    expect(await outcome(signIn(input, at(now + 5 * minuteMs - 1)))).toBe('ok');
  });

  test('twenty guesses at once get five tries, and then the right code is dead', async () => {
    const input = await credentials();
    const outcomes = await Promise.all(
      Array.from({ length: 20 }, (_, index) => outcome(signIn(mistyped(input, index + 1), at()))),
    );
    expect(outcomes.filter((code) => code === 'wrongCode')).toHaveLength(5);
    expect(await outcome(signIn(input))).toBe('codeExpired');
  });

  test('the fifth try can still be the right one', async () => {
    const input = await credentials();
    for (const count of [4, 3, 2, 1]) {
      await expect(signIn(mistyped(input))).rejects.toMatchObject({
        code: 'wrongCode',
        values: { count },
      });
    }
    expect(await outcome(signIn(input))).toBe('ok');
  });

  test('replies are the same with and without an account', async () => {
    async function replies(phone) {
      const refusal = (input) => signIn(input).catch(({ code, values }) => ({ code, values }));
      const unsent = await refusal({ phone, code: '000000', language: 'en', privacyVersion: 1 });
      return [
        unsent,
        await refusal(mistyped(await credentials(phone))),
        await outcome(send(at(), phone)),
      ];
    }
    expect(await replies((await newPerson()).phone)).toEqual(await replies(newPhone()));
  });
});

describe('sending codes', () => {
  test('a number gets one a minute, five an hour and ten a day', async () => {
    const [phone, start] = [newPhone(), Date.now()];
    const sendAt = (ms) => outcome(send(at(start + ms), phone));
    for (const hour of [0, 2]) {
      for (const minute of [0, 1, 2, 3, 4]) {
        expect(await sendAt(hour * hourMs + minute * minuteMs)).toBe('ok');
        expect(await sendAt(hour * hourMs + minute * minuteMs + 59_000)).toBe('tooOften');
      }
      expect(await sendAt(hour * hourMs + 59 * minuteMs)).toBe('tooOften');
    }
    expect(await sendAt(23 * hourMs)).toBe('tooOften');
    expect(await sendAt(dayMs)).toBe('ok');
  });

  test('sends at once to one number make one text', async () => {
    const phone = newPhone();
    const outcomes = await Promise.all(Array.from({ length: 6 }, () => outcome(send(at(), phone))));
    expect(outcomes.filter((code) => code === 'ok')).toHaveLength(1);
  });

  test('a caller gets a hundred an hour, whatever the numbers and its own addresses', async () => {
    const network = `2001:db8:${randomInt(1000, 10_000)}`;
    const from = (address) => callOver.bind(null, { 'x-forwarded-for': `made up, ${address}` });
    const context = { ...runtime, now: Date.now(), origin: originOf(`${network}::1`) };
    for (let sent = 0; sent < 99; sent++)
      await sendCode({ phone: newPhone(), language: 'en' }, context);
    expect(await outcome(send(from(`${network}::2`), newPhone()))).toBe('ok');
    expect(await outcome(send(from(`${network}:0:a:b:c:d`), newPhone()))).toBe('tooOften');
    expect(await outcome(send(from(`${network}:1::2`), newPhone()))).toBe('ok');
  });

  test("the provider's own throttle is passed on", async () => {
    const phone = newPhone();
    await steer(`/inbox/${phone}/throttle`, {});
    expect(await outcome(send(newClient().call, phone))).toBe('smsThrottled');
  });

  test('old attempts are forgotten', async () => {
    await credentials();
    await runJob('forgetOldAttempts', Date.now() + 30 * dayMs);
    expect((await db.collection('challenges').get()).size).toBe(0);
  });
});
