import { readFile } from 'node:fs/promises';
import { minuteMs } from '../../domain/dates';
import { db } from '../../functions/src/shared/firebase';
import { deskSize } from '../support/browser';
import { storedWhere } from '../support/estate';
import { samplePicture } from '../support/files';
import { newPerson } from '../support/people';
import { provider } from '../support/provider';
import {
  addProduct,
  editOf,
  paidOrder,
  stockOf,
  storedOrder,
  storedProduct,
} from '../support/shop';
import { local, steer } from '../support/stack';
import { accessFaults } from './access';
import {
  atCashier,
  button,
  choose,
  choosePictures,
  dialog,
  downloaded,
  expect,
  flip,
  see,
  shown,
  tap,
  tapAndConfirm,
  test,
  type,
} from './fixtures';

/** Stores copies of a document, so that those before it are no longer on a list's first page. */
async function crowd(collection, doc, count) {
  const batch = db.batch();
  for (let copy = 0; copy < count; copy++) {
    const ref = db.collection(collection).doc();
    batch.create(ref, { ...doc, id: ref.id });
  }
  await batch.commit();
}

// The tour finds the cart empty, so its full states are checked here.
async function expectAccessible(page) {
  expect(await accessFaults(page)).toEqual([]);
}

test('a whole purchase, from listing to receipt', async ({ estate, open }) => {
  const [merchant, resident] = await Promise.all([estate.addMerchant(), estate.addResident()]);
  const tea = await addProduct(merchant, { name: 'Jasmine tea', category: 'drinks' });
  const [counter, page] = await Promise.all([open(merchant), open(resident)]);

  await tap(counter, 'Merchant console');
  await tap(counter, 'Shop name and number');
  await type(counter, 'Number for buyers', '13800138000');
  await tap(dialog(counter), 'Save');
  await tap(counter, 'Add a product');
  await type(counter, 'Product name', 'Honey peaches');
  await type(counter, 'Price', '１９.９０');
  await type(counter, 'Stock', '1.5');
  await tap(counter, 'Save');
  await see(counter, 'Type a whole number');
  await type(counter, 'Stock', '８');
  await choose(counter, 'Fresh');
  await tap(counter, 'Add a photo');
  await choosePictures(counter, await samplePicture());
  await expect(counter.locator('img[src*="/files/"]')).toBeVisible();
  await tap(counter, 'Save');

  await tap(page, 'Shop');
  await see(page, 'Honey peaches');
  await choose(page, 'Drinks');
  await see(page, 'Jasmine tea');
  await expect(shown(page, 'Honey peaches')).toBeHidden();
  await crowd('products', await storedProduct(await addProduct(merchant, { name: 'Peas' })), 16);
  await page.getByRole('searchbox').fill('PEA hon');
  await tap(page, /^Honey peaches/);
  await see(page, '138 0013 8000');
  await tap(page, 'Add to cart');
  await tap(page, 'One more of Honey peaches');
  await page.reload();
  await tap(page, 'Cart, 2 added');
  await tap(page, 'Check out · ¥39.80');
  const address = `Building 1, ${resident.unit}`;
  await expect(page.getByRole('textbox', { name: 'Address' })).toHaveValue(address);
  await expect(page.getByRole('textbox', { name: 'Contact number' })).toHaveValue('');
  await tap(page, 'Use my own number');
  await atCashier(page, 'Order and pay ¥39.80');
  await see(page, 'The payment service has confirmed it');
  await see(page, 'Honey peaches × 2');
  await tap(page, /Corner Shop.*Open the order/);
  await see(page, 'is getting it ready');

  await see(counter, '1 sale');
  await expect(button(counter, 'Orders, 1 waiting')).toBeVisible();
  await tap(counter, address);
  await expect(button(counter, /^Call 139/)).toBeVisible();
  await tapAndConfirm(counter, 'Mark shipped');

  await tapAndConfirm(page, 'It has arrived');
  await see(counter, 'Nothing is left to do');
  await tap(page, 'Back');
  await see(page, 'Your cart is empty');

  const oldest = await paidOrder(resident, tea);
  await crowd('orders', { ...(await storedOrder(oldest)), paidAt: Date.now() }, 11);
  await tap(counter, /^Back$/);
  await expect(button(counter, /Orders.*12 waiting/)).toBeVisible();
  await merchant.at()('shop', 'shipOrder', oldest);
  await expect(button(counter, /Orders.*11 waiting/)).toBeVisible();
});

