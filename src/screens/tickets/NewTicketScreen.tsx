import { useHome } from '../../context/place';
import type { ScreenProps } from '../../navigation/routeTable';
import { TicketForm } from './TicketForm';

export function NewTicketScreen({ route }: ScreenProps<'NewTicket'>) {
  const { estateId, householdId } = useHome();
  return (
    <TicketForm
      side="household"
      estateId={estateId}
      householdId={householdId}
      category={route.params?.category}
    />
  );
}
