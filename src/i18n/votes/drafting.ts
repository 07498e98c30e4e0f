import { defineStrings } from '../define';

/** The office’s side: drafting and opening a vote. */
export const drafting = defineStrings(
  {
    officeEmptyBody: 'Draft a question, look it over, and open it to the households.',
    frozenNote:
      'This vote cannot be changed, closed early or deleted. You see how many households voted, never which.',
    draft: {
      create: 'Create a vote',
      edit: 'Edit the draft',
      option: 'Option {{number}}',
      addOption: 'Add an option',
      removeOption: 'Remove option {{number}}',
      votersHint: 'Each household has one ballot, whoever casts it.',
      resultHints: {
        afterClose: 'Until then everyone, the office too, sees only the turnout.',
        live: 'Counts move five ballots at a time. Five in a row that agree show their choice.',
      },
      start: 'Start',
      byHand: 'When the office opens it',
      timed: 'At a set time',
      date: '{{label}}, date',
      time: '{{label}}, time',
      save: 'Save the draft',
      saved: 'Draft saved',
      note: 'Residents do not see this vote until it opens.',
      unschedules: 'Saving makes this a draft again. Schedule it anew afterwards.',
    },
    open: {
      now: { action: 'Open the vote', question: 'Open this vote now?', done: 'The vote is open' },
      later: {
        action: 'Schedule the vote',
        question: 'Open this vote on {{moment}}?',
        done: 'The vote is scheduled',
      },
      warning:
        'It runs until {{moment}}. Once open it cannot be changed, closed early or deleted, and members approved after that cannot vote.',
    },
    discard: {
      action: 'Delete the draft',
      title: 'Delete this draft?',
      body: 'It will never open. This cannot be undone.',
      done: 'Draft deleted',
    },
    audit: {
      saveDraft: 'Saved the draft of a vote',
      discardDraft: 'Deleted the draft of a vote',
      open: 'Opened or scheduled a vote',
    },
  },
  {
    officeEmptyBody: '先拟好议题，核对无误后再向住户开放。',
    frozenNote: '这次投票不能修改、提前结束或删除。物业只能看到投票户数，看不到是哪些户。',
    draft: {
      create: '发起投票',
      edit: '修改草稿',
      option: '选项 {{number}}',
      addOption: '添加选项',
      removeOption: '删除选项 {{number}}',
      votersHint: '无论由谁来投，每户都只有一票。',
      resultHints: {
        afterClose: '截止前，包括物业在内的所有人都只能看到投票率。',
        live: '票数每 5 票更新一次；若一批 5 票全部相同，就能看出他们的选择。',
      },
      start: '开始方式',
      byHand: '由物业手动开始',
      timed: '定时开始',
      date: '{{label}}日期',
      time: '{{label}}时间',
      save: '保存草稿',
      saved: '草稿已保存',
      note: '投票开始前，住户看不到它。',
      unschedules: '保存后会恢复为草稿，需要重新确认定时开始。',
    },
    open: {
      now: { action: '开放投票', question: '现在向住户开放投票？', done: '投票已开始' },
      later: {
        action: '确认定时开始',
        question: '在 {{moment}} 开放投票？',
        done: '已设为定时开始',
      },
      warning:
        '投票将持续到 {{moment}}。开始后不能修改、提前结束或删除，之后才通过审核的成员不能投票。',
    },
    discard: {
      action: '删除草稿',
      title: '删除这份草稿？',
      body: '这次投票将不会开始，删除后无法恢复。',
      done: '草稿已删除',
    },
    audit: {
      saveDraft: '保存了投票草稿',
      discardDraft: '删除了投票草稿',
      open: '开放了投票或设定了开始时间',
    },
  },
);
