import { seededChance } from "../simulatedCrowd";

export function seededDice(seed: number) {
  const { next } = seededChance(seed);
  const below = (limit: number) => Math.floor(next() * limit);
  return {
    below,
    between: (least: number, most: number) => least + next() * (most - least),
    chance: (share: number) => next() < share,
    pick: <Item>(items: readonly Item[]) => items[below(items.length)],
    /** Deals every item once, in a random order, before any comes again. */
    deck<Item>(items: readonly Item[]) {
      const left: Item[] = [];
      return () => {
        if (left.length === 0) left.push(...items);
        return left.splice(below(left.length), 1)[0];
      };
    },
    /** Dice of their own, so that the order in which people act changes nobody's choices. */
    another: () => seededDice(below(2 ** 32)),
  };
}

export type Dice = ReturnType<typeof seededDice>;
