import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { productFields, typedStock } from '../../../../domain/contracts/shop';
import { typedYuan } from '../../../../domain/fields';
import type { StoredFile } from '../../../../domain/files';
import { plainYuan } from '../../../../domain/money';
import { categories, shopLimits, type Product } from '../../../../domain/shop';
import { attachments, AttachmentsField } from '../../../components/forms/AttachmentsField';
import { ChipsField } from '../../../components/forms/Chips';
import { SubmitBar } from '../../../components/forms/SubmitBar';
import { TextField } from '../../../components/forms/TextField';
import { Toggle } from '../../../components/forms/Toggle';
import { Page } from '../../../components/Page';
import { Panel } from '../../../components/Panel';
import { useFeedback } from '../../../context/feedback';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { call, newId } from '../../../services/call';
import { TakenDownBanner } from './TakenDownBanner';

const schema = productFields.extend({
  priceFen: typedYuan,
  stock: typedStock,
  photos: attachments,
});

// The field needs only a picture's id.
const asAttachment = (id: string): StoredFile => ({
  id,
  kind: 'picture',
  name: '',
  bytes: 0,
  width: 0,
  height: 0,
});

const typedFrom = (product?: Product) => ({
  name: product?.name ?? '',
  description: product?.description ?? '',
  category: product?.category,
  visible: product?.visible ?? true,
  priceFen: product ? plainYuan(product.priceFen) : '',
  stock: String(product?.stock ?? ''),
  photos: product?.photos.map(asAttachment) ?? [],
});

/** Without a product it makes a new one. A product stays live while its form is open. */
export function ProductForm({ estateId, product }: { estateId: string; product?: Product }) {
  const { t } = useTranslation();
  const { toast } = useFeedback();
  const navigation = useNavigation();
  const [{ stockSeen, ...ids }] = useState(() => ({
    productId: product?.id ?? newId(),
    editId: newId(),
    stockSeen: product?.stock ?? 0,
  }));
  const { control, submit } = useSchemaForm(schema, typedFrom(product));
  const leave = useLeaveGuard(control);
  const visible = useController({ control, name: 'visible' }).field;
  const stockNow = product?.stock ?? stockSeen;

  const save = submit(async ({ stock, photos, ...fields }) => {
    await call('shop', 'saveProduct', {
      ...fields,
      ...ids,
      estateId,
      stockChange: stock - stockSeen,
      photos: photos.map(({ id }) => id),
    });
    toast(t('common.saved'));
    leave(navigation.goBack);
  });

  return (
    <Page
      title={t(product ? 'selling.products.edit' : 'selling.products.add')}
      footer={<SubmitBar control={control} label={t('common.save')} onPress={save} />}
    >
      {product && <TakenDownBanner product={product} />}
      <Panel>
        <TextField control={control} name="name" label={t('shop.fields.name')} />
        <TextField
          control={control}
          name="priceFen"
          label={t('shop.fields.typedPrice')}
          inputMode="decimal"
        />
        <TextField
          control={control}
          name="stock"
          label={t('shop.fields.stock')}
          hint={t(
            stockNow === stockSeen ? 'selling.products.stockHint' : 'selling.products.stockMoved',
            {
              stockNow,
              stockSeen,
            },
          )}
          inputMode="numeric"
        />
        <Toggle label={t('shop.fields.visible')} on={visible.value} onChange={visible.onChange} />
      </Panel>
      <Panel>
        <ChipsField
          control={control}
          name="category"
          label={t('shop.fields.category')}
          options={categories.map((value) => ({ value, label: t(`shop.categories.${value}`) }))}
        />
        <AttachmentsField
          control={control}
          name="photos"
          label={t('shop.fields.photos')}
          hint={t('selling.products.photosHint', { max: shopLimits.photos })}
          purpose="product"
          max={shopLimits.photos}
        />
        <TextField
          multiline
          control={control}
          name="description"
          label={t('common.optional', { label: t('shop.fields.description') })}
        />
      </Panel>
    </Page>
  );
}
