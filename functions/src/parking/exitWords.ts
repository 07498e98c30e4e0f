const en = {
  title: 'Pay for parking',
  province: 'Province',
  plate: 'Plate number',
  hint: 'Drive up to the barrier, then type your plate.',
  find: 'Show the fee',
  badPlate: 'That is not a whole plate. Choose the province, then type the rest, such as A12345.',
  stayed: (hours: number, minutes: number) =>
    `Parked for ${hours ? `${hours} h ` : ''}${minutes} min`,
  liftsOncePaid: 'The barrier lifts by itself once you have paid.',
  nothingDue: 'There is nothing to pay. The barrier will lift in a moment.',
  refusals: {
    notWaiting:
      'No car with this plate is waiting to pay at this exit. Check the plate and drive up to the barrier, or ask the guard.',
    notFound: 'This code is no longer in use. Ask the guard.',
  },
};

const zh: typeof en = {
  title: '停车缴费',
  province: '省份',
  plate: '车牌号',
  hint: '请先把车开到道闸前，再输入车牌号。',
  find: '查询停车费',
  badPlate: '车牌号不完整或有误。请先选省份，再输入其余部分，例如 A12345。',
  stayed: (hours, minutes) => `已停 ${hours ? `${hours} 小时 ` : ''}${minutes} 分钟`,
  liftsOncePaid: '支付成功后道闸会自动抬杆。',
  nothingDue: '无需缴费，道闸即将抬杆。',
  refusals: {
    notWaiting: '这个出口没有该车牌的待缴费车辆。请核对车牌并把车开到道闸前，或联系门岗。',
    notFound: '此二维码已停用，请联系门岗。',
  },
};

export const exitWords = { en, zh };
