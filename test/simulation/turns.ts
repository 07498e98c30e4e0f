/** Queues by key. Taking a turn waits for those ahead, and gives the step that ends the turn. */
export function newQueues() {
  const lastInLine = new Map();
  return async function takeTurn(key) {
    const ahead = lastInLine.get(key);
    let endTurn;
    lastInLine.set(key, new Promise((resolve) => (endTurn = resolve)));
    await ahead;
    return endTurn;
  };
}
