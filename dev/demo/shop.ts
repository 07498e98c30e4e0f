import { dayMs, hourMs, minuteMs } from '../../domain/dates';
import { totalFenOf } from '../../domain/shop';
import { idFrom, randomId } from '../../functions/src/shared/ids';
import { performAs } from '../perform';
import { draw, uploadAs } from './files';
import type { Demo } from './households';
import { payAtProvider } from './payments';
import { demoPhone } from './people';
import { bakes, groceries, type Good } from './shopGoods';
import { shopPictures } from './shopPictures';

const units = { resident: '1202', neighbour: '801', elder: '101' };

async function openShop(demo: Demo, name: string, phone: string, listings: typeof groceries) {
  const { as, say, estateId, language, foundedAt } = demo;
  const appointment = { estateId, language, name, phone };
  const { merchantId } = await as('manager', foundedAt)('shop', 'appointMerchant', appointment);
  await performAs(merchantId)('shop', 'describeShop', { estateId, name, servicePhone: phone });

  for (const [index, [good, category, priceFen, stockChange, title, about]] of listings.entries()) {
    const photo = await uploadAs(merchantId, 'product', await draw(shopPictures[good]));
    // Spread over the same weeks, so the two shops' goods mingle on the shelf.
    const listedAt = Math.round(foundedAt + (1 - (index + 0.5) / listings.length) * 90 * dayMs);
    await performAs(merchantId, listedAt)('shop', 'saveProduct', {
      estateId,
      productId: idFrom(estateId, good),
      editId: randomId(),
      name: say(...title),
      description: say(...about),
      category,
      priceFen,
      stockChange,
      photos: [photo.id],
      visible: true,
    });
  }
}

async function seedOrders({ as, say, now, estateId, language, uids }: Demo) {
  async function order(
    buyer: keyof typeof units,
    agoMs: number,
    basket: Partial<Record<Good, number>>,
    ending: 'paid' | 'shipped' | 'done' | 'refunded',
    note = '',
  ) {
    const at = now - agoMs;
    const key = { estateId, orderId: randomId() };
    const lines = groceries
      .map(([good, , priceFen]) => ({
        productId: idFrom(estateId, good),
        priceFen,
        qty: basket[good] ?? 0,
      }))
      .filter(({ qty }) => qty > 0);
    await as(buyer, at)('shop', 'placeOrder', {
      ...key,
      merchantId: uids.merchant,
      lines,
      address: `${say('3栋', 'Building 3,')} ${units[buyer]}`,
      phone: buyer === 'neighbour' ? '' : demoPhone(language, buyer),
      note,
    });
    const attempt = { ...key, paymentId: randomId(), shownFen: totalFenOf(lines) };
    await payAtProvider(await as(buyer, at)('shop', 'payOrder', attempt), at + minuteMs);

    const merchant = as('merchant', at + 40 * minuteMs);
    if (ending === 'refunded')
      await merchant('shop', 'refundOrder', { ...key, cause: 'buyerAsked' });
    if (ending === 'shipped' || ending === 'done') await merchant('shop', 'shipOrder', key);
    if (ending === 'done') await as(buyer, at + 2 * hourMs)('shop', 'confirmReceipt', key);
  }

  await order('resident', 33 * dayMs, { rice: 1, eggs: 1 }, 'done');
  await order('resident', 4 * dayMs, { laundry: 1 }, 'refunded');
  await order('resident', 3 * dayMs, { tea: 1 }, 'done');
  await order('resident', 2 * hourMs, { apples: 1, milk: 2 }, 'shipped');
  await order('neighbour', 50 * minuteMs, { oranges: 2 }, 'paid');
  const knock = say('耳朵不好，请多敲几下门。', 'Please knock loudly.');
  await order('elder', 20 * minuteMs, { greens: 2, eggs: 1, rice: 1 }, 'paid', knock);
}

export async function seedShop(demo: Demo) {
  const { say, language } = demo;
  await Promise.all([
    openShop(demo, say('邻家小铺', 'Corner Grocer'), demoPhone(language, 'merchant'), groceries),
    openShop(demo, say('东门烘焙坊', 'East Gate Bakery'), say('13800010090', '13800020090'), bakes),
  ]);
  await seedOrders(demo);
}