test('acceptance 12: an order left unpaid for 15 minutes is cancelled, and its stock restored', async ({
  estate,
  open,
}) => {
  const [merchant, visitor] = await Promise.all([estate.addMerchant(), newPerson()]);
  const product = await addProduct(merchant, { stockChange: 1 });
  const page = await open(visitor, '/shop');
  await tap(page, 'Estate: Choose');
  await dialog(page).getByRole('searchbox').fill(estate.name);
  await tap(dialog(page), estate.name);
  await tap(page, 'Add Red apples to the cart');
  await tap(page, /^Cart/);
  await tap(page, 'Check out');
  await tap(page, 'Order and pay');
  await see(page, 'Fill this in');
  await type(page, 'Address', '5 Canal Street');
  await flip(page, 'Save for next time');
  await atCashier(page, 'Order and pay', 'Cancel');
  await tap(page, 'Done');
  await expect(page.getByRole('timer')).toHaveText(/^1\d:\d\d$/);
  await expectAccessible(page);
  await atCashier(page, 'Pay ¥19.90', 'Cancel');
  await tap(page, 'Done');
  expect(await stockOf(product)).toBe(0);

  const [order] = await storedWhere('orders', 'userId', visitor.uid);
  await db.doc(`orders/${order.id}`).update({ dueAt: order.dueAt - 15 * minuteMs });
  await steer('/jobs/expireOrders', {});
  await see(page, 'It was not paid within 15 minutes');
  await expect(button(page, 'Pay ¥19.90')).toBeHidden();
  await tap(page, 'Order again');
  await expect(button(page, 'Check out · ¥19.90')).toBeVisible();
  await page.goto('/shop');
  await see(page, 'Only 1 left');

  await tap(page, 'My orders');
  await expect(button(page, /Red apples.*Cancelled/)).toBeVisible();
  await tap(page, 'My addresses');
  await tap(page, 'Edit the address: 5 Canal Street');
  await tap(dialog(page), 'Delete');
  await see(page, 'Delete this address?');
  await tap(dialog(page), 'Delete');
  await see(page, 'No saved addresses');
});

test('the cart groups by merchant, and checkout names each line that changed', async ({
  estate,
  open,
}) => {
  const [grocer, baker, resident] = await Promise.all([
    estate.addMerchant('Grocer'),
    estate.addMerchant('Baker'),
    estate.addResident(),
  ]);
  const apples = await addProduct(grocer);
  const pears = await addProduct(grocer, { name: 'Pears', priceFen: 500 });
  const plums = await addProduct(grocer, { name: 'Plums' });
  await addProduct(baker, { name: 'Rye loaf', priceFen: 1800 });
  const page = await open(resident, '/shop');
  for (const name of ['Rye loaf', 'Plums', 'Pears', 'Pears', 'Red apples'])
    await tap(page, `Add ${name} to the cart`);
  await tap(page, /^Cart/);
  await expect(button(page, 'Check out · ¥18.00, Baker')).toBeVisible();
  await expectAccessible(page);

  const { x, y } = await shown(page, 'Rye loaf').boundingBox();
  await page.mouse.move(x + 190, y);
  await page.mouse.down();
  await page.mouse.move(x + 20, y, { steps: 8 });
  await page.mouse.up();
  await page.getByText('Remove', { exact: true }).first().click();
  await expect(shown(page, 'Baker')).toBeHidden();

  await tap(page, 'Check out · ¥49.80, Grocer');
  await grocer.at()('shop', 'saveProduct', editOf(apples, { priceFen: 2500 }));
  await grocer.at()('shop', 'saveProduct', editOf(pears, { stockChange: -9 }));
  await grocer.at()('shop', 'showProduct', { ...plums, visible: false });
  await see(page, '“Red apples” now costs ¥25.00, not ¥19.90');
  await see(page, '“Pears” has only 1 left');
  await type(page, 'Contact number', '13800138000');
  await flip(page, 'Save for next time');
  await tap(page, 'Order and pay');
  await expect(page.getByRole('alert').filter({ hasText: '“Plums” is no longer' })).toHaveCount(2);
  await expectAccessible(page);
  expect(await storedWhere('orders', 'userId', resident.uid)).toEqual([]);

  for (const name of ['Take it out', 'Change to 1', 'Accept the new price']) await tap(page, name);
  await atCashier(page, 'Order and pay ¥30.00', 'Cancel');
  await tap(page, 'Done');
  await tapAndConfirm(page, 'Cancel order');
  await see(page, 'You cancelled it');
  expect(await stockOf(pears)).toBe(1);
  expect((await db.collection(`users/${resident.uid}/addresses`).get()).size).toBe(1);
});

/** Orders the last jar of honey, with a note. The server gets the order, and its answer is lost. */
async function orderUnanswered(estate, open) {
  const [merchant, buyer] = await Promise.all([estate.addMerchant(), estate.addResident()]);
  const honey = await addProduct(merchant, { name: 'Honey', stockChange: 1 });
  const page = await open(buyer, '/shop');
  await see(page, 'Honey');
  // The cart as version 0.2.0 stored it.
  const { estateId, merchantId, productId, name, priceFen } = honey;
  const lines = [{ productId, estateId, merchantId, name, priceFen, photoId: null, qty: 1 }];
  const cart = JSON.stringify({ state: { lines, pickedEstateId: null }, version: 1 });
  await page.evaluate((stored) => localStorage.setItem('user:cart', stored), cart);
  await page.reload();

  await tap(page, /^Cart/);
  await tap(page, 'Check out');
  await type(page, 'Note', 'Ring twice');
  const loseAnswer = (route) => route.fetch().then(() => route.abort());
  await page.route(local.functionUrl('shop'), loseAnswer, { times: 1 });
  await button(page, 'Order and pay').click();
  await see(page, 'The server cannot be reached');
  page.on('dialog', (question) => question.accept());
  return { page, orders: () => storedWhere('orders', 'userId', buyer.uid) };
}

