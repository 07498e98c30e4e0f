import { useWorkplace } from '../../context/place';
import type { ScreenProps } from '../../navigation/routeTable';
import { TicketForm } from './TicketForm';

export function NewOfficeTicketScreen({ route }: ScreenProps<'NewOfficeTicket'>) {
  return (
    <TicketForm
      side="office"
      estateId={useWorkplace().estateId}
      householdId={route.params?.householdId}
    />
  );
}
