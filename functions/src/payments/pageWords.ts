const en = {
  pay: 'Pay',
  backToApp: 'Back to Tongyuan',
  resultInApp: 'The result is in the app',
  tryAgain: 'Try again',
  checkAgain: 'Check again',
  receiptNo: 'Receipt no.',
  cannotPay: 'This cannot be paid now',
  outcomes: {
    created: ['Waiting for confirmation', 'The payment service has not confirmed it yet.'],
    paid: ['Paid', 'The payment service has confirmed it. Thank you.'],
    failed: ['Not paid', 'No money was taken. Scan the code again to pay.'],
    closed: ['Not paid', 'This payment was closed. Scan the code again to pay.'],
    refunding: ['Refund on its way', 'The money is going back the way it came.'],
    refunded: ['Refunded', 'The money has gone back the way it came.'],
  },
  refusals: {
    totalChanged: 'The total has just changed. Look at it again before you pay.',
    nothingOwed: 'Nothing is owed any more.',
    paymentInProgress: 'Someone is paying this right now. Wait a minute.',
    wrongAmount: 'The payment service reports another amount. Contact the office.',
    tooOften: 'There were too many tries. Wait a while.',
    notFound: 'There is no such payment.',
    unexpected: 'The payment service cannot be reached. Try again in a moment.',
  },
};

const zh: typeof en = {
  pay: '去支付',
  backToApp: '返回同院',
  resultInApp: '请回到应用查看结果',
  tryAgain: '重试',
  checkAgain: '再查一次',
  receiptNo: '收据号',
  cannotPay: '暂时无法支付',
  outcomes: {
    created: ['等待确认', '支付平台尚未确认这笔支付。'],
    paid: ['支付成功', '支付平台已确认，谢谢。'],
    failed: ['未支付', '没有扣款。如需支付，请重新扫码。'],
    closed: ['未支付', '这笔支付已关闭。如需支付，请重新扫码。'],
    refunding: ['退款中', '款项正在原路退回。'],
    refunded: ['已退款', '款项已原路退回。'],
  },
  refusals: {
    totalChanged: '金额刚刚有变动，请重新确认后再支付。',
    nothingOwed: '已经没有待缴费用。',
    paymentInProgress: '有人正在支付这笔费用，请稍候。',
    wrongAmount: '支付平台返回的金额不符，请联系物业。',
    tooOften: '尝试次数过多，请稍后再试。',
    notFound: '找不到这笔支付。',
    unexpected: '暂时连不上支付平台，请稍后重试。',
  },
};

export const pageWords = { en, zh };
