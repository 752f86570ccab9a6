/** A fixed seed makes each run of a property test check the same cases. */
export const PROPERTY_OPTIONS = { seed: 20260617, numRuns: 300 };
