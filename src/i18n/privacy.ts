import { defineStrings } from './define';

// Raise `privacyVersion` with any change of substance.
export const privacy = defineStrings(
  {
    title: 'Privacy statement',
    accept: 'Accept and continue',
    summary:
      'Tongyuan keeps only what running your estate needs. Neighbours see your nickname, picture and building, never your phone number or unit. There are no adverts and no trackers, and your position is never read.',
    sections: {
      account: {
        title: 'Your account and household',
        body: 'Until you delete your account we keep your phone number, nickname and picture, the name and household that you apply with, what you have read, and whom you block. Your household sees that you belong to it. The office sees your name, number and household, also after you leave, and how many people opened a notice. Separately, it keeps its own list of owners. To stop guessing, each request for a code leaves a scrambled form of the number and network address for up to 8 days.',
      },
      money: {
        title: 'Bills and orders',
        body: 'Your household and the office see its bills and payments. Whoever scans your household’s QR sees the unit and the total. A merchant sees the address, number and note on an order once it is paid; the office sees its goods, its amount and whose account paid. These records are kept for good, for the accounts.',
      },
      talk: {
        title: 'Chat and service',
        body: 'A room’s residents, later ones too, see your messages until you take them back or delete your account. The office cannot read direct chats. It sees a message that someone reports, even if you take it back. Tickets are kept for good, and your household and the office see them. Photos are stored without their location, and whoever is given a photo’s link can open it.',
      },
      gates: {
        title: 'Doors and parking',
        body: 'Door openings and visitor passes are kept for 90 days. The office sees openings without names; if it looks yours up, you are shown why. Your household is told of each use of a pass. Bluetooth readings never leave your phone. Your household and the estate’s staff see your plates. A stay in the car park is kept for 180 days, and longer while it is unpaid. The barrier’s photographs are not stored here.',
      },
      votes: {
        title: 'Votes',
        body: 'Ballots name nobody, are sealed, and are kept for good. Your household sees that it has voted. The office cannot see who voted or for what, though a unanimous result shows every voter’s choice. Only someone who holds both the database and the server’s secret could open them.',
      },
      shared: {
        title: 'Who else handles it',
        body: 'The data is stored with Google Firebase, outside mainland China. The estate’s SMS provider gets your number to send a code. Its payment provider gets the amount, what it is for, and the unit, plate or order number.',
      },
      phone: {
        title: 'On this phone',
        body: 'Copies for when you are offline, drafts and unsent messages, reminders, your cart and the secret that checks your ballot. Signing out erases them all.',
      },
      rights: {
        title: 'Your choices',
        body: 'Under Me you can download your data or delete your account. Deleting removes your profile, number, messages, pictures, addresses and plates. Ballots stay, as do payments and orders without you, and the office’s list of owners. What you did as staff or sold as a merchant stays on record, without your name. Backups expire within 30 days.',
      },
      contact: {
        title: 'Whom to ask',
        body: 'Your estate’s property office is responsible for this data. Call it or open a ticket under Service to have anything explained or corrected, its list of owners included.',
      },
    },
  },
  {
    title: '隐私声明',
    accept: '同意并继续',
    summary:
      '同院只保存管理小区所必需的信息。邻居只能看到你的昵称、头像和楼栋，看不到手机号和房号。没有广告，没有追踪，也从不读取你的位置。',
    sections: {
      account: {
        title: '账号与房屋',
        body: '在你注销账号之前，我们会保存你的手机号、昵称、头像、申请入住时填写的姓名和房号、已读记录和屏蔽名单。同户成员可以看到你属于本户。物业可以看到你的姓名、手机号和房号（搬离后也是如此），以及每条通知有多少人打开过。物业另有一份自己的业主名册。为防止验证码被猜测，每次获取验证码时的手机号和网络地址会以加密摘要的形式保存，最多 8 天。',
      },
      money: {
        title: '账单与订单',
        body: '本户成员和物业可以看到本户的账单与支付记录。扫描本户缴费码的人可以看到房号和应缴总额。订单付款后，商家可以看到收货地址、联系电话和备注，物业可以看到商品、金额以及由哪位用户付款。这些记录因记账需要而永久保留。',
      },
      talk: {
        title: '聊天与报修',
        body: '在你撤回消息或注销账号之前，同一聊天中的住户（包括后加入的）都能看到你的消息。物业无法查看私聊，只能看到被举报的那一条，撤回后也是如此。工单永久保存，仅本户成员和物业可见。照片保存时会去除位置信息，得到照片链接的人都能打开它。',
      },
      gates: {
        title: '门禁与停车',
        body: '开门记录和访客通行证保存 90 天。物业看到的开门记录不含姓名；如果查询了你的记录，你会看到查询原因。通行证每使用一次，本户会收到一条通知。蓝牙信号数据不会离开你的手机。本户成员和物业人员可以看到你的车牌。停车记录保存 180 天，未缴清的会继续保留。同院不保存道闸拍摄的照片。',
      },
      votes: {
        title: '投票',
        body: '选票不记名，加密后永久保存。本户成员可以看到本户已投票。物业看不到谁投了票，也看不到投给了哪一项，但全票一致的结果会表明每位投票人的选择。只有同时掌握数据库和服务器密钥的人才可能解开选票。',
      },
      shared: {
        title: '还有谁经手',
        body: '数据存放在中国大陆境外的 Google Firebase。小区的短信服务商会收到你的手机号以发送验证码；支付服务商会收到金额、用途，以及房号、车牌号或订单号。',
      },
      phone: {
        title: '在这台手机上',
        body: '供离线查看的副本、草稿和未发出的消息、提醒、购物车，以及用于核验选票的密钥。退出登录即全部清除。',
      },
      rights: {
        title: '你的权利',
        body: '你可以在“我的”中下载自己的数据或注销账号。注销会删除你的个人资料、手机号、消息、图片、收货地址和车牌；选票、去除个人信息后的支付与订单记录，以及物业的业主名册会保留。你作为物业人员的操作记录或作为商家的销售记录会不具名保留。备份在 30 天内过期。',
      },
      contact: {
        title: '联系谁',
        body: '这些数据由你所在小区的物业负责。如需解释或更正（包括业主名册），请致电物业，或在应用中提交工单。',
      },
    },
  },
);
