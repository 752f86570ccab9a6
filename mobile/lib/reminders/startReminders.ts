import type { Runtime } from '../runtime';

export function startReminders(_runtime: Runtime): void {}
