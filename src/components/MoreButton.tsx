import { useTranslation } from 'react-i18next';
import type { Live } from '../hooks/useLive';
import { Button } from './Button';

/** Reads a list's next page, while it has one. */
export function MoreButton({ live, label }: { live: Live<unknown>; label?: string }) {
  const { t } = useTranslation();
  if (!live.hasMore) return null;
  return (
    <Button
      kind="plain"
      needsNetwork
      label={label ?? t('common.showMore')}
      onPress={live.loadMore}
    />
  );
}
