import { lightFormat } from 'date-fns/lightFormat';

import type { AutomaticHoursMode } from '@/lib/domain/automaticHoursMode';
import { MINUTE_MS, toTimestamp } from '@/lib/domain/dates';
import { decide, type PunchCommand } from '@/lib/domain/geofence/decide';
import { getPunchInterval, type Interval } from '@/lib/domain/geofence/intervals';
import type { PresenceEvent } from '@/lib/domain/geofence/presence';
import { findPrompt, listQuestions } from '@/lib/domain/geofence/prompts';
import type { SiteRegion } from '@/lib/domain/geofence/regions';
import { type GeofenceContext, INITIAL_GEOFENCE_STATE } from '@/lib/domain/geofence/state';
import { getBreakMs } from '@/lib/domain/punch';
import type { PunchRecord } from '@/lib/domain/records';

const WEEKDAYS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];

/** `tower` and `annex` overlap. The others are kilometres from every site. */
export const REGIONS: SiteRegion[] = [
  { siteId: 'annex', lat: 45.501, lng: -73.6, isNearHome: false },
  { siteId: 'bridge', lat: 45.6, lng: -73.5, isNearHome: false },
  { siteId: 'duplex', lat: 45.7, lng: -73.7, isNearHome: true },
  { siteId: 'tower', lat: 45.5, lng: -73.6, isNearHome: false },
];

/** `time` is such as "Mon 07:00", in the week that starts on Sunday 2026-06-14. */
export function parseWeekTime(time: string): number {
  const [weekday = '', clockTime] = time.split(' ');
  return new Date(`2026-06-${14 + WEEKDAYS.indexOf(weekday)}T${clockTime}`).getTime();
}

function formatInterval({ startMs, endMs }: Interval): string {
  const weekday = WEEKDAYS[new Date(startMs).getDay()];
  return `${weekday} ${lightFormat(startMs, 'HH:mm')}-${lightFormat(endMs, 'HH:mm')}`;
}

function createEvent(type: string | undefined, siteId: string): PresenceEvent {
  if (type === 'enter' || type === 'exit') return { type, siteId };
  if (type !== 'delayedExit') return { type: 'tick' };
  return { type: 'exitLocated', siteId, distanceKm: 20, isDelayed: true };
}

/** Runs `decide` against an in-memory log, passing its state through JSON as storage does. */
export class GeofenceSimulator {
  state = INITIAL_GEOFENCE_STATE;
  punches: PunchRecord[] = [];
  isHomeKnown = true;
  nowMs = parseWeekTime('Sun 00:00');

  constructor(
    public mode: AutomaticHoursMode = 'punch',
    outsideSiteIds = REGIONS.map(({ siteId }) => siteId),
  ) {
    this.dispatch({ type: 'regionsChanged', regions: REGIONS });
    outsideSiteIds.forEach((siteId) => this.dispatch({ type: 'exit', siteId }));
  }

  get context(): GeofenceContext {
    const { nowMs, mode, isHomeKnown, punches } = this;
    const openPunches = punches.filter(({ outAt }) => !outAt);
    const loggedIntervals = punches.filter(({ outAt }) => outAt).map(getPunchInterval);
    return { nowMs, mode, isHomeKnown, openPunches, loggedIntervals, overtimeThresholdHours: 8 };
  }

  dispatch(event: PresenceEvent, nowMs = this.nowMs): void {
    this.nowMs = nowMs;
    const { state, commands } = decide(this.state, event, this.context);
    this.state = JSON.parse(JSON.stringify(state)) as typeof state;
    commands.forEach((command) => this.runCommand(command, 'geofence'));
  }

  /** A step is "Mon 07:00", then enter, exit, delayedExit, punchIn, punchOut or tick, then a site. */
  run(...steps: string[]): this {
    for (const step of steps) {
      const [weekday, clockTime, type, siteId = ''] = step.split(' ');
      const atMs = parseWeekTime(`${weekday} ${clockTime}`);
      if (type === 'punchIn' || type === 'punchOut')
        this.runCommand({ type, siteId, atMs }, 'punch');
      this.dispatch(createEvent(type, siteId), atMs);
    }
    return this;
  }

  /** Each closed punch as "Mon 07:00-15:30 tower", followed by its break minutes if any. */
  listShifts(): string[] {
    return this.punches.flatMap((punch) => {
      if (!punch.outAt) return [];
      const breakMinutes = getBreakMs(punch, new Date(punch.outAt)) / MINUTE_MS;
      const breakText = breakMinutes > 0 ? ` break ${breakMinutes}` : '';
      return `${formatInterval(getPunchInterval(punch))} ${punch.siteId}${breakText}`;
    });
  }

  /** Oldest first, each as "tooShort Mon 07:00-07:30 tower". */
  listQuestions(): string[] {
    return listQuestions(this.state, this.context)
      .map((question) => `${question.reason} ${formatInterval(question)} ${question.siteIds}`)
      .reverse();
  }

  /** The shifts, then the questions, once the week is over. */
  getOutcome(): string[] {
    return [...this.run('Sat 12:00 tick').listShifts(), ...this.listQuestions()];
  }

  findPrompt() {
    return findPrompt(this.state, this.context);
  }

  private runCommand(command: PunchCommand, source: PunchRecord['source']): void {
    const toTime = (timeMs: number) => toTimestamp(new Date(timeMs));
    const punch = this.punches.find(({ outAt }) => !outAt);
    if (command.type === 'punchIn') {
      if (punch) throw new Error('punchIn requires that no punch is open');
      const inAt = toTime(command.atMs);
      const fields = { id: inAt, inAt, updatedAt: inAt, siteId: command.siteId, source };
      this.punches.push({ ...fields, status: 'open', breaks: [] });
    } else if (!punch) {
      throw new Error(`${command.type} requires an open punch`);
    } else if (command.type === 'addBreak') {
      punch.breaks.push({ startAt: toTime(command.startMs), endAt: toTime(command.endMs) });
    } else if (command.type === 'punchOut') {
      Object.assign(punch, { status: 'closed', outAt: toTime(command.atMs) });
    } else {
      this.punches = this.punches.filter((other) => other !== punch);
    }
  }
}
