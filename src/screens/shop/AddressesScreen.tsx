import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { addressFields } from '../../../domain/contracts/shop';
import { formatPhone } from '../../../domain/phone';
import type { SavedAddress } from '../../../domain/shop';
import { Button } from '../../components/Button';
import { FormError } from '../../components/forms/FormError';
import { IconButton } from '../../components/IconButton';
import { ListPage } from '../../components/ListPage';
import { Sheet } from '../../components/modals/Sheet';
import { Row } from '../../components/Row';
import { useFeedback } from '../../context/feedback';
import { useLive } from '../../hooks/useLive';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { addressesOf, deleteAddress, freeSlotAmong, saveAddress } from '../../services/shop';
import { useUid } from '../../stores/session';
import { AddressFields } from './AddressFields';
import { SwipeAside } from './SwipeAside';

interface SheetProps {
  saved: SavedAddress;
  onDelete: () => unknown;
  onClose: () => void;
}

function AddressSheet({ saved: { id, address, phone }, onDelete, onClose }: SheetProps) {
  const { t } = useTranslation();
  const { toast } = useFeedback();
  const uid = useUid();
  const { control, submit } = useSchemaForm(addressFields, { address, phone: formatPhone(phone) });

  const save = submit(async (typed) => {
    await saveAddress(uid, { id, ...typed });
    onClose();
    toast(t('common.saved'));
  });

  return (
    <Sheet title={t(address ? 'shop.addresses.edit' : 'shop.addresses.add')} onClose={onClose}>
      <AddressFields control={control} />
      <FormError control={control} />
      <Button needsNetwork label={t('common.save')} onPress={save} />
      {address ? (
        <Button
          kind="softDanger"
          needsNetwork
          label={t('shop.addresses.delete')}
          onPress={onDelete}
        />
      ) : null}
    </Sheet>
  );
}

export function AddressesScreen() {
  const { t } = useTranslation();
  const { confirm, toast } = useFeedback();
  const uid = useUid();
  const live = useLive(addressesOf(uid));
  const [editing, setEditing] = useState<SavedAddress | null>(null);
  const action = t('shop.addresses.delete');

  const add = {
    icon: 'add',
    label: t('shop.addresses.add'),
    onPress: () =>
      live.data && setEditing({ id: freeSlotAmong(live.data), address: '', phone: '' }),
  } as const;

  async function remove({ id, address }: SavedAddress) {
    const title = t('shop.addresses.deleteTitle');
    if (!(await confirm({ title, body: address, action, danger: true }))) return;
    await deleteAddress(uid, id);
    setEditing(null);
    toast(t('shop.addresses.deleted'));
  }

  return (
    <>
      <ListPage
        title={t('shop.addresses.title')}
        actions={[{ ...add, primary: true }]}
        live={live}
        empty={{
          icon: 'place',
          title: t('shop.addresses.emptyTitle'),
          body: t('shop.addresses.emptyBody'),
          action: add,
        }}
        renderItem={(saved) => (
          <SwipeAside label={action} onRemove={() => remove(saved)}>
            <Row
              icon="place"
              title={saved.address}
              detail={formatPhone(saved.phone)}
              trailing={
                <IconButton
                  icon="edit"
                  label={`${t('shop.addresses.edit')}: ${saved.address}`}
                  onPress={() => setEditing(saved)}
                />
              }
            />
          </SwipeAside>
        )}
      />
      {editing && (
        <AddressSheet
          saved={editing}
          onDelete={() => remove(editing)}
          onClose={() => setEditing(null)}
        />
      )}
    </>
  );
}
