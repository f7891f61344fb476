import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

export interface Random {
  /** In [0, 1). */
  drawUniform: () => number;
  /** Mean 0. */
  drawNormal: (standardDeviation: number) => number;
}

export function createRandom(seed: number): Random {
  const generator = xoroshiro128plus(seed);
  // The first outputs of neighboring seeds are similar until the state is mixed.
  generator.jump();
  const drawUniform = (): number => uniformFloat64(generator);
  return {
    drawUniform,
    drawNormal: (standardDeviation) =>
      standardDeviation * Math.sqrt(-2 * Math.log(1 - drawUniform())) * Math.cos(2 * Math.PI * drawUniform()),
  };
}
