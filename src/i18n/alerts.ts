import { defineStrings } from './define';

export const alerts = defineStrings(
  {
    title: 'Bill and vote reminders',
    bill: 'This bill is due on {{day}}.',
    vote: 'Voting closes on {{day}} at {{time}}. Have your household’s say.',
  },
  {
    title: '缴费和投票提醒',
    bill: '这笔账单将于{{day}}到期。',
    vote: '投票将于{{day}} {{time}} 截止，别忘了投出本户的一票。',
  },
);
