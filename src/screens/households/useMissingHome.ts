import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { MessageProps } from '../../components/Message';
import { useLive } from '../../hooks/useLive';
import { formatAddress } from '../../i18n/format';
import { myApplications } from '../../services/households';
import { useSession, useUid } from '../../stores/session';

type Missing = MessageProps & { inBrief: string };

/** Why someone has no household yet, and what they can do. Null until that is known. */
export function useMissingHome() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const accessKnown = useSession((session) => session.access !== null);
  const live = useLive(myApplications(useUid()));
  if (!accessKnown || !live.data) return { live, missing: null };

  const [pending] = live.data;
  const missing: Missing = pending
    ? {
        icon: 'hourglass-top',
        tone: 'warning',
        title: t('households.pending.title'),
        inBrief: t('households.pending.title'),
        body: t('households.pending.body', { address: formatAddress(pending) }),
      }
    : {
        icon: 'add-home',
        title: t('households.none.title'),
        inBrief: t('households.none.tile'),
        body: t('households.none.body'),
        action: {
          label: t('households.join.title'),
          onPress: () => navigation.navigate('JoinEstate'),
        },
      };
  return { live, missing };
}
