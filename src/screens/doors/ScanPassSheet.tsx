import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { minuteMs } from '../../../domain/dates';
import type { Door } from '../../../domain/doors';
import { Refusal } from '../../../domain/errors';
import { passTokenIn } from '../../../domain/passes';
import { Button } from '../../components/Button';
import { LoadingRows } from '../../components/LoadingRows';
import { Sheet } from '../../components/modals/Sheet';
import { QrScanner } from '../../components/QrScanner';
import { Summary } from '../../components/Summary';
import { i18n } from '../../i18n';
import { formatAddress, refusalText } from '../../i18n/format';
import { call } from '../../services/call';
import { asRefusal } from '../../services/refusals';
import { createRequestIds, isUndecided } from '../../services/requestIds';

type Verdict = Parameters<typeof Summary>[0];

async function judge(
  code: string,
  { id: doorId, estateId, name }: Door,
  withId: ReturnType<typeof createRequestIds>,
): Promise<Verdict> {
  const { t } = i18n;
  try {
    // A visitor may hold up their payment code by mistake, which must not leave this phone.
    if (!passTokenIn(code)) throw new Refusal('passUnknown');
    const visit = await withId(code, (requestId) =>
      call('doors', 'scanPass', { estateId, doorId, code, requestId }),
    );
    return {
      icon: 'check-circle',
      tone: 'good',
      title: t('doors.opened', { door: name }),
      tag: { label: t('doors.pass.usesLeft', { count: visit.usesLeft }), tone: 'good' },
      detail: t('doors.guard.visiting', { address: formatAddress(visit) }),
    };
  } catch (error) {
    const refusal = asRefusal(error);
    const detail = refusalText(refusal);
    return isUndecided(refusal)
      ? { icon: 'cloud-off', tone: 'warning', title: t('doors.guard.noAnswer'), detail }
      : { icon: 'block', tone: 'bad', title: t('doors.guard.notOpened'), detail };
  }
}

export function ScanPassSheet({ door, onClose }: { door: Door; onClose: () => void }) {
  const { t } = useTranslation();
  const [step, setStep] = useState<'scanning' | 'asking' | Verdict>('scanning');
  // The camera can report a second code before the next render takes it away.
  const asking = useRef(false);
  // Scanning a pass again after a lost answer takes no second use.
  const [withId] = useState(() => createRequestIds(minuteMs));

  async function present(code: string) {
    if (asking.current) return;
    asking.current = true;
    setStep('asking');
    setStep(await judge(code, door, withId));
    asking.current = false;
  }

  return (
    <Sheet title={t('doors.guard.scanAt', { door: door.name })} onClose={onClose}>
      {step === 'scanning' && <QrScanner onScan={present} />}
      {step === 'asking' && <LoadingRows count={2} />}
      {typeof step === 'object' && (
        <>
          <Summary {...step} />
          <Button label={t('doors.guard.scanNext')} onPress={() => setStep('scanning')} />
        </>
      )}
    </Sheet>
  );
}
