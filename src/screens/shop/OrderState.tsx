import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { secondMs } from '../../../domain/dates';
import { unpaidOrderLifeMs, type Order } from '../../../domain/shop';
import { TintedIcon } from '../../components/Icon';
import { GradientPanel, Panel } from '../../components/Panel';
import { Text } from '../../components/Text';
import { useNow } from '../../hooks/useNow';
import { formatMoment } from '../../i18n/format';
import { orderLooks } from './orderRow';

function Countdown({ until }: { until: number }) {
  const { t } = useTranslation();
  // A phone's clock may be off, so this only informs. The server decides when time is up.
  const leftMs = Math.min(Math.max(until - useNow(secondMs), 0), unpaidOrderLifeMs);
  const seconds = Math.ceil(leftMs / secondMs);
  return (
    <GradientPanel tone="accent">
      <View>
        <Text tone="white">{t('shop.order.timeLeft')}</Text>
        <Text role="timer" variant="display" tone="white" maxFontSizeMultiplier={1.2}>
          {`${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`}
        </Text>
        <Text tone="white">{t(seconds > 0 ? 'shop.order.held' : 'shop.order.timeUp')}</Text>
      </View>
    </GradientPanel>
  );
}

/** How an order stands, and what comes next for the person who is looking. */
export function OrderState({ order, side }: { order: Order; side: 'buyer' | 'merchant' }) {
  const { t } = useTranslation();
  const { status, cancelled, paidAt } = order;
  const dueAt = order.dueAt ?? 0;
  if (status === 'created') return <Countdown until={dueAt} />;

  const { icon, tone } = orderLooks[status];
  return (
    <Panel className="flex-row items-center">
      <TintedIcon size="tile" name={icon} tone={tone} />
      <View aria-live="polite" className="flex-1 gap-0.5">
        <Text role="heading" aria-level={2} variant="title">
          {t(`shop.statuses.${status}`)}
        </Text>
        {status !== 'cancelled' && (
          <Text variant="caption">
            {t(`shop.next.${side}.${status}`, { moment: formatMoment(dueAt) })}
          </Text>
        )}
        {cancelled && <Text variant="caption">{t(`shop.causes.${cancelled.cause}`)}</Text>}
        {cancelled && paidAt !== null && <Text variant="caption">{t('shop.order.refunded')}</Text>}
      </View>
    </Panel>
  );
}
