import { defineStrings } from './define';

export const privacy = defineStrings(
  {
    title: 'Privacy statement',
    accept: 'Accept and continue',
    sections: {
      kept: {
        title: 'What we keep',
        body: 'Your phone number, to sign you in. Your nickname. The name and household that you give when you apply. Your household’s bills and payments, and which notices you have read.',
      },
      seen: {
        title: 'Who sees it',
        body: 'The estate’s office sees your name, phone number and household. Members of your household see its bills and payments. Neighbours never see your phone number or your unit.',
      },
      shared: {
        title: 'Who else handles it',
        body: 'The data is stored with Google Firebase. The estate’s SMS provider gets your number to send a code, and its payment provider gets the amount and what it is for. There are no adverts and no trackers.',
      },
      phone: {
        title: 'On this phone',
        body: 'A copy of your bills and notices stays here for when you are offline. Signing out erases it. The camera is used only when you ask for it.',
      },
      contact: {
        title: 'Questions',
        body: 'Your estate’s office is responsible for this data. Ask it to see, correct or erase yours. Payment records are kept for the accounts.',
      },
    },
  },
  {
    title: '隐私声明',
    accept: '同意并继续',
    sections: {
      kept: {
        title: '我们保存什么',
        body: '用于登录的手机号、你的昵称、申请入住时填写的姓名和房号、本户的账单与支付记录，以及你读过哪些通知。',
      },
      seen: {
        title: '谁能看到',
        body: '物业可以看到你的姓名、手机号和房号。同户成员可以看到本户的账单与支付记录。邻居看不到你的手机号和房号。',
      },
      shared: {
        title: '还有谁经手',
        body: '数据存放在 Google Firebase。小区的短信服务商会收到你的手机号以发送验证码，支付服务商会收到金额和用途。没有广告，也没有追踪。',
      },
      phone: {
        title: '在这台手机上',
        body: '账单和通知会在本机留一份副本，供离线时查看，退出登录即清除。只有在你需要时才会使用相机。',
      },
      contact: {
        title: '有疑问',
        body: '这些数据由你所在小区的物业负责，你可以向物业要求查阅、更正或删除。支付记录会因记账需要而保留。',
      },
    },
  },
);
