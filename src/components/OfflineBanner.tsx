import { useTranslation } from 'react-i18next';
import type { Live } from '../hooks/useLive';
import { formatMoment } from '../i18n/format';
import { useConnection } from '../stores/connection';
import { Banner } from './Message';

export function OfflineBanner({ live }: { live?: Live<unknown> }) {
  const { t } = useTranslation();
  const { offlineSince } = useConnection();
  if (offlineSince === null) return null;

  const text =
    live?.data === undefined
      ? t('common.offline.banner')
      : t('common.offline.bannerSince', { moment: formatMoment(live.mirroredAt ?? offlineSince) });
  return <Banner icon="cloud-off" tone="warning" text={text} />;
}
