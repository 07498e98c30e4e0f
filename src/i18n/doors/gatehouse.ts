import { defineStrings } from '../define';

/** The guard's screen. */
export const gatehouse = defineStrings(
  {
    guard: {
      title: 'Gatehouse',
      otherDoor: 'Work another door',
      scan: 'Scan a pass',
      scanAt: 'Scan a pass at {{door}}',
      scanNext: 'Scan the next pass',
      visiting: 'Visiting {{address}}',
      notOpened: 'Not opened',
      noAnswer: 'No answer. Scan the pass again',
      open: 'Open for a caller',
      forWhom: 'Who is at the door? It opens at once, and goes on record under your name.',
      callers: {
        resident: 'A resident',
        visitor: 'A visitor',
        delivery: 'A delivery',
        worker: 'A contractor',
        emergency: 'Emergency services',
      },
    },
  },
  {
    guard: {
      title: '门岗',
      otherDoor: '切换到其他门',
      scan: '扫通行证',
      scanAt: '在{{door}}扫通行证',
      scanNext: '扫下一张',
      visiting: '到访 {{address}}',
      notOpened: '未开门',
      noAnswer: '没有收到结果，请再扫一次',
      open: '为来人开门',
      forWhom: '门外是谁？选择后立即开门，并记在你的名下。',
      callers: {
        resident: '住户',
        visitor: '访客',
        delivery: '快递或外卖',
        worker: '施工或维修',
        emergency: '急救或消防',
      },
    },
  },
);
