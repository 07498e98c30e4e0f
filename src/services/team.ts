import type { NamedAuditEntry } from '../../domain/team';
import { call } from './call';
import { fetched, type Source } from './live/sources';

export const teamOf = (estateId: string) =>
  fetched(`teamOf:${estateId}`, () => call('households', 'team', { estateId }));

/** Newest first, a page at a time. It starts from the top each time its screen shows. */
export function auditLogOf(estateId: string, actorId: string | null): Source<NamedAuditEntry[]> {
  let readOn = () => {};
  return {
    key: `auditLogOf:${estateId}:${actorId}`,
    loadMore: () => readOn(),
    listen({ next, error }) {
      let entries: NamedAuditEntry[] = [];
      let mayRead = true;
      readOn = async () => {
        if (!mayRead) return;
        mayRead = false;
        const last = entries.at(-1);
        const after = last ? { at: last.at, id: last.id } : null;
        try {
          const page = await call('households', 'auditLog', { estateId, actorId, after });
          entries = [...entries, ...page.entries];
          mayRead = page.hasMore;
          next(entries, page.hasMore);
        } catch (cause) {
          mayRead = true;
          error(cause);
        }
      };
      readOn();
      return () => {};
    },
  };
}
