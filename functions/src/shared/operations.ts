import { hasRole, homeIn, type Access } from '../../../domain/access';
import type { AuditEntry } from '../../../domain/audit';
import { contracts, type AreaName, type Contracts } from '../../../domain/contracts';
import type {
  AreaContract,
  Operation,
  ParsedInputOf,
  ResultOf,
} from '../../../domain/contracts/operation';
import { refuse } from '../../../domain/errors';
import { accessOf } from '../accounts/store';
import type { Call, Context } from './area';
import { collectionOf, type Writer } from './documents';
import { parseInput } from './input';

export const auditLog = collectionOf<AuditEntry>('audit');

export interface Visitor extends Context {
  origin: string;
}

export interface Caller extends Visitor {
  uid: string;
  access: Access;
  /** Records a staff action in the same commit as the change, so neither exists alone. */
  audit(writer: Writer, details: AuditEntry['details']): void;
}

type HandlerOf<Op> = (
  input: ParsedInputOf<Op>,
  context: Op extends { who: 'anyone' } ? Visitor : Caller,
) => Promise<ResultOf<Op>>;

export type Handlers<Name extends AreaName> = {
  [Op in keyof Contracts[Name]]: HandlerOf<Contracts[Name][Op]>;
};

interface Scope {
  estateId: string;
  householdId: string;
}

function mayCall(who: Operation['who'], access: Access, scope: Scope) {
  if (who === 'anyone' || who === 'signedIn') return true;
  if (who === 'member') return homeIn(access, scope.householdId) !== undefined;
  return hasRole(access, scope.estateId, who);
}

/** Puts the contract's checks in front of an area's handlers: sign-in, input, role and estate. */
export function serve<Name extends AreaName>(area: Name, handlers: Handlers<Name>) {
  const contract = new Map(Object.entries<Operation>(contracts[area] satisfies AreaContract));

  return async ({ operation, input: raw, uid, ...visitor }: Call) => {
    const { who, input: schema } =
      contract.get(operation) ?? refuse('invalidInput', { field: 'operation' });
    if (who !== 'anyone' && !uid) refuse('signedOut');

    // `Operation` ties each `who` to the scope field that it needs, and `Handlers` the rest.
    const input = parseInput(schema, raw) as Scope;
    const handle = handlers[operation as keyof Handlers<Name>] as (
      input: unknown,
      context: Visitor | Caller,
    ) => Promise<unknown>;
    if (who === 'anyone' || !uid) return handle(input, visitor);

    // Read afresh: a token outlives a removal by up to an hour.
    const access = (await accessOf(uid).get()).data() ?? refuse('signedOut');
    if (!mayCall(who, access, input)) refuse('notAllowed');

    const audit: Caller['audit'] = (writer, details) => {
      const entry = auditLog.doc();
      writer.create(entry, {
        id: entry.id,
        estateId: input.estateId,
        actorId: uid,
        action: `${area}.${operation}`,
        details,
        at: visitor.now,
      });
    };
    return handle(input, { ...visitor, uid, access, audit });
  };
}
