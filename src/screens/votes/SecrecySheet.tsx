import { useTranslation } from 'react-i18next';
import { Sheet } from '../../components/modals/Sheet';
import { Panel, SectionTitle } from '../../components/Panel';
import { Point } from './Point';

const promises = ['sealed', 'frozen', 'checkable'] as const;
const limits = ['operator', 'unanimous', 'proof'] as const;

export function SecrecySheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  return (
    <Sheet title={t('votes.secrecy.title')} onClose={onClose}>
      <Panel>
        {promises.map((name) => (
          <Point key={name} icon="check-circle" tone="good" text={t(`votes.secrecy.${name}`)} />
        ))}
      </Panel>
      <SectionTitle>{t('votes.secrecy.limits')}</SectionTitle>
      <Panel>
        {limits.map((name) => (
          <Point key={name} icon="info-outline" tone="muted" text={t(`votes.secrecy.${name}`)} />
        ))}
      </Panel>
    </Sheet>
  );
}
