import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { deliveryFields } from '../../../domain/contracts/shop';
import type { Refusal } from '../../../domain/errors';
import { formatYuan } from '../../../domain/money';
import { parsePhone } from '../../../domain/phone';
import { shopLimits, totalFenOf, type SavedAddress, type Seller } from '../../../domain/shop';
import { Button } from '../../components/Button';
import { SubmitBar } from '../../components/forms/SubmitBar';
import { TextField } from '../../components/forms/TextField';
import { Toggle } from '../../components/forms/Toggle';
import { OptionSheet } from '../../components/modals/OptionSheet';
import { Page } from '../../components/Page';
import { Panel, SectionTitle } from '../../components/Panel';
import { useFeedback } from '../../context/feedback';
import { useAction } from '../../hooks/useAction';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useLive } from '../../hooks/useLive';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { refusalText } from '../../i18n/format';
import { call, newId } from '../../services/call';
import { estateById } from '../../services/households';
import { isUndecided } from '../../services/requestIds';
import { freeSlotAmong, saveAddress, stillOnSale } from '../../services/shop';
import {
  noteOrderPlaced,
  noteOrderRefused,
  noteOrderSent,
  unansweredOrderOf,
  type CartLine,
} from '../../stores/cart';
import { useUid } from '../../stores/session';
import { AddressFields } from './AddressFields';
import { LineChange } from './LineChange';
import { LinesPanel } from './LinesPanel';
import { useShopName } from './shopName';
import { useKnownAddresses } from './useKnownAddresses';
import { usePayOrder } from './usePayOrder';

interface Props {
  seller: Seller;
  lines: CartLine[];
  saved: SavedAddress[];
}

export function CheckoutForm({ seller, lines, saved }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { toast } = useFeedback();
  const uid = useUid();
  const { estateId, merchantId } = seller;
  const estate = useLive(estateById(estateId)).data;
  const onSale = useLive(stillOnSale(lines.map(({ productId }) => productId))).data;
  const known = useKnownAddresses(estateId, saved);
  const [earlier] = useState(() => unansweredOrderOf(lines));
  const [orderId] = useState(() => earlier?.orderId ?? newId());
  const [choosing, setChoosing] = useState(false);
  const [keeping, setKeeping] = useState(false);
  const [unanswered, setUnanswered] = useState(Boolean(earlier));

  const { control, submit, getValues, setValue, clearErrors, formState } = useSchemaForm(
    deliveryFields,
    {
      address: known[0]?.address ?? '',
      phone: known[0]?.phone ?? '',
      note: '',
      ...earlier?.delivery,
    },
  );
  const leave = useLeaveGuard(control);
  const [address, phone] = useWatch({ control, name: ['address', 'phone'] });
  // Compared as stored, or each refused try at ordering would save the address once more.
  const chosen = known.find(
    (each) => each.address === address.trim() && parsePhone(each.phone) === parsePhone(phone),
  );
  const worthSaving = !chosen && saved.length < shopLimits.addresses;
  const totalFen = totalFenOf(lines);
  // This screen is gone by the time paying can fail, so that failure is a toast.
  const pay = useAction(usePayOrder(orderId, totalFen));

  const place = submit(async (delivery) => {
    if (keeping && worthSaving) await saveAddress(uid, { ...delivery, id: freeSlotAmong(saved) });
    noteOrderSent({ orderId, lines, delivery: getValues() });
    const request = { ...delivery, estateId, merchantId, orderId, lines };
    const differs = await call('shop', 'placeOrder', request).then(
      () => null,
      (refusal: Refusal) => {
        // A retry with another address or note is refused, but the first try's order stands.
        if (refusal.code === 'alreadySaved') return refusal;
        setUnanswered(isUndecided(refusal));
        if (!isUndecided(refusal)) noteOrderRefused(orderId);
        throw refusal;
      },
    );
    leave(() => navigation.dispatch(StackActions.replace('Order', { orderId })));
    noteOrderPlaced(orderId);
    if (differs) toast(refusalText(differs), { tone: 'bad' });
    else await pay.run();
  });

  function fillIn(id: string | undefined) {
    const picked = known.find((each) => each.id === id);
    for (const field of ['address', 'phone'] as const) {
      setValue(field, picked?.[field] ?? '', { shouldValidate: true });
    }
  }

  return (
    <Page
      title={t('shop.checkout.title')}
      footer={
        <SubmitBar
          control={control}
          label={t('shop.checkout.submit', { amount: formatYuan(totalFen) })}
          onPress={place}
        />
      }
    >
      <SectionTitle>{useShopName(seller)}</SectionTitle>
      <LinesPanel
        lines={lines}
        remark={(line) =>
          // The buyer's own order lowers the stock before its reply comes, if one ever does.
          !formState.isSubmitting &&
          !unanswered && (
            <LineChange line={line} onSale={onSale} onAccepted={() => clearErrors('root')} />
          )
        }
      />
      <SectionTitle>{t('shop.checkout.delivery')}</SectionTitle>
      <Panel>
        {known.length > 1 && (
          <Button
            kind="soft"
            icon="place"
            label={t('shop.checkout.choose')}
            onPress={() => setChoosing(true)}
          />
        )}
        <AddressFields
          control={control}
          addressHint={estate ? t('shop.checkout.addressHint', { estate: estate.name }) : undefined}
        />
        {worthSaving && (
          <Toggle label={t('shop.checkout.keep')} on={keeping} onChange={setKeeping} />
        )}
        <TextField
          control={control}
          name="note"
          label={t('common.optional', { label: t('shop.fields.note') })}
        />
      </Panel>
      {choosing && (
        <OptionSheet
          title={t('shop.addresses.title')}
          options={known.map((each) => ({
            value: each.id,
            label: [each.address, each.phone].filter(Boolean).join(' · '),
          }))}
          chosen={chosen?.id}
          onChoose={fillIn}
          onClose={() => setChoosing(false)}
        />
      )}
    </Page>
  );
}
