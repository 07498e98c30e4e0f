import type { Duty } from './access';
import type { User } from './accounts';
import type { AuditEntry } from './audit';

export const teamLimits = { staff: 200, auditPage: 30 };

export interface Colleague extends Pick<User, 'id' | 'nickname' | 'avatarId' | 'phone'> {
  duty: Duty;
  hasSignedIn: boolean;
}

/** An audit entry with today's nicknames. A name is null once its account is deleted. */
export interface NamedAuditEntry extends AuditEntry {
  actorName: string | null;
  /** Of the person whom `details.userId` names. */
  personName: string | null;
}
