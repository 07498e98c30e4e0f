import type { Side, Ticket, TicketCategory } from '../../../domain/tickets';
import type { IconName } from '../../components/Icon';
import type { TagProps } from '../../components/Tag';
import type { Tone } from '../../components/tones';
import { i18n } from '../../i18n';
import { formatMoment } from '../../i18n/format';

const { t } = i18n;
const headlineLength = 40;

export const categoryLooks: Record<TicketCategory, { icon: IconName; tone: Tone }> = {
  repair: { icon: 'build', tone: 'good' },
  complaint: { icon: 'feedback', tone: 'warning' },
  other: { icon: 'support-agent', tone: 'sky' },
};

function headlineOf({ text }: Ticket) {
  const letters = [...text.replace(/\s+/g, ' ')];
  const start = letters.slice(0, headlineLength).join('');
  return letters.length > headlineLength ? `${start.trimEnd()}…` : start || t('tickets.erased');
}

/** Each side is told when it is their turn. */
export function ticketTag({ status, answered }: Ticket, side: Side): TagProps {
  if (status === 'closed') return { tone: 'muted', label: t('tickets.views.closed') };
  if (status === 'open')
    return {
      tone: 'warning',
      label: t(side === 'office' ? 'tickets.views.open' : 'tickets.submitted'),
    };
  if (answered) return { tone: 'good', label: t('tickets.answered') };
  return {
    tone: 'accent',
    label: t(side === 'office' ? 'tickets.needsAnswer' : 'tickets.views.inProgress'),
  };
}

export const ticketRow = (ticket: Ticket, side: Side) => ({
  ...categoryLooks[ticket.category],
  title: headlineOf(ticket),
  detail: `${t(`tickets.categories.${ticket.category}`)} · ${formatMoment(ticket.updatedAt)}`,
  tag: ticketTag(ticket, side),
});
