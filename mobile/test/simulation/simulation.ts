import { setImmediate } from 'node:timers/promises';

import { findContent } from '@/lib/db/recordRepository';
import { RuleViolation } from '@/lib/domain/RuleViolation';
import { resolveConflict } from '@/lib/operations/conflicts';
import type { Edit } from '@/lib/operations/edit';

import type { DevServer } from '../devServer';
import { addSite, setTime } from '../fixtures';
import { createEmail, createPhone, type Phone, syncPhones } from '../phone';
import { readLocalRecords } from '../records';
import { History } from './history';
import { Random } from './random';
import { Transport } from './transport';
import { listConflicts, USER_ACTIONS } from './userActions';

const HOUR_MS = 3_600_000;
const CLOCK_OFFSETS_MS = [0, 0, 0, HOUR_MS, -HOUR_MS, 8760 * HOUR_MS, -8760 * HOUR_MS];
const STEP_DURATION_MS = 3 * 60_000;
const MAXIMUM_STATEMENTS_BEFORE_KILL = 80;

/** Two or three phones on one account, driven one seeded step at a time. */
export class Simulation {
  readonly phones: Phone[] = [];
  readonly history = new History();
  private readonly random: Random;
  private readonly transport: Transport;
  private readonly clockOffsetsMs = new Map<Phone, number>();

  constructor(seed: number) {
    this.random = new Random(seed);
    this.transport = new Transport(this.random);
  }

  async start(server: DevServer): Promise<void> {
    const email = createEmail();
    const phoneCount = 2 + this.random.pickInteger(2);
    while (this.phones.length < phoneCount) {
      const phone = await createPhone(server, email);
      await addSite(phone, { id: this.random.createUuid() });
      await phone.sync();
      this.phones.push(phone);
    }
    await syncPhones(...this.phones);
    for (const phone of this.phones) {
      setTime(phone, '05:00');
      phone.services.createUuid = () => this.random.createUuid();
      phone.services.network.injectFault('', this.transport.holdRequest, Infinity);
      await phone.launch();
      await setImmediate();
    }
  }

  async runSteps(stepCount: number): Promise<void> {
    for (let stepIndex = 0; stepIndex < stepCount; stepIndex += 1) {
      for (const { services } of this.phones) services.clock.advance(STEP_DURATION_MS);
      await this.runStep(this.random.pickItem(this.phones) as Phone);
      // SQLite is synchronous here, so after this each phone is idle or waiting for the transport.
      await setImmediate();
    }
  }

  async restoreServer(server: DevServer, backupDirectory: string): Promise<void> {
    this.transport.loseAllExchanges();
    await server.restoreBackup(backupDirectory);
  }

  /** Ends every fault and relaunches the phones. */
  async stopFaults(): Promise<void> {
    for (const phone of this.phones) phone.kill();
    this.transport.loseAllExchanges();
    for (const phone of this.phones) {
      phone.services.databaseFiles.onStatement = () => undefined;
      phone.services.network.clearFaults();
      phone.services.network.setConnected(true);
      await phone.launch();
      await phone.sync();
    }
  }

  async resolveRandomConflict(phone: Phone): Promise<void> {
    const choice = this.random.pickBoolean(50) ? 'local' : 'remote';
    const resolved = await phone.edit(async (edit) => {
      const item = this.random.pickItem(await listConflicts(edit.db));
      if (!item) return null;
      const local = await findContent(edit.db, 'entry', item.id);
      await resolveConflict(edit, item.id, choice);
      return { id: item.id, discarded: choice === 'local' ? item.remoteVersion?.content : local };
    });
    if (resolved) this.history.recordChoice(`entry ${resolved.id}`, resolved.discarded);
  }

  private async runStep(phone: Phone): Promise<void> {
    const percentile = this.random.pickInteger(100);
    try {
      if (percentile < 76) await this.transport.advanceExchange();
      else if (phone.isKilled) await phone.launch();
      else if (percentile < 91) await this.runUserAction(phone);
      else if (percentile < 93) await this.resolveRandomConflict(phone);
      else if (percentile < 95) phone.account.sync.request();
      else if (percentile < 98) phone.services.network.setConnected(this.random.pickBoolean(70));
      else if (percentile < 99) this.scheduleKill(phone);
      else this.changeClock(phone);
    } catch (error) {
      if (!(error instanceof RuleViolation) && !phone.isKilled) throw error;
    }
  }

  private async runUserAction(phone: Phone): Promise<void> {
    const action = this.random.pickItem(USER_ACTIONS);
    const { before, after } = await phone.edit(async (edit: Edit) => {
      const recordsBefore = await readLocalRecords(edit.db);
      await action?.(edit, this.random);
      return { before: recordsBefore, after: await readLocalRecords(edit.db) };
    });
    this.history.recordEdits(this.phones.indexOf(phone), before, after);
  }

  private scheduleKill(phone: Phone): void {
    let remainingCount = this.random.pickInteger(MAXIMUM_STATEMENTS_BEFORE_KILL);
    phone.services.databaseFiles.onStatement = () => {
      if (remainingCount === 0) phone.kill();
      remainingCount -= 1;
    };
  }

  private changeClock(phone: Phone): void {
    const offsetMs = this.random.pickItem(CLOCK_OFFSETS_MS) ?? 0;
    phone.services.clock.advance(offsetMs - (this.clockOffsetsMs.get(phone) ?? 0));
    this.clockOffsetsMs.set(phone, offsetMs);
  }
}
