import { formatYuan } from '../../../domain/money';
import type { Order, OrderStatus } from '../../../domain/shop';
import type { IconName } from '../../components/Icon';
import type { Tone } from '../../components/tones';
import { i18n } from '../../i18n';
import { formatMoment } from '../../i18n/format';
import { ProductPhoto } from './ProductPhoto';

const { t } = i18n;

export const orderLooks: Record<OrderStatus, { icon: IconName; tone: Tone }> = {
  created: { icon: 'hourglass-top', tone: 'warning' },
  paid: { icon: 'inventory-2', tone: 'accent' },
  shipped: { icon: 'local-shipping', tone: 'sky' },
  done: { icon: 'check', tone: 'good' },
  cancelled: { icon: 'block', tone: 'muted' },
};

/** An order as every list shows it. */
export function orderRow({ lines: [first, ...others], status, totalFen, createdAt }: Order) {
  const title = first?.name ?? '';
  return {
    leading: <ProductPhoto id={first?.photoId} />,
    title: others.length > 0 ? t('shop.order.andMore', { title, count: others.length }) : title,
    detail: formatMoment(createdAt),
    value: formatYuan(totalFen),
    tag: { label: t(`shop.statuses.${status}`), tone: orderLooks[status].tone },
  };
}
