import type {
  Clock,
  GeofenceEvent,
  GeofenceRegion,
  Geofencing,
  KeyValueStorage,
  LocalNotification,
  NotificationResponse,
  Notifications,
  Permission,
  PermissionStatus,
} from '@/lib/services/types';

/** Frozen until it is set. A time without an offset is in the test time zone, America/Toronto. */
export class TestClock implements Clock {
  private time = new Date('2026-06-17T18:00');

  getTime(): Date {
    return new Date(this.time);
  }

  set(time: string | Date): void {
    this.time = new Date(time);
  }

  advance(durationMs: number): void {
    this.time = new Date(this.time.getTime() + durationMs);
  }
}

export class MemoryStorage implements KeyValueStorage {
  readonly items = new Map<string, string>();

  async getItem(key: string): Promise<string | null> {
    return this.items.get(key) ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    this.items.set(key, value);
  }

  async removeItem(key: string): Promise<void> {
    this.items.delete(key);
  }
}

export class TestPermission implements Permission {
  status: PermissionStatus = 'granted';
  /** The user's answer to the system prompt. */
  answer: PermissionStatus = 'granted';

  async getStatus(): Promise<PermissionStatus> {
    return this.status;
  }

  async request(): Promise<PermissionStatus> {
    if (this.status === 'undetermined' || this.status === 'denied') this.status = this.answer;
    return this.status;
  }
}

export class RecordingNotifications implements Notifications {
  readonly permission = new TestPermission();
  /** Shown and scheduled notifications, by id. */
  readonly posted = new Map<string, LocalNotification>();
  private handler?: (response: NotificationResponse) => Promise<void>;

  async post(notification: LocalNotification): Promise<void> {
    this.posted.set(notification.id, notification);
  }

  async cancel(id: string): Promise<void> {
    this.posted.delete(id);
  }

  async cancelAll(): Promise<void> {
    this.posted.clear();
  }

  setResponseHandler(handler: (response: NotificationResponse) => Promise<void>): void {
    this.handler = handler;
  }

  emitResponse(response: NotificationResponse): Promise<void> {
    if (!this.handler) throw new Error('setResponseHandler was not called');
    return this.handler(response);
  }
}

export class RecordingGeofencing implements Geofencing {
  readonly permission = new TestPermission();
  regions: GeofenceRegion[] = [];
  private handler?: (event: GeofenceEvent) => Promise<void>;

  async setRegions(regions: GeofenceRegion[]): Promise<void> {
    this.regions = regions;
  }

  setEventHandler(handler: (event: GeofenceEvent) => Promise<void>): void {
    this.handler = handler;
  }

  emitEvent(event: GeofenceEvent): Promise<void> {
    if (!this.handler) throw new Error('setEventHandler was not called');
    return this.handler(event);
  }
}
