export type StorageEntry = readonly [key: string, value: string];

/** The subset of AsyncStorage that the stores use. Every method rejects on failure. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(entries: readonly StorageEntry[]): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

export interface Clock {
  getNow(): Date;
}

export interface Haptics {
  playFeedback(kind: 'tap' | 'success' | 'warning'): void;
}

export interface DialogChoice<Value extends string> {
  readonly value: Value;
  readonly label: string;
  readonly isDestructive?: boolean;
}

export interface DialogRequest<Value extends string> {
  readonly title: string;
  readonly message?: string;
  /** At most two: Android shows three buttons, and one is always Cancel. */
  readonly choices: readonly DialogChoice<Value>[];
  readonly cancelLabel?: string;
}

export interface Dialogs {
  /** Resolves to the chosen value, or to null on Cancel. */
  askChoice<Value extends string>(request: DialogRequest<Value>): Promise<Value | null>;
}

export interface Links {
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
  /** Opens `url` in the in-app browser. Resolves on close on iOS, and at once on Android. */
  openBrowser(url: string): Promise<void>;
  /** Closes the in-app browser on iOS. On Android a link back to the app closes it. */
  closeBrowser(): Promise<void>;
}

export interface DeviceInfo {
  /** ISO 3166-1 alpha-2, or null if the device has no region. */
  readonly regionCode: string | null;
  readonly appVersion: string;
}

export type FileEncoding = 'utf8' | 'base64';

/** Files in the app's document directory, by relative name, since its path changes on iOS. */
export interface Files {
  /** Resolves to null if `fileName` does not exist. */
  readFile(fileName: string, encoding: FileEncoding): Promise<string | null>;
  /** Writes a temporary file and renames it, so that no reader sees partial content. */
  writeFile(fileName: string, content: string, encoding: FileEncoding): Promise<void>;
  deleteFile(fileName: string): Promise<void>;
}

export interface SharedFile {
  /** The name that the recipient sees. Characters that a file system rejects are replaced. */
  readonly fileName: string;
  readonly mimeType: 'image/png' | 'application/pdf' | 'application/json';
  readonly content: string;
  readonly encoding: FileEncoding;
}

export interface Sharing {
  /** Opens the share sheet. Also resolves if the user cancels; rejects on failure. */
  shareFile(file: SharedFile): Promise<void>;
}

export interface LocalNotification {
  /** Scheduling an id again replaces the pending notification. */
  readonly id: string;
  readonly title: string;
  readonly body: string;
  /** Must be in the future. */
  readonly date: Date;
  /** The in-app path that a tap opens. */
  readonly path: string;
}

export interface Notifications {
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  scheduleNotification(notification: LocalNotification): Promise<void>;
  cancelNotification(id: string): Promise<void>;
  listScheduledIds(): Promise<string[]>;
  /** Reports each tap, the one that launched the app included. Returns the unsubscribe function. */
  addOpenListener(listener: (path: string) => void): () => void;
}
