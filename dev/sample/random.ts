import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { mersenne } from 'pure-rand/generator/mersenne';

export interface SeededRandom {
  /** In [0, 1). */
  nextFloat(): number;
  /** From `min` to `max`, both included. */
  nextInt(min: number, max: number): number;
  nextUuid(): string;
  pickOne<Item>(items: readonly Item[]): Item;
}

export function createSeededRandom(seed: number): SeededRandom {
  const generator = mersenne(seed);
  const nextFloat = (): number => uniformFloat64(generator);
  const nextInt = (min: number, max: number): number =>
    min + Math.floor(nextFloat() * (max - min + 1));
  return {
    nextFloat,
    nextInt,
    nextUuid: () =>
      'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () => nextInt(0, 15).toString(16)),
    pickOne: <Item>(items: readonly Item[]) => items[nextInt(0, items.length - 1)] as Item,
  };
}
