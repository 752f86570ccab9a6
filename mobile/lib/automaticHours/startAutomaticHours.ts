import type { Runtime } from '../runtime';

export function startAutomaticHours(_runtime: Runtime): void {}
