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

/** While an area has not answered, an empty list does not mean that nothing is due. */
function NoTodos({ known }: { known: boolean }) {
  const { t } = useTranslation();
  const offline = useIsOffline();
  if (known)
    return (
      <Row icon="task-alt" tone="good" title={t('home.allDone')} detail={t('home.allDoneBody')} />
    );
  if (!offline) return <LoadingRows count={1} />;
  return (
    <Row
      icon="cloud-off"
      tone="warning"
      title={t('common.offline.title')}
      detail={t('common.offline.body')}
    />
  );
}

export function TodoList({ home }: { home: Home }) {
  const { t } = useTranslation();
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

  return (
    <>
      <SectionTitle>{t('home.todo')}</SectionTitle>
      {todos.map(({ id, ...row }) => (
        <Row key={id} {...row} />
      ))}
      {todos.length === 0 && <NoTodos known={!byArea.includes(undefined)} />}
    </>
  );
}
