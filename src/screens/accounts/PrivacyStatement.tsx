import { useTranslation } from 'react-i18next';
import { Explanations } from './Explanations';

/** All but the summary, which each screen sets above it in its own way. */
export function PrivacyStatement() {
  const { t } = useTranslation();
  return (
    <Explanations
      sections={t('privacy.sections', { returnObjects: true })}
      looks={{
        account: ['person', 'accent'],
        money: ['receipt-long', 'warning'],
        talk: ['forum', 'bad'],
        gates: ['meeting-room', 'good'],
        votes: ['how-to-vote', 'violet'],
        shared: ['cloud-queue', 'sky'],
        phone: ['smartphone', 'accent'],
        rights: ['tune', 'good'],
        contact: ['support-agent', 'sky'],
      }}
    />
  );
}
