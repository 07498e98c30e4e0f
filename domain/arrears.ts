import type { Bill } from './bills';
import type { Address } from './households';

/**
 * `arrears/{householdId}`: a household's overdue bills, for as long as it has any. Firestore cannot
 * rank by a sum, so this is written in the same commit as every bill that enters or leaves it.
 */
export interface Arrears extends Address {
  id: string;
  estateId: string;
  bills: Pick<Bill, 'id' | 'totalFen' | 'dueDate'>[];
  owedFen: number;
}

export const oldestDueDateOf = ({ bills }: Arrears) =>
  bills.map(({ dueDate }) => dueDate).reduce((oldest, day) => (day < oldest ? day : oldest));
