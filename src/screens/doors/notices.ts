import type { PassNotice } from '../../../domain/passes';
import { i18n } from '../../i18n';
import type { NoticeWording } from '../notices/wording';

const { t } = i18n;

export const doorNotices: NoticeWording<PassNotice> = {
  passUsed: ({ passId, doorName, usesLeft }) => ({
    icon: 'qr-code-2',
    tone: 'good',
    title: t('doors.notices.used', { door: doorName }),
    body: usesLeft ? t('doors.notices.usedBody', { count: usesLeft }) : t('refusals.passUsedUp'),
    link: { path: `/door/passes/${passId}`, label: t('doors.notices.open') },
  }),
};
