import { useTranslation } from 'react-i18next';
import type { Home } from '../../../domain/access';
import { LoadingRows } from '../../components/LoadingRows';
import { SectionTitle } from '../../components/Panel';
import { Row } from '../../components/Row';
import { useIsOffline } from '../../stores/connection';
import { useAccountTodos } from '../accounts/useAccountTodos';
import { useBillTodos } from '../bills/useBillTodos';
import { useParkingTodos } from '../parking/useParkingTodos';
import { useOrderTodos } from '../shop/useOrderTodos';
import { useTicketTodos } from '../tickets/useTicketTodos';
import { useVoteTodos } from '../votes/useVoteTodos';

const shownTodos = 5;

export function TodoList({ home }: { home: Home }) {
  const { t } = useTranslation();
  const offline = useIsOffline();
  const byArea = [
    // The most pressing first.
    useBillTodos(home),
    useVoteTodos(home),
    useParkingTodos(home),
    useOrderTodos(),
    useTicketTodos(home),
    useAccountTodos(home),
  ];
  const todos = byArea.flatMap((list) => list ?? []).slice(0, shownTodos);
  const loading = byArea.includes(undefined) && !offline;

  return (
    <>
      <SectionTitle>{t('home.todo')}</SectionTitle>
      {todos.map(({ id, ...row }) => (
        <Row key={id} {...row} />
      ))}
      {todos.length === 0 &&
        (loading ? (
          <LoadingRows count={1} />
        ) : (
          <Row
            icon="task-alt"
            tone="good"
            title={t('home.allDone')}
            detail={t('home.allDoneBody')}
          />
        ))}
    </>
  );
}
