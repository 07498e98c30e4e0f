import { defineStrings } from './define';

export const consoleStrings = defineStrings(
  {
    staff: 'Staff console',
    merchant: 'Merchant console',
    overview: 'Overview',
    openTickets: 'open tickets',
    menu: 'Console menu',
    backToApp: 'Back to Home',
    waiting_one: '{{count}} waiting',
    waiting_other: '{{count}} waiting',
    groups: {
      today: 'Today',
      residents: 'Residents',
      money: 'Money',
      gates: 'Doors and parking',
      estate: 'The estate',
      shop: 'My shop',
    },
    roles: { guard: 'Guard', clerk: 'Clerk', manager: 'Manager', merchant: 'Merchant' },
    closed: {
      title: 'This is not part of your work',
      body: 'The estate’s manager can give you the role that it needs.',
    },
  },
  {
    staff: '物业工作台',
    merchant: '商家工作台',
    overview: '概览',
    openTickets: '个工单待处理',
    menu: '工作台菜单',
    backToApp: '回到首页',
    waiting_other: '{{count}} 项待办',
    groups: {
      today: '今日',
      residents: '住户事务',
      money: '收费',
      gates: '门禁与停车',
      estate: '小区管理',
      shop: '我的店铺',
    },
    roles: { guard: '门岗', clerk: '客服', manager: '经理', merchant: '商家' },
    closed: {
      title: '这不在你的职责范围内',
      body: '如有需要，请物业经理为你分配相应的角色。',
    },
  },
);
