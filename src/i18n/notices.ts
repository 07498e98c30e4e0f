import { defineStrings } from './define';

export const notices = defineStrings(
  {
    title: 'Notices',
    notice: 'Notice',
    unread: 'Unread',
    emptyTitle: 'No notices yet',
    emptyBody: 'New bills and word from the office will show here.',
    unknownBody: 'Update the app to read this notice.',
  },
  {
    title: '通知',
    notice: '通知详情',
    unread: '未读',
    emptyTitle: '还没有通知',
    emptyBody: '新账单和物业的消息会显示在这里。',
    unknownBody: '请更新应用后查看这条通知。',
  },
);
