import pLimit from "p-limit";

/**
 * Shares `size` connections between two lanes, and keeps `spare` more for the doors' urgent one.
 * A pg pool for each lane would not do: neither could borrow from the other, and the embedded database has one connection.
 */
export function takingTurns(size: number, spare: number) {
  const connections = pLimit(size + spare);
  const laneOf = (width: number) => {
    const queue = pLimit(width);
    const lane = {
      busy: 0,
      waiting: (): number => queue.activeCount + queue.pendingCount - lane.busy,
      run: (work: () => Promise<void>): Promise<void> =>
        queue(connections, () => {
          lane.busy++;
          return work().finally(() => lane.busy--);
        }),
    };
    return lane;
  };
  return { ordinary: laneOf(size), urgent: laneOf(size + spare) };
}

export type Turns = ReturnType<typeof takingTurns>;
