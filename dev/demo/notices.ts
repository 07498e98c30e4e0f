import { dayMs, hourMs } from '../../domain/dates';
import { randomId } from '../../functions/src/shared/ids';
import type { Demo } from './households';

export async function seedNotices({ as, say, now, estateId, householdOf }: Demo) {
  const notices = [
    {
      at: now - 12 * dayMs,
      to: 'household',
      title: say('请到前台领取新门禁卡', 'Your new door cards are ready'),
      body: say(
        '两张门禁卡已办好，请带身份证到物业前台领取。',
        'Two cards are waiting at the front desk. Please bring your ID.',
      ),
    },
    {
      at: now - 5 * dayMs,
      to: 'estate',
      title: say('消防演练通知', 'Fire drill in the central garden'),
      body: say(
        '周六上午 10:00 在中心花园举行消防演练，届时警报会响约 5 分钟，请勿惊慌。',
        'The drill starts on Saturday at 10:00. The alarm will sound for about five minutes.',
      ),
    },
    {
      at: now - 3 * hourMs,
      to: 'buildings',
      title: say('明天上午停水', 'No water tomorrow morning'),
      body: say(
        '因清洗水箱，2栋、3栋明天 9:00–12:00 停水，请提前储水。',
        'The tanks of Buildings 2 and 3 are being cleaned from 9:00 to 12:00. Please store some water tonight.',
      ),
    },
  ] as const;
  const chosen = { estateId, buildings: ['2', '3'], householdId: householdOf('resident') };
  for (const { at, ...notice } of notices) {
    await as('clerk', at)('notices', 'send', { ...notice, ...chosen, noticeId: randomId() });
  }
}
