import { formatYuan } from '../../../domain/money';
import type { CancelCause, ShopNotice } from '../../../domain/shop';
import { i18n } from '../../i18n';
import type { NoticeWording, WordedNotice } from '../notices/wording';

const { t } = i18n;

type Side = 'shop' | 'merchant';

const linkTo = (side: Side, orderId: string) => ({
  path: `/${side}/orders/${orderId}`,
  label: t('shop.order.open'),
});

const cancelled =
  (side: Side) =>
  (values: { orderId: string; number: string; cause: CancelCause }): WordedNotice => ({
    icon: 'block',
    tone: 'muted',
    title: t('shop.notices.cancelled', { number: values.number }),
    body: t(`shop.causes.${values.cause}`),
    link: linkTo(side, values.orderId),
  });

export const shopNotices: NoticeWording<ShopNotice> = {
  orderPaid: ({ orderId, number, totalFen }) => ({
    icon: 'shopping-bag',
    tone: 'good',
    title: t('shop.notices.paid', { amount: formatYuan(totalFen) }),
    body: t('shop.notices.paidBody', { number }),
    link: linkTo('merchant', orderId),
  }),
  orderShipped: ({ orderId, number }) => ({
    icon: 'local-shipping',
    tone: 'sky',
    title: t('shop.notices.shipped'),
    body: t('shop.notices.shippedBody', { number }),
    link: linkTo('shop', orderId),
  }),
  orderCancelled: cancelled('shop'),
  saleCancelled: cancelled('merchant'),
  productTakenDown: ({ productId, name, reason }) => ({
    icon: 'gavel',
    tone: 'bad',
    title: t('shop.notices.takenDown', { name }),
    body: t('selling.products.takenDownBecause', { reason }),
    link: { path: `/merchant/products/${productId}`, label: t('selling.products.edit') },
  }),
  merchantRole: ({ active }) => ({
    icon: 'storefront',
    tone: active ? 'good' : 'muted',
    title: t(active ? 'shop.notices.appointed' : 'shop.notices.removed'),
    body: t(active ? 'shop.notices.appointedBody' : 'shop.notices.removedBody'),
    link: active ? { path: '/merchant', label: t('console.merchant') } : undefined,
  }),
};
