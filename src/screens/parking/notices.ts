import type { ParkingNotice } from '../../../domain/parking';
import { formatPlate } from '../../../domain/plate';
import { i18n } from '../../i18n';
import type { NoticeWording, WordedNotice } from '../notices/wording';

const { t } = i18n;
const link = () => ({ path: '/parking', label: t('parking.notices.open') });

const turnedDown =
  (how: 'declined' | 'revoked') =>
  ({ plate, reason }: { plate: string; reason: string }): WordedNotice => ({
    icon: 'directions-car',
    tone: 'warning',
    title: t(`parking.notices.${how}`, { plate: formatPlate(plate) }),
    body: t(reason ? 'households.notices.reason' : 'households.notices.noReason', { reason }),
    link: link(),
  });

export const parkingNotices: NoticeWording<ParkingNotice> = {
  vehicleApproved: ({ plate }) => ({
    icon: 'directions-car',
    tone: 'good',
    title: t('vehicles.approved', { plate: formatPlate(plate) }),
    body: t('parking.notices.approvedBody'),
    link: link(),
  }),
  vehicleDeclined: turnedDown('declined'),
  vehicleRevoked: turnedDown('revoked'),
};
