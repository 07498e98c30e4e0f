import type { TicketNotice } from '../../../domain/tickets';
import { i18n } from '../../i18n';
import type { NoticeWording, WordedNotice } from '../notices/wording';
import { categoryLooks } from './ticketRow';

const { t } = i18n;

const word =
  (kind: TicketNotice['kind']) =>
  ({ ticketId, category }: TicketNotice['values']): WordedNotice => ({
    ...categoryLooks[category],
    title: t(`tickets.notices.${kind}.title`, {
      subject: t(`tickets.notices.subjects.${category}`),
    }),
    body: t(`tickets.notices.${kind}.body`),
    link: { path: `/service/tickets/${ticketId}`, label: t('tickets.notices.open') },
  });

export const ticketNotices: NoticeWording<TicketNotice> = {
  ticketOpened: word('ticketOpened'),
  ticketAnswered: word('ticketAnswered'),
  ticketClosed: word('ticketClosed'),
};
