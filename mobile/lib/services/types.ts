import type { ComponentType } from 'react';

import type { JobOffer, Position } from '@/lib/api/generated';

export type Unsubscribe = () => void;

/** `blocked` means that the system no longer shows its prompt, so only its settings can grant. */
export type PermissionStatus = 'granted' | 'undetermined' | 'denied' | 'blocked';

export interface Permission {
  getStatus(): Promise<PermissionStatus>;
  request(): Promise<PermissionStatus>;
}

export interface Clock {
  getTime(): Date;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export type SqlValue = string | number | null;

export interface SqlConnection {
  /** Runs one statement and returns its rows as arrays of column values. */
  query(sql: string, parameters: SqlValue[]): Promise<SqlValue[][]>;
  close(): Promise<void>;
}

/** One database file per user id. */
export interface DatabaseFiles {
  open(userId: string): Promise<SqlConnection>;
  /** Requires the user's connection to be closed. Succeeds if the file is absent. */
  remove(userId: string): Promise<void>;
}

export interface Network {
  fetch(url: string, init: RequestInit): Promise<Response>;
  /** Calls `listener` with the current link state, then on each change. */
  onConnectionChange(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface LocationService {
  permission: Permission;
  /** Never prompts or rejects. Resolves to null without permission, on failure or on timeout. */
  getPosition(): Promise<Position | null>;
}

export interface GeofenceRegion extends Position {
  siteId: string;
  radiusMeters: number;
}

export interface GeofenceEvent {
  type: 'enter' | 'exit';
  siteId: string;
}

export interface Geofencing {
  /** Background location, which includes foreground location. */
  permission: Permission;
  /** Replaces the monitored regions. An empty list stops monitoring. */
  setRegions(regions: GeofenceRegion[]): Promise<void>;
  /** Must be called while the entry module loads, since events arrive with no screen mounted. */
  setEventHandler(handler: (event: GeofenceEvent) => Promise<void>): void;
}

export interface PhotoPicker {
  cameraPermission: Permission;
  /** Each method resolves to the temporary URIs of the chosen images; none if cancelled. */
  takePhoto(): Promise<string[]>;
  pickFromGallery(selectionLimit: number): Promise<string[]>;
  /** Returns the result of a picker behind which Android killed the app. */
  recoverPendingPhotos(): Promise<string[]>;
}

/** One photo directory per user id. */
export interface PhotoFiles {
  /** Stores `sourceUri` as an upright JPEG of at most 1,600 px and 5 MB. */
  importPhoto(userId: string, photoId: string, sourceUri: string): Promise<void>;
  write(userId: string, photoId: string, content: Uint8Array): Promise<void>;
  /** Returns a URI for display, or null when the file is absent. */
  findUri(userId: string, photoId: string): Promise<string | null>;
  /** Returns a multipart form part, or null when the file is absent. */
  findBlob(userId: string, photoId: string): Promise<Blob | null>;
  remove(userId: string, photoId: string): Promise<void>;
  removeAll(userId: string): Promise<void>;
}

export interface PickedDocument {
  name: string;
  byteCount: number;
  content: Blob;
}

export interface SharedFile {
  fileName: string;
  mimeType: string;
}

export interface Documents {
  /** Resolves to null if cancelled. */
  pickSpreadsheet(): Promise<PickedDocument | null>;
  shareText(file: SharedFile, text: string): Promise<void>;
  /** Streams `url` to the cache with `token` as the bearer token, then opens the share sheet. */
  shareDownload(file: SharedFile, url: string, token: string): Promise<void>;
  /** Removes shared files, picked files and cached images. */
  clearCaches(): Promise<void>;
}

export interface LocalNotification {
  /** Posting the same id again replaces the notification. */
  id: string;
  channel: { id: string; name: string };
  title: string;
  body: string;
  data: Record<string, string>;
  /** Absent means now. */
  triggerAt?: Date;
  action?: { id: string; title: string };
  /** Stays until cancelled where the system allows it, and makes no sound. */
  isOngoing?: boolean;
}

export interface NotificationResponse {
  /** Null when the notification itself was tapped. */
  actionId: string | null;
  data: Record<string, string>;
}

export interface Notifications {
  permission: Permission;
  post(notification: LocalNotification): Promise<void>;
  /** Cancels the notification if it is scheduled and dismisses it if it is shown. */
  cancel(id: string): Promise<void>;
  cancelAll(): Promise<void>;
  /** Also delivers, once, the response that launched the app. */
  setResponseHandler(handler: (response: NotificationResponse) => Promise<void>): void;
}

export type PushMessageHandler = (offer: JobOffer) => Promise<void>;

/** Passes each message that the server holds for this phone to `handler`. Never rejects. */
export type PushMessageSource = (handler: PushMessageHandler) => Promise<void>;

/** Both setters must be called while the entry module loads, for background launches. */
export interface PushChannel {
  /** Starts delivery and returns the token that identifies this phone. */
  register(): Promise<string>;
  unregister(): Promise<void>;
  onMessage(handler: PushMessageHandler): void;
  setMessageSource(source: PushMessageSource): void;
}

export interface CrashReporter {
  /** Never throws, and sends no error message, since a message can hold personal text. */
  recordError(error: unknown): void;
}

export interface SystemLinks {
  openUrl(url: string): Promise<void>;
  openAppSettings(): Promise<void>;
}

export interface MapMarker extends Position {
  id: string;
  kind: 'pin' | 'user' | 'office';
}

export interface MapViewProps {
  center: Position;
  zoomLevel: number;
  markers: MapMarker[];
  isDark: boolean;
  accessibilityLabel: string;
  onPress?: (position: Position) => void;
}

/** Mounted while a time is being chosen. Times are HH:mm. */
export interface TimePickerProps {
  title: string;
  value: string;
  onConfirm: (value: string) => void;
  onCancel: () => void;
}

/** Everything outside the process. Each entry point creates one and passes it in. */
export interface Services {
  apiUrl: string;
  appVersion: string;
  clock: Clock;
  createUuid(): string;
  network: Network;
  databaseFiles: DatabaseFiles;
  secureStorage: KeyValueStorage;
  settingsStorage: KeyValueStorage;
  location: LocationService;
  geofencing: Geofencing;
  photoPicker: PhotoPicker;
  photoFiles: PhotoFiles;
  documents: Documents;
  notifications: Notifications;
  pushChannel: PushChannel;
  crashReporter: CrashReporter;
  systemLinks: SystemLinks;
  /** Fills its parent. Null when no Mapbox token is configured. */
  MapView: ComponentType<MapViewProps> | null;
  TimePicker: ComponentType<TimePickerProps>;
}
