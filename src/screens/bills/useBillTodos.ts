import { useNavigation } from '@react-navigation/native';
import type { Home } from '../../../domain/access';
import { oldestFirst } from '../../../domain/bills';
import { useLive } from '../../hooks/useLive';
import { useNow } from '../../hooks/useNow';
import { outstandingBills } from '../../services/bills';
import { todosFrom } from '../home/todos';
import { billRow } from './billRow';

/** The bill that falls due first. The card above already has the total. */
export function useBillTodos(home: Home) {
  const navigation = useNavigation();
  const now = useNow();
  return todosFrom(useLive(outstandingBills(home)), (bills) =>
    [...bills]
      .sort(oldestFirst)
      .slice(0, 1)
      .map((bill) => {
        const { icon, tone, title, detail, tag } = billRow(bill, now);
        const onPress = () => navigation.navigate('Bill', { billId: bill.id });
        return { id: bill.id, icon, tone, title, detail: `${tag.label} · ${detail}`, onPress };
      }),
  );
}
