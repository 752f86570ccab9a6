/** Input limits. server/api/openapi.yaml enforces the same values. */
export const LIMITS = {
  nameLength: 200,
  addressLength: 300,
  notesLength: 5000,
  formerEmployersPerSite: 50,
  entryKm: 1000,
  photosPerEntry: 10,
  expensesPerEntry: 50,
  expenseCents: 10_000_000,
  punchesPerEntry: 100,
  breaksPerPunch: 100,
  declaredHours: 744,
  shiftMinutes: 16 * 60,
  minimumThresholdHours: 6,
  maximumThresholdHours: 12,
  importBytes: 2 * 1024 * 1024,
} as const;

export const DEFAULT_THRESHOLD_HOURS = 8;
