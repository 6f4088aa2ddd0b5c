// Options for fast-check that make every property test repeatable.

export const PROPERTY_OPTIONS = { seed: 20270107, numRuns: 1000 };
