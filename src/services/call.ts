import { randomUUID } from 'expo-crypto';
import { httpsCallable } from 'firebase/functions';
import type { AreaName, Contracts } from '../../domain/contracts';
import type { InputOf, ResultOf } from '../../domain/contracts/operation';
import { secondMs } from '../../domain/dates';
import { functionName } from '../../domain/deployment';
import { functions } from './backend';
import { asRefusal } from './refusals';

/** The id of something about to be created. Sending it twice creates one. */
export const newId = () => randomUUID().replaceAll('-', '');

/** Calls an operation of the contract. It fails only with a `Refusal`. */
export async function call<Area extends AreaName, Name extends keyof Contracts[Area]>(
  area: Area,
  operation: Name,
  input: InputOf<Contracts[Area][Name]>,
) {
  const send = httpsCallable<unknown, ResultOf<Contracts[Area][Name]>>(
    functions(),
    functionName(area),
    { timeout: 60 * secondMs },
  );
  try {
    return (await send({ operation, input })).data;
  } catch (error) {
    throw asRefusal(error);
  }
}
