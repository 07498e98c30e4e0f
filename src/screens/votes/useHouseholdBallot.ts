import { useEffect } from 'react';
import type { Evidence } from '../../../domain/ballots';
import { seesRoll, type Vote } from '../../../domain/votes';
import { useHome } from '../../context/place';
import { useLive, type Live } from '../../hooks/useLive';
import { settleBallot } from '../../services/ballots';
import { rollEntriesOf } from '../../services/votes';
import { useKeptBallot } from '../../stores/ballots';

/** What this phone knows of its household's ballot. There is no receipt until one is cast. */
export function useHouseholdBallot(vote: Vote): Live<Evidence> {
  const home = useHome();
  const [{ householdId }, voteId] = [home, vote.id];
  const entitled = seesRoll(home, vote);
  const kept = useKeptBallot({ voteId, householdId });
  const roll = useLive(entitled ? rollEntriesOf({ voteId, householdId }) : null);
  const entries = entitled ? roll.data : [];
  const entry = entries?.[0];

  // This is how a cast whose reply was lost comes by its receipt.
  useEffect(() => {
    if (entry) settleBallot({ voteId, householdId }, entry).catch(console.warn);
  }, [entry, voteId, householdId]);

  // The phone's own receipt comes first: it is what shows up a roll that was altered.
  if (kept?.receipt) return { ...roll, data: kept };
  return { ...roll, data: entries && { receipt: entry } };
}
