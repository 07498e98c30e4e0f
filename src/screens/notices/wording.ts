import type { Notice, NoticeContent } from '../../../domain/notices';
import type { IconName } from '../../components/Icon';
import type { Tone } from '../../components/tones';
import { i18n } from '../../i18n';
import { billNotices } from '../bills/notices';
import { doorNotices } from '../doors/notices';
import { householdNotices } from '../households/notices';
import { parkingNotices } from '../parking/notices';
import { paymentNotices } from '../payments/notices';
import { shopNotices } from '../shop/notices';
import { ticketNotices } from '../tickets/notices';
import { voteNotices } from '../votes/notices';

export interface WordedNotice {
  icon: IconName;
  tone: Tone;
  title: string;
  body: string;
  /** The screen of what the notice is about. */
  link?: { path: string; label: string };
}

/** How an area words each kind of notice that it raises. */
export type NoticeWording<Content extends NoticeContent> = {
  [Each in Content as Each['kind']]: (values: Each['values']) => WordedNotice;
};

const wording: NoticeWording<NoticeContent> = {
  announcement: ({ title, body }) => ({ icon: 'notifications-active', tone: 'sky', title, body }),
  ...billNotices,
  ...doorNotices,
  ...householdNotices,
  ...parkingNotices,
  ...paymentNotices,
  ...voteNotices,
  ...shopNotices,
  ...ticketNotices,
};

export function wordNotice({ kind, values }: Notice): WordedNotice {
  // A server that is newer than this app can raise kinds that it does not know.
  const word = wording[kind] as ((values: Notice['values']) => WordedNotice) | undefined;
  return (
    word?.(values) ?? {
      icon: 'notifications',
      tone: 'muted',
      title: i18n.t('notices.notice'),
      body: i18n.t('notices.unknownBody'),
    }
  );
}
