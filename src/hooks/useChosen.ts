import { useState } from 'react';

/** The row of a live list whose sheet is open. The sheet follows the row, and goes with it. */
export function useChosen<Item extends { id: string }>(items: Item[] | undefined) {
  const [chosenId, setChosenId] = useState<string | null>(null);
  const chosen = items?.find(({ id }) => id === chosenId);
  // Otherwise the sheet would open again under the filter that the row has moved to.
  if (chosenId && items && !chosen) setChosenId(null);
  return {
    chosen,
    choose: ({ id }: Item) => setChosenId(id),
    dismiss: () => setChosenId(null),
  };
}
