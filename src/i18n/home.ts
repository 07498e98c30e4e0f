import { defineStrings } from './define';

export const home = defineStrings(
  {
    title: 'Home',
    greeting: {
      morning: 'Good morning, {{name}}',
      afternoon: 'Good afternoon, {{name}}',
      evening: 'Good evening, {{name}}',
    },
    todo: 'To do',
    allDone: 'Nothing needs you right now',
    allDoneBody: 'What falls due or awaits your answer shows here.',
    work: 'Your work',
    liveHere: 'Do you live here too?',
    joinBody: 'Join with the office’s invite code to pay bills, open doors and meet neighbours.',
  },
  {
    title: '首页',
    greeting: {
      morning: '早上好，{{name}}',
      afternoon: '下午好，{{name}}',
      evening: '晚上好，{{name}}',
    },
    todo: '待办',
    allDone: '暂时没有要处理的事',
    allDoneBody: '快到期或等你回复的事项会显示在这里。',
    work: '我的工作',
    liveHere: '你也住在小区里？',
    joinBody: '用物业发的邀请码加入，就能缴费、开门，和邻居聊天。',
  },
);
