import { defineStrings } from '../define';

/** What a ballot is promised, and how a resident checks it. */
export const checking = defineStrings(
  {
    record: {
      title: 'The record',
      body: 'Every receipt, and an anonymous tag for each ballot under its option. It names no household.',
      hash: 'Fingerprint of the record',
      lastHash: 'End of the ballot chain',
      download: 'Download the record',
    },
    find: {
      title: 'Look up a receipt',
      hint: 'Paste any receipt of this vote, yours or a neighbour’s.',
      submit: 'Look it up',
      counted: 'This receipt is in the published record. Its ballot was counted.',
      stored: 'The server holds a ballot with this receipt.',
      missing: 'No ballot of this vote has this receipt.',
    },
    check: {
      title: 'Ballot check',
      mine: 'Check my ballot',
      count: 'Check the count',
      checked: 'What this phone checked',
      unchecked: 'What it could not check',
      verdicts: {
        choice: 'Your ballot was counted as you cast it',
        listed: 'Your household’s ballot was counted',
        totals: 'The count adds up',
        stored: 'Your household’s ballot is stored',
        nothing: 'Nothing to check yet',
        failed: 'The check failed',
      },
      advice:
        'Stay signed in on this phone, copy the receipt, and show this screen to the owners’ committee.',
      passed: {
        receipt: 'The receipt was made from your choice and the secret number on this phone.',
        stored: 'The server says that it holds a ballot with this receipt.',
        record: 'The record is the one published with the result, for this question.',
        listed: 'The receipt is in the record, in the place where it was cast.',
        choice: 'Your ballot is counted under “{{option}}”.',
        totals: 'The totals match the record, with one ballot for each receipt.',
      },
      failed: {
        receipt: 'The receipt was not made from the choice that this phone sent.',
        stored: 'The server no longer holds a ballot with this receipt.',
        record: 'The record is not the one published with the result, or the question was changed.',
        listed: 'The receipt is missing from the record, or was moved.',
        choice: 'Your ballot is not counted under “{{option}}”.',
        totals: 'The totals do not match the record.',
      },
      notClosed: 'The count. Check again on this phone after the vote closes.',
      noSalt:
        'Which option the ballot counts for. Only the phone that cast it can check that, until it is signed out.',
      noReceipt: 'A ballot of your own: this phone has no receipt for this vote.',
    },
    secrecy: {
      title: 'How voting is protected',
      sealed:
        'A ballot is sealed and names nobody. The office sees how many households voted, never which, or for what.',
      frozen:
        'Once a vote opens, its words and times are fixed, and nobody who joins later can vote.',
      checkable:
        'Each ballot is chained to the one before, so any change shows. After the close, the phone that voted can check its own ballot, if it stayed signed in.',
      limits: 'What it cannot prevent',
      operator:
        'Someone who holds both the server’s database and its secret key could open ballots.',
      unanimous:
        'If all choose alike, in the result or in one step of the live counts, their choice is plain.',
      proof: 'You can show your own choice to someone else. Nobody may ask you to.',
    },
  },
  {
    record: {
      title: '计票记录',
      body: '包含全部回执，以及各选项下每张选票的匿名标记，不含任何住户信息。',
      hash: '记录指纹',
      lastHash: '选票链末端',
      download: '下载计票记录',
    },
    find: {
      title: '查询回执',
      hint: '粘贴这次投票的任意回执，自己的或邻居的都可以。',
      submit: '查询',
      counted: '这张回执在公布的计票记录中，选票已被计入。',
      stored: '服务器上存有这张回执对应的选票。',
      missing: '这次投票中没有这张回执。',
    },
    check: {
      title: '选票核验',
      mine: '核验我的选票',
      count: '核验计票结果',
      checked: '本机核验了什么',
      unchecked: '本机无法核验的内容',
      verdicts: {
        choice: '你的选票已如实计入',
        listed: '本户选票已被计入',
        totals: '计票结果核对无误',
        stored: '本户选票已保存',
        nothing: '暂时没有可核验的内容',
        failed: '核验未通过',
      },
      advice: '请不要在本机退出登录，复制回执，并向业主委员会出示本页。',
      passed: {
        receipt: '回执确实由你的选择和本机保存的随机数生成。',
        stored: '服务器答复：存有这张回执对应的选票。',
        record: '计票记录正是随结果公布的那一份，议题也一致。',
        listed: '回执在计票记录中，位置与投票时一致。',
        choice: '你的选票计入了“{{option}}”。',
        totals: '各项票数与记录一致，每张回执对应一票。',
      },
      failed: {
        receipt: '回执并非由本机提交的选择生成。',
        stored: '服务器上已找不到这张回执对应的选票。',
        record: '计票记录不是随结果公布的那一份，或议题被改动过。',
        listed: '回执不在计票记录中，或位置被挪动过。',
        choice: '你的选票没有计入“{{option}}”。',
        totals: '各项票数与记录不一致。',
      },
      notClosed: '计票结果。请在投票截止后用本机再核验一次。',
      noSalt: '选票计入了哪个选项。只有投票所用的那部手机，在退出登录之前才能核验这一点。',
      noReceipt: '你自己的选票：本机没有这次投票的回执。',
    },
    secrecy: {
      title: '投票如何受到保护',
      sealed: '选票加密保存，不记名。物业只能看到投票户数，看不到是哪些户、投了哪一项。',
      frozen: '投票一经开始，内容和时间就不能再改，之后加入的成员也不能投票。',
      checkable:
        '每张选票都与前一张相连，任何改动都会被发现。截止后，投票所用的手机只要没有退出过登录，就能核验自己的选票。',
      limits: '无法避免的情况',
      operator: '同时掌握服务器数据库和密钥的人，能够解开选票。',
      unanimous: '如果最终结果或某一批实时票数全投同一项，这些住户的选择就不言自明。',
      proof: '你可以向别人证明自己的选择，但任何人都无权要求你这样做。',
    },
  },
);
