import { useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import type { Household } from '../../../domain/households';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/modals/Sheet';
import { PayQrPanel } from './PayQrPanel';

/** On the office's panel of what is owed: opens the household's QR, with its children below. */
export function PayQrButton({ household, children }: PropsWithChildren<{ household: Household }>) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button
        kind="veil"
        className="grow"
        icon="qr-code-2"
        label={t('bills.qr.show')}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={t('bills.qr.title')} onClose={() => setOpen(false)}>
          <PayQrPanel household={household} />
          {children}
        </Sheet>
      )}
    </>
  );
}
