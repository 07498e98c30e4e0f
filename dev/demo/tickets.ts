import { hourMs } from '../../domain/dates';
import type { TicketCategory } from '../../domain/tickets';
import { randomId } from '../../functions/src/shared/ids';
import { draw, uploadAs } from './files';
import type { Demo } from './households';

const leak = `<rect width="100" height="100" fill="#E7E5E4"/><rect y="82" width="100" height="18" fill="#A8A29E"/>
  <path d="M34 0v40a14 14 0 0 0 28 0V30h38" fill="none" stroke="#94A3B8" stroke-width="11"/>
  <path d="M26 24h16M54 38h16" stroke="#64748B" stroke-width="5"/>
  <g fill="#38BDF8"><path d="M48 62q7 10 0 12q-7-2 0-12"/><ellipse cx="48" cy="89" rx="22" ry="4"/></g>`;

export async function seedTickets({ estateId, uids, say, as, now, householdOf }: Demo) {
  const ago = (hours: number) => now - hours * hourMs;

  async function open(
    by: 'resident' | 'neighbour',
    hoursAgo: number,
    category: TicketCategory,
    text: string,
    photoIds: string[] = [],
  ) {
    const ticket = { estateId, householdId: householdOf(by), ticketId: randomId() };
    await as(by, ago(hoursAgo))('tickets', 'open', { ...ticket, category, text, photoIds });
    return ticket;
  }
  const saying = (zh: string, en: string) => ({ messageId: randomId(), text: say(zh, en) });

  const lamp = await open(
    'resident',
    300,
    'repair',
    say('12楼楼道灯不亮了', 'The landing light on floor 12 is out'),
  );
  await as('clerk', ago(296))('tickets', 'answer', {
    ...lamp,
    ...saying('已换好灯泡，谢谢反映。', 'The bulb is replaced. Thank you for telling us.'),
  });
  await as('clerk', ago(295))('tickets', 'resolve', lamp);
  await as('resident', ago(290))('tickets', 'rate', { ...lamp, rating: 5 });

  const photo = await uploadAs(uids.resident, 'ticket', await draw(leak));
  const pipe = await open(
    'resident',
    5,
    'repair',
    say('厨房水管漏水', 'The pipe under the kitchen sink leaks'),
    [photo.id],
  );
  await as('manager', ago(4.6))('tickets', 'assign', { ...pipe, assigneeId: uids.clerk });
  await as('clerk', ago(4.5))('tickets', 'answer', {
    ...pipe,
    ...saying(
      '收到。请先关上水槽下的角阀，下午家里有人吗？',
      'Please close the valve under the sink. Is anyone in this afternoon?',
    ),
  });
  await as('resident', ago(4))('tickets', 'reply', {
    ...pipe,
    ...saying('已关好，两点以后有人。', 'Done. We are in after two.'),
  });
  await as('clerk', ago(3.8))('tickets', 'answer', {
    ...pipe,
    ...saying('好的，师傅 14:00 上门。', 'The plumber will come at 14:00.'),
  });

  await open(
    'neighbour',
    20,
    'complaint',
    say('楼上装修，午休时间还在用电钻', 'Drilling upstairs during the quiet hours'),
  );
  await as('clerk', ago(2))('tickets', 'openFor', {
    estateId,
    householdId: householdOf('elder'),
    ticketId: randomId(),
    category: 'other',
    text: say('来电：想请人帮忙搬走旧沙发', 'Phoned for help taking away an old sofa'),
    photoIds: [],
  });
}
