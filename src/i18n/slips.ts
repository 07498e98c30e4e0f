import { defineStrings } from './define';

export const slips = defineStrings(
  {
    title: 'Print slips',
    kind: 'On each slip',
    kinds: { inviteSlips: 'Invite code', paymentSlips: 'What is owed' },
    hints: {
      inviteSlips: 'The household’s invite code and QR. Eight slips fit on an A4 page.',
      paymentSlips: 'The household’s unpaid bills and payment QR. Eight slips fit on an A4 page.',
    },
    onlyOwing: 'Only households that owe',
    print_one: 'Print {{count}} slip',
    print_other: 'Print {{count}} slips',
    emptyTitle: 'Nothing to print',
    nobodyOwes: 'Nobody in this building owes anything. Choose another.',
    noHouseholds: 'Import or add the households first.',
    howToJoin:
      'Open Tongyuan, choose Join Estate, and scan this QR or type the code. It is for your household only, so keep it to yourselves.',
    owed: 'Owed · scan to pay',
    otherBills_one: '{{count}} more bill',
    otherBills_other: '{{count}} more bills',
    asOf: 'As of {{moment}}',
    office: 'Office {{phone}}',
  },
  {
    title: '打印通知单',
    kind: '通知单内容',
    kinds: { inviteSlips: '邀请码', paymentSlips: '待缴费用' },
    hints: {
      inviteSlips: '印有本户的邀请码和二维码，每张 A4 纸八户。',
      paymentSlips: '印有本户的待缴账单和缴费码，每张 A4 纸八户。',
    },
    onlyOwing: '只打印有待缴费用的住户',
    print_other: '打印 {{count}} 户',
    emptyTitle: '没有可打印的内容',
    nobodyOwes: '这栋楼没有待缴费用，请选择其他楼栋。',
    noHouseholds: '请先导入或添加住户。',
    howToJoin: '打开同院，选择“加入小区”，扫描二维码或输入邀请码。此码仅供本户使用，请勿外传。',
    owed: '待缴合计 · 扫码缴费',
    otherBills_other: '其余 {{count}} 笔账单',
    asOf: '截至 {{moment}}',
    office: '物业电话 {{phone}}',
  },
);
