import { defineStrings } from './define';

export const consoleStrings = defineStrings(
  {
    staff: 'Staff console',
    merchant: 'Merchant console',
    overview: 'Overview',
    openTickets: 'open tickets',
    menu: 'Console menu',
    backToApp: 'Back to Home',
    waiting: '{{label}}, {{count}} waiting',
    firstSteps: {
      title: 'First steps',
      done: 'Done',
      households: {
        title: 'Add the households',
        detail: 'Import the office’s spreadsheet, or add them one by one.',
      },
      residents: {
        title: 'Invite the residents',
        detail: 'Print each household’s code, then approve who applies.',
      },
      bills: {
        title: 'Issue the first bills',
        detail: 'Set up a fee plan and run it for this month.',
      },
    },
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
    openTickets: '待处理工单',
    menu: '工作台菜单',
    backToApp: '回到首页',
    waiting: '{{label}}，{{count}} 项待办',
    firstSteps: {
      title: '开始使用',
      done: '已完成',
      households: { title: '添加住户', detail: '导入物业现有的表格，或逐户添加。' },
      residents: { title: '邀请住户加入', detail: '打印每户的邀请码，再审核他们的申请。' },
      bills: { title: '开出第一批账单', detail: '新建收费方案，为本月出账。' },
    },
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
