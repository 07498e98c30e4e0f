import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Loaded } from '../../components/Loaded';
import { Page } from '../../components/Page';
import { Panel } from '../../components/Panel';
import { useFeedback } from '../../context/feedback';
import { useLive } from '../../hooks/useLive';
import { sendCode, signOut, userById } from '../../services/accounts';
import { call } from '../../services/call';
import { useUid } from '../../stores/session';
import { CodeStep } from './CodeStep';
import { Explanations } from './Explanations';

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const { confirm, toast } = useFeedback();
  const me = useLive(userById(useUid()));
  const [sent, setSent] = useState(false);
  const action = t('accounts.deletion.action');

  async function remove(code: string) {
    const question = { title: t('accounts.deletion.sure'), body: t('accounts.deletion.sureBody') };
    if (!(await confirm({ ...question, action, danger: true }))) return;
    await call('accounts', 'deleteAccount', { code });
    await signOut();
    toast(t('accounts.deletion.done'));
  }

  return (
    <Page title={t('accounts.deletion.title')}>
      <Explanations
        looks={{ goes: ['delete-forever', 'bad'], stays: ['inventory-2', 'muted'] }}
        sections={t('accounts.deletion.sections', { returnObjects: true })}
      />
      <Loaded live={me} rows={1}>
        {({ phone }) =>
          sent ? (
            <Panel>
              <CodeStep phone={phone} action={{ label: action, kind: 'danger' }} onCode={remove} />
            </Panel>
          ) : (
            <Button
              needsNetwork
              kind="softDanger"
              label={t('accounts.deletion.sendCode')}
              onPress={() => sendCode(phone).then(() => setSent(true))}
            />
          )
        }
      </Loaded>
    </Page>
  );
}
