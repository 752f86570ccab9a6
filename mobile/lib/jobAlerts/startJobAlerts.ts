import type { Runtime } from '../runtime';

export function startJobAlerts(_runtime: Runtime): void {}
