export interface AuditEntry {
  id: string;
  estateId: string;
  actorId: string;
  /** The operation, as `bills.issue`. */
  action: string;
  /** What it was done to, in words and figures that outlast the record itself. */
  details: Record<string, string | number>;
  at: number;
}
