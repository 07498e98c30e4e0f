import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { dialLink } from '../../../domain/links';
import type { MessageProps } from '../../components/Message';
import { useLive } from '../../hooks/useLive';
import { formatAddress } from '../../i18n/format';
import { estateById, myApplications } from '../../services/households';
import { useSession, useUid } from '../../stores/session';

type Missing = MessageProps & { inBrief: string; applied: boolean };

/** Why someone has no household yet, and what they can do. Null until that is known. */
export function useMissingHome() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const accessKnown = useSession((session) => session.access !== null);
  const live = useLive(myApplications(useUid()));
  const pending = live.data?.[0];
  const estate = useLive(pending ? estateById(pending.estateId) : null).data;
  if (!accessKnown || !live.data) return { live, missing: null };

  const officeLink = dialLink(estate?.officePhone ?? '');
  const missing: Missing = pending
    ? {
        applied: true,
        icon: 'hourglass-top',
        tone: 'warning',
        title: t('households.pending.title'),
        inBrief: t('households.pending.title'),
        body: t('households.pending.body', { address: formatAddress(pending) }),
        action: officeLink
          ? { icon: 'call', label: t('tickets.call'), onPress: () => Linking.openURL(officeLink) }
          : undefined,
      }
    : {
        applied: false,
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
