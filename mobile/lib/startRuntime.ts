import { startAutomaticHours } from './automaticHours/startAutomaticHours';
import { startJobAlerts } from './jobAlerts/startJobAlerts';
import { startReminders } from './reminders/startReminders';
import { createRuntime, type Runtime } from './runtime';
import type { Services } from './services/types';

/** Creates the runtime and starts the features that work with no screen mounted. */
export function startRuntime(services: Services): Runtime {
  const runtime = createRuntime(services);
  startAutomaticHours(runtime);
  startReminders(runtime);
  startJobAlerts(runtime);
  return runtime;
}
