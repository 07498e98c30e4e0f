import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Order, OrderStatus } from '../../../domain/shop';
import { Icon } from '../../components/Icon';
import { Panel } from '../../components/Panel';
import { Text } from '../../components/Text';
import { formatMoment } from '../../i18n/format';

const marks = {
  reached: { name: 'check-circle', tone: 'good' },
  ahead: { name: 'radio-button-unchecked', tone: 'muted' },
  cancelled: { name: 'cancel', tone: 'bad' },
} as const;

/** The steps behind an order, and those ahead of it unless it was cancelled. */
function stepsOf({ createdAt, paidAt, shippedAt, doneAt, cancelled }: Order) {
  const steps: [OrderStatus, number | null][] = [
    ['created', createdAt],
    ['paid', paidAt],
    ['shipped', shippedAt],
    ['done', doneAt],
    ['cancelled', cancelled?.at ?? null],
  ];
  return steps.filter(([step, at]) => at !== null || (!cancelled && step !== 'cancelled'));
}

export function OrderProgress({ order }: { order: Order }) {
  const { t } = useTranslation();
  return (
    <Panel>
      {stepsOf(order).map(([step, at]) => {
        const mark = at === null ? 'ahead' : 'reached';
        return (
          <View key={step} className="flex-row items-center gap-3">
            <Icon {...marks[step === 'cancelled' ? step : mark]} size={20} />
            <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
              <Text variant={at ? 'strong' : 'body'} tone={at ? 'ink' : 'muted'}>
                {t(`shop.steps.${step}`)}
              </Text>
              <Text variant="caption">{at ? formatMoment(at) : t('shop.order.notYet')}</Text>
            </View>
          </View>
        );
      })}
    </Panel>
  );
}
