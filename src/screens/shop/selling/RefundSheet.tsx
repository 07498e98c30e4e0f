import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { merchantCause } from '../../../../domain/contracts/shop';
import { formatYuan } from '../../../../domain/money';
import { merchantCauses, type Order } from '../../../../domain/shop';
import { Button } from '../../../components/Button';
import { ChipsField } from '../../../components/forms/Chips';
import { FormError } from '../../../components/forms/FormError';
import { Sheet } from '../../../components/modals/Sheet';
import { Text } from '../../../components/Text';
import { useFeedback } from '../../../context/feedback';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { call } from '../../../services/call';

const schema = z.object({ cause: merchantCause });

export function RefundSheet({ order, onClose }: { order: Order; onClose: () => void }) {
  const { t } = useTranslation();
  const { toast } = useFeedback();
  const { control, submit } = useSchemaForm(schema, {});
  const amount = formatYuan(order.totalFen);

  const refund = submit(async ({ cause }) => {
    await call('shop', 'refundOrder', { estateId: order.estateId, orderId: order.id, cause });
    onClose();
    toast(t('selling.refund.done'));
  });

  return (
    <Sheet title={t('selling.refund.title')} onClose={onClose}>
      <Text tone="muted">{t('selling.refund.body')}</Text>
      <ChipsField
        control={control}
        name="cause"
        label={t('common.reason')}
        options={merchantCauses.map((value) => ({
          value,
          label: t(`selling.causes.${value}`),
        }))}
      />
      <FormError control={control} />
      <Button
        kind="danger"
        needsNetwork
        label={t('selling.refund.confirm', { amount })}
        onPress={refund}
      />
    </Sheet>
  );
}
