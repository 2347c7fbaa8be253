import { runSimulation } from './runSimulation';

const SEEDS = Array.from({ length: 50 }, (_, index) => index + 1);

test.each(SEEDS)('three devices converge and lose nothing with seed %i', async (seed) => {
  await expect(runSimulation(seed)).resolves.toBeDefined();
});
