import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { OptionSheet } from '../../components/modals/OptionSheet';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { useTargetClass } from '../../components/tones';
import { changeLine, type CartLine } from '../../stores/cart';

type Props = Pick<CartLine, 'productId' | 'name' | 'qty'> & { max: number };

/** Changes the quantity of a line in the cart. One below 1 removes it. */
export function Stepper({ productId, name, qty, max }: Props) {
  const { t } = useTranslation();
  const [choosing, setChoosing] = useState(false);
  const set = (wanted: number) => changeLine(productId, { qty: wanted });

  return (
    <View className="flex-row items-center">
      <IconButton
        icon={qty > 1 ? 'remove' : 'delete-outline'}
        label={t(qty > 1 ? 'shop.cart.fewer' : 'shop.cart.removeNamed', { name })}
        repeats={qty > 1}
        onPress={() => set(qty - 1)}
      />
      <Tappable
        role="button"
        aria-label={t('shop.cart.quantityOf', { name, qty })}
        disabled={max === 0}
        onPress={() => setChoosing(true)}
        className={`items-center justify-center active:opacity-70 ${useTargetClass()}`}
      >
        <Text variant="heading">{qty}</Text>
      </Tappable>
      <IconButton
        icon="add"
        label={t('shop.cart.more', { name })}
        disabled={qty >= max}
        repeats
        onPress={() => set(qty + 1)}
      />
      {choosing && (
        <OptionSheet
          title={t('shop.cart.quantity')}
          options={Array.from({ length: max }, (_, at) => ({ value: at + 1, label: `${at + 1}` }))}
          chosen={qty}
          onChoose={set}
          onClose={() => setChoosing(false)}
        />
      )}
    </View>
  );
}
