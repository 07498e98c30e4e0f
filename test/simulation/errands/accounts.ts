import { stored } from '../../support/estate';
import { steer } from '../../support/stack';

/** Often someone whose order is under way. Their phone then goes on as if nothing had happened. */
async function deleteAccount({ server, homes, orders, leavers }, dice) {
  const buyerId = dice.percent(50) && orders.at(-1)?.uid;
  const uid = buyerId || dice.pick(dice.pick(homes).userIds);
  const phone = (await stored(`users/${uid}`))?.phone;
  if (!phone) return;
  await server.call(uid, 'accounts', 'sendCode', { phone, language: 'en' });
  const message = await steer(`/inbox/${phone}`);
  if (!message) return;
  leavers.add(uid);
  await server.call(uid, 'accounts', 'deleteAccount', { code: message.code });
}

export default [[3, deleteAccount]];
