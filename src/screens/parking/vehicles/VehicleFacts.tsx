import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Permit, Vehicle } from '../../../../domain/parking';
import { Facts } from '../../../components/Facts';
import { Row } from '../../../components/Row';
import { useNow } from '../../../hooks/useNow';
import { formatAddress, formatMoment } from '../../../i18n/format';
import { permitsAhead, vehicleRow } from './vehicleRow';
import { firstDayText, lastDayText } from '../wording';

interface Props {
  vehicle: Vehicle;
  permitControl?: (permit: Permit) => ReactNode;
}

/** A vehicle and its permits, as both its household and the office see them. */
export function VehicleFacts({ vehicle, permitControl }: Props) {
  const { t } = useTranslation();
  const now = useNow();
  const { tag, detail } = vehicleRow(vehicle, now);
  return (
    <>
      <Facts
        facts={[
          [t('households.household'), formatAddress(vehicle)],
          [t('common.status'), tag.label],
          [t('vehicles.terms'), vehicle.status === 'approved' && detail],
          [t('vehicles.added'), formatMoment(vehicle.createdAt)],
        ]}
      />
      {permitsAhead(vehicle, now).map((permit) => (
        <Row
          key={permit.billId}
          icon="event-available"
          tone="violet"
          title={`${firstDayText(permit)} – ${lastDayText(permit)}`}
          detail={t(permit.startsAt <= now ? 'vehicles.permits.running' : 'vehicles.permits.ahead')}
          trailing={permitControl?.(permit)}
        />
      ))}
    </>
  );
}
