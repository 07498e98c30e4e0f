import type { ComponentType } from 'react';
import type { Vehicle } from '../../../../domain/parking';
import { Loaded } from '../../../components/Loaded';
import { Row } from '../../../components/Row';
import { useChosen } from '../../../hooks/useChosen';
import type { Live } from '../../../hooks/useLive';
import { useNow } from '../../../hooks/useNow';
import { vehicleRow } from './vehicleRow';

interface Props {
  live: Live<Vehicle[]>;
  empty: { title: string; detail: string };
  /** What tapping a vehicle opens. */
  sheet: ComponentType<{ vehicle: Vehicle; onClose: () => void }>;
}

/** One household's vehicles, oldest first. */
export function VehicleRows({ live, empty, sheet: VehicleSheet }: Props) {
  const now = useNow();
  const { chosen, choose, dismiss } = useChosen(live.data);
  return (
    <Loaded live={live} rows={1}>
      {(vehicles) => (
        <>
          {vehicles.length === 0 && <Row icon="directions-car" tone="muted" {...empty} />}
          {[...vehicles]
            .sort((a, b) => a.createdAt - b.createdAt)
            .map((vehicle) => (
              <Row key={vehicle.id} {...vehicleRow(vehicle, now)} onPress={() => choose(vehicle)} />
            ))}
          {chosen && <VehicleSheet vehicle={chosen} onClose={dismiss} />}
        </>
      )}
    </Loaded>
  );
}
