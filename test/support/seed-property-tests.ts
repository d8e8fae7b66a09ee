import fc from 'fast-check';

// A fixed seed makes every run identical. PROPERTY_SEED and PROPERTY_RUNS explore other inputs.
fc.configureGlobal({
  seed: Number(process.env.PROPERTY_SEED ?? 20_270_108),
  numRuns: Number(process.env.PROPERTY_RUNS ?? 100),
});
