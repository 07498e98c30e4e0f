import { Timestamp } from 'firebase-admin/firestore';
import { noContent, peerIn, roomIdOf, type ChatPicture, type Room } from '../../domain/chat';
import { minuteMs } from '../../domain/dates';
import { users } from '../../functions/src/accounts/store';
import { messagesIn } from '../../functions/src/chat/store';
import { found } from '../../functions/src/shared/documents';
import { db } from '../../functions/src/shared/firebase';
import { randomId } from '../../functions/src/shared/ids';
import { draw, uploadAs } from './files';
import type { Demo } from './households';
import type { DemoRole } from './people';

type Said = [by: DemoRole, minutesAgo: number, content: string | ChatPicture];

const keys = `<rect width="100" height="100" fill="#D9C3A0"/>
  <circle cx="40" cy="30" r="14" fill="none" stroke="#64748B" stroke-width="2.5"/>
  <g fill="none" stroke-width="5" stroke-linejoin="round">
    <g stroke="#B7791F"><circle cx="34" cy="48" r="7"/><path d="M34 55v31h8M34 77h6"/></g>
    <g stroke="#94A3B8" transform="rotate(-40 54 42)"><circle cx="54" cy="42" r="7"/><path d="M54 49v33h8M54 73h6"/></g>
  </g><rect x="52" y="12" width="26" height="14" rx="5" fill="#E11D48"/>`;

/** Phones write messages, and the rules would not let them be dated back. */
async function converse({ uids, now, estateId }: Demo, room: Room, said: Said[]) {
  const roomId = roomIdOf(room);
  const batch = db.batch();
  let messageId = '';
  for (const [by, minutesAgo, content] of said) {
    const { id: senderId, nickname, avatarId } = found(await users.doc(uids[by]).get());
    const sentAt = Timestamp.fromMillis(now - minutesAgo * minuteMs);
    messageId = randomId();
    batch.create(messagesIn(roomId).doc(messageId), {
      ...noContent,
      ...(typeof content === 'string' ? { text: content } : { picture: content }),
      senderId,
      nickname,
      avatarId,
      building: '3',
      sentAt,
      hidden: false,
      takenBack: false,
    });
    const marks = { roomId, rooms: { [roomId]: { readAt: sentAt.toMillis() } } };
    batch.set(db.doc(`chatMarks/${senderId}`), marks, { merge: true });
    const recipientId = peerIn(room, senderId);
    const knock = { estateId, roomId, messageId, senderId, recipientId, sentAt };
    if (recipientId) batch.set(db.doc(`knocks/${roomId}_${senderId}`), knock);
  }
  await batch.commit();
  return { roomId, messageId };
}

export async function seedChat(demo: Demo) {
  const { estateId, uids, say, as, now } = demo;
  const { id, width, height } = await uploadAs(uids.elder, 'chat', await draw(keys));

  const advert = await converse(demo, { kind: 'estate', estateId }, [
    [
      'elder',
      1560,
      say(
        '中心花园的腊梅开了，大家有空去看看。',
        'The wintersweet in the garden is in bloom. Go and have a look!',
      ),
    ],
    ['partner', 1545, say('早上路过闻到了，真香！', 'I smelled it on my way out. Lovely!')],
    [
      'resident',
      1500,
      say('请问附近哪里可以修自行车？', 'Does anyone know where to get a bicycle mended?'),
    ],
    [
      'elder',
      1490,
      say('东门出去右转，张师傅手艺很好。', 'Turn right at the east gate. Mr Zhang is very good.'),
    ],
    [
      'neighbour',
      190,
      say(
        '朋友的茶叶店清仓，买二送一，要的私信我！',
        'My friend’s tea shop is clearing stock, three for two. Write to me!',
      ),
    ],
  ]);
  await as('partner', now - 150 * minuteMs)('chat', 'report', { ...advert, reason: 'spam' });

  await converse(demo, { kind: 'building', estateId, building: '3' }, [
    ['neighbour', 1620, say('2号电梯修好了吗？', 'Is the second lift working again?')],
    ['partner', 1610, say('好了，刚坐过。', 'Yes, I just took it.')],
    [
      'elder',
      64,
      say(
        '一楼大厅捡到一串钥匙，已经交到物业前台了。',
        'I found these keys in the lobby. They are at the front desk now.',
      ),
    ],
    ['elder', 63, { id, width, height }],
    [
      'neighbour',
      40,
      say(
        '周六上午羽毛球，还差两位，有人一起吗？',
        'Badminton on Saturday morning. We need two more. Anyone?',
      ),
    ],
    ['resident', 36, say('算我一个！几点集合？', 'Count me in! What time?')],
    ['neighbour', 34, say('九点，东门见。', 'Nine, at the east gate.')],
  ]);

  await as('resident')('chat', 'openDirect', { estateId, userId: uids.elder });
  await converse(demo, { kind: 'direct', estateId, memberIds: [uids.resident, uids.elder] }, [
    ['resident', 130, say('王阿姨，能帮我收一下快递吗？', 'Could you take in a parcel for me?')],
    ['elder', 122, say('没问题。', 'Of course.')],
    ['elder', 18, say('快递到了，下班来拿吧。', 'It is here. Come by after work.')],
  ]);
}
