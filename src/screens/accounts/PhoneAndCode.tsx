import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Panel } from '../../components/Panel';
import { CodeStep } from './CodeStep';
import { PhoneStep } from './PhoneStep';

interface Props {
  hint: string;
  action: string;
  onProved: (phone: string, code: string) => Promise<unknown>;
}

/** Takes a number, and then the code that was sent to it. */
export function PhoneAndCode({ hint, action, onProved }: Props) {
  const { t } = useTranslation();
  const [phone, setPhone] = useState<string | null>(null);
  return (
    <Panel>
      {phone ? (
        <>
          <CodeStep
            phone={phone}
            action={{ label: action }}
            onCode={(code) => onProved(phone, code)}
          />
          <Button kind="plain" label={t('accounts.otherNumber')} onPress={() => setPhone(null)} />
        </>
      ) : (
        <PhoneStep hint={hint} onSent={setPhone} />
      )}
    </Panel>
  );
}
