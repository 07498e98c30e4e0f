import { permitAt, type Vehicle } from '../../../../domain/parking';
import { formatPlate, isNewEnergy } from '../../../../domain/plate';
import { i18n } from '../../../i18n';
import { formatAddress } from '../../../i18n/format';
import { firstDayText, lastDayText } from '../wording';

const { t } = i18n;

export const permitsAhead = ({ permits }: Vehicle, now: number) =>
  permits.filter(({ endsAt, endedEarly }) => endsAt > now && !endedEarly);

function termsText(vehicle: Vehicle, now: number) {
  if (vehicle.status === 'pending') return t('vehicles.pendingDetail');
  const [next] = permitsAhead(vehicle, now);
  if (!next) return t('vehicles.byTheHour');
  return permitAt([next], now)
    ? t('vehicles.permits.until', { day: lastDayText(next) })
    : t('vehicles.permits.from', { day: firstDayText(next) });
}

/** A vehicle as every list shows it. Its icon takes the colour of its plate. */
export function vehicleRow(vehicle: Vehicle, now: number) {
  const { plate, status } = vehicle;
  const green = isNewEnergy(plate);
  return {
    icon: green ? 'electric-car' : 'directions-car',
    tone: green ? 'good' : 'sky',
    title: formatPlate(plate),
    detail: termsText(vehicle, now),
    tag: {
      label: t(`vehicles.statuses.${status}`),
      tone: status === 'approved' ? 'good' : 'warning',
    },
  } as const;
}

/** Staff also need to know whose car it is, and need not be told that it waits for them. */
export function staffVehicleRow(vehicle: Vehicle, now: number) {
  const row = vehicleRow(vehicle, now);
  const address = formatAddress(vehicle);
  return { ...row, detail: vehicle.status === 'pending' ? address : `${address} · ${row.detail}` };
}
