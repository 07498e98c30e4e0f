import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Home } from '../../../domain/access';
import { isStockNickname } from '../../../domain/accounts';
import { dayMs } from '../../../domain/dates';
import { useLive } from '../../hooks/useLive';
import { useNow } from '../../hooks/useNow';
import { userById } from '../../services/accounts';
import { useUid } from '../../stores/session';
import { todosFrom } from '../home/todos';

// Someone who has kept the stock nickname this long wants it.
const askedForMs = 7 * dayMs;

/** Asks a new member for a nickname, since a message keeps the one that it was sent under. */
export function useAccountTodos(home: Home) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isNew = useNow() - home.since < askedForMs;
  return todosFrom(useLive(userById(useUid())), (user) =>
    user && isNew && isStockNickname(user.nickname)
      ? [
          {
            id: 'nickname',
            icon: 'waving-hand',
            title: t('accounts.chooseNickname.title'),
            detail: t('accounts.chooseNickname.body', { nickname: user.nickname }),
            onPress: () => navigation.navigate('Account'),
          },
        ]
      : [],
  );
}
