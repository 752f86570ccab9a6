import { automaticHoursMode, entryReviews, geofenceState } from '../db/automaticHoursRepository';
import type { AutomaticHoursMode } from '../domain/automaticHoursMode';
import { toTimestamp } from '../domain/dates';
import { listPunchCommands } from '../domain/geofence/decide';
import {
  dismissPrompt,
  findPrompt,
  listQuestions,
  type Prompt,
  removeQuestion,
} from '../domain/geofence/prompts';
import { getQuestionId } from '../domain/geofence/questions';
import { INITIAL_GEOFENCE_STATE, type Question } from '../domain/geofence/state';
import { RuleViolation } from '../domain/RuleViolation';
import { type Edit, saveRecord } from './edit';
import { writeEntry } from './entries';
import { applyGeofenceEvent, readGeofenceSnapshot, runPunchCommands } from './geofenceEvents';
import { correctPunch, type PunchCorrectionInput } from './punchOut';

export interface PromptAnswer extends Pick<Prompt, 'type' | 'atMs'> {
  siteId: string;
}

export interface QuestionAnswer extends PunchCorrectionInput {
  questionId: string;
}

/** Turning off forgets every arrival and departure. An open punch stays, as the user's own. */
export async function setAutomaticHoursMode(edit: Edit, mode: AutomaticHoursMode): Promise<void> {
  await applyGeofenceEvent(edit, { type: 'tick' });
  await automaticHoursMode.set(edit.db, mode);
  if (mode !== 'off') return;
  const { state, context } = await readGeofenceSnapshot(edit.db, edit.now);
  const questions = listQuestions(state, context);
  await geofenceState.set(edit.db, { ...INITIAL_GEOFENCE_STATE, questions });
}

/** Punches at the time of the arrival or departure. Returns false if the prompt is stale. */
export async function acceptPrompt(edit: Edit, answer: PromptAnswer): Promise<boolean> {
  await applyGeofenceEvent(edit, { type: 'tick' });
  const { state, context } = await readGeofenceSnapshot(edit.db, edit.now);
  const prompt = findPrompt(state, context);
  if (prompt?.type !== answer.type || prompt.atMs !== answer.atMs) return false;
  if (prompt.type === 'arrival') {
    if (!prompt.visit.siteIds.includes(answer.siteId)) return false;
    await runPunchCommands(edit, listPunchCommands(prompt.visit, answer.siteId, null));
  } else {
    await runPunchCommands(edit, [{ type: 'punchOut', atMs: prompt.atMs }]);
  }
  return true;
}

export async function declinePrompt({ db }: Edit, atMs: number): Promise<void> {
  await geofenceState.set(db, dismissPrompt(await geofenceState.get(db), atMs));
}

export async function dismissQuestion({ db, now }: Edit, questionId: string): Promise<void> {
  const { state, context } = await readGeofenceSnapshot(db, now);
  await geofenceState.set(db, removeQuestion(state, questionId, context));
}

/** Saves the detected times as a closed punch, which the entry then cites. Returns its id. */
async function saveDetectedPunch(edit: Edit, question: Question, siteId: string) {
  const toTime = (timeMs: number) => toTimestamp(new Date(timeMs));
  const id = edit.createUuid();
  await saveRecord(edit, 'punch', {
    id,
    siteId,
    source: 'geofence',
    status: 'closed',
    inAt: toTime(question.startMs),
    outAt: toTime(question.endMs),
    breaks: question.breaks.map((item) => ({
      startAt: toTime(item.startMs),
      endAt: toTime(item.endMs),
    })),
  });
  return id;
}

/** Saves the user's hours whatever the editing window, as for a forgotten punch. */
export async function answerQuestion(edit: Edit, { questionId, ...input }: QuestionAnswer) {
  const { state, context } = await readGeofenceSnapshot(edit.db, edit.now);
  const question = listQuestions(state, context).find((item) => getQuestionId(item) === questionId);
  if (!question) throw new RuleViolation({ code: 'entry_changed' });
  await geofenceState.set(edit.db, removeQuestion(state, questionId, context));
  return question.isArrivalKnown && question.isDepartureKnown
    ? correctPunch(edit, await saveDetectedPunch(edit, question, input.siteId), input)
    : writeEntry(edit, { ...input, id: edit.createUuid() });
}

export async function confirmEntries({ db }: Edit, entryIds: string[]): Promise<void> {
  const reviews = await entryReviews.get(db);
  await entryReviews.set(
    db,
    reviews.filter(({ entryId }) => !entryIds.includes(entryId)),
  );
}
