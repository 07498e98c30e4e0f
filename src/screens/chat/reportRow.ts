import type { Report, ReportStatus } from '../../../domain/chat';
import type { Tone } from '../../components/tones';
import { i18n } from '../../i18n';

const { t } = i18n;
const tones: Record<ReportStatus, Tone> = {
  open: 'warning',
  hidden: 'bad',
  muted: 'violet',
  dismissed: 'muted',
};

export const reportTag = ({ status }: Report) => ({
  tone: tones[status],
  label: t(`chat.reports.statuses.${status}`),
});

export const reasonsOf = ({ reasons }: Report) =>
  reasons.map((reason) => t(`chat.reports.reasons.${reason}`)).join(' · ');