test('checking out after a lost answer and a restart pays for the same order', async ({
  estate,
  open,
}) => {
  const { page, orders } = await orderUnanswered(estate, open);
  const [{ id }] = await orders();
  // Another shop's warning tells when the cart has been compared with the shelves.
  const jam = await addProduct(await estate.addMerchant(), { name: 'Jam', stockChange: 1 });
  await page.goto(`/shop/products/${jam.productId}`);
  await tap(page, /^Add .*to (the )?cart/);
  await db.doc(`products/${jam.productId}`).update({ stock: 0 });
  await page.goto('/shop/cart');
  await see(page, '“Jam” is sold out');
  await expect(page.getByRole('main')).not.toContainText('“Honey” is sold out');
  await tap(page, 'Check out');
  await expect(page.getByRole('textbox', { name: 'Note' })).toHaveValue('Ring twice');
  await atCashier(page, 'Order and pay');
  await expect.poll(orders).toMatchObject([{ id, status: 'paid' }]);
});

test('a changed retry shows the order that stands, unpaid, and empties the cart', async ({
  estate,
  open,
}) => {
  const { page, orders } = await orderUnanswered(estate, open);
  const [{ id }] = await orders();
  const checkout = page.url();
  await page.reload();
  await type(page, 'Note', 'Knock');
  await tap(page, 'Order and pay');
  await see(page, 'This was already saved');
  await expect(page).toHaveURL(`/shop/orders/${id}`);
  await see(page, 'Ring twice');
  expect(await orders()).toMatchObject([{ attemptId: null }]);
  await page.goto(checkout);
  await see(page, 'Your cart is empty');
});

test('a manager appoints a merchant, refunds from their statement, and removes them', async ({
  estate,
  open,
}) => {
  const { estateId, manager } = estate;
  const merchant = { ...(await newPerson()), estateId };
  const office = await open(manager, '/office/merchants', { viewport: deskSize });
  await tap(office, 'Appoint a merchant');
  await type(office, 'Shop name', 'Fruit Stall');
  await type(office, 'Mobile number', merchant.phone);
  await tap(dialog(office), 'Appoint');
  await tap(office, /Fruit Stall.*Trading/);

  const product = await addProduct(merchant);
  const counter = await open(merchant, `/merchant/products/${product.productId}`);
  await type(counter, 'Stock', '15');
  await paidOrder(manager, product, 3);
  await see(counter, 'It has gone from 10 to 7');
  await tap(counter, 'Save');
  await expect.poll(() => stockOf(product)).toBe(12);

  const unwanted = await paidOrder(manager, product);
  await counter.goto('/notices');
  await tap(counter, 'New order: ¥19.90');
  await tap(counter, 'Open the order');
  await tap(counter, 'Cancel and refund');
  await choose(counter, 'Cannot deliver');
  await tap(counter, 'Refund ¥19.90');
  await expect.poll(() => provider.refundsOf(unwanted.paymentId)).toEqual([1990]);
  await counter.goto('/merchant/products');
  await tap(counter, 'Hide Red apples');

  await tap(office, 'Statements');
  await see(office, '2 sales');
  await see(office, '1 refund');
  const file = await downloaded(office, 'Export');
  expect(await readFile(await file.path(), 'utf8')).toMatch(
    /Sale,59.70.*Sale,19.90.*Refund,-19.90$/s,
  );
  await tap(office, /¥59\.70/);
  await tap(office, 'Refund this payment');
  await type(office, 'Reason', 'Spoilt');
  await tap(dialog(office), /^Refund$/);
  await expect(button(office, 'Refund this payment')).toBeHidden();
  await tap(office, /^Back$/);
  await see(office, '2 refunds');
  expect(await stockOf(product)).toBe(15);
  await tap(office, /^Back$/);
  await tap(office, /Red apples.*Hidden/);
  await tap(dialog(office), 'Take down');
  await type(office, 'Reason', 'No licence');
  await tap(dialog(office), 'Take down');
  await expect(button(counter, /^Red apples.*Taken down/)).toBeVisible();
  await tap(office, 'Allow it again');
  await expect(button(counter, /^Red apples.*Hidden/)).toBeVisible();
  await tap(dialog(office), 'Close');
  await tapAndConfirm(office, 'Remove merchant');
  await see(counter, 'This is not part of your work');
});
