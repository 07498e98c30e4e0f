import type { HouseholdNotice } from '../../../domain/households';
import { i18n } from '../../i18n';
import { formatAddress } from '../../i18n/format';
import type { NoticeWording } from '../notices/wording';

const { t } = i18n;
const explain = (reason: string) =>
  reason ? t('households.notices.reason', { reason }) : t('households.notices.noReason');

export const householdNotices: NoticeWording<HouseholdNotice> = {
  membershipApproved: (values) => ({
    icon: 'home',
    tone: 'good',
    title: t('households.notices.approved', { address: formatAddress(values) }),
    body: t('households.notices.approvedBody'),
  }),
  membershipDeclined: (values) => ({
    icon: 'person-off',
    tone: 'bad',
    title: t('households.notices.declined', { address: formatAddress(values) }),
    body: explain(values.reason),
    link: { path: '/join', label: t('households.join.title') },
  }),
  movedOut: (values) => ({
    icon: 'local-shipping',
    tone: 'muted',
    title: t('households.notices.movedOut', { address: formatAddress(values) }),
    body: t('households.notices.movedOutBody'),
  }),
  membershipRemoved: (values) => ({
    icon: 'person-remove',
    tone: 'muted',
    title: t('households.notices.removed', { address: formatAddress(values) }),
    body: explain(values.reason),
  }),
};
