import type { ComponentType } from 'react';

import type { BuildConfiguration } from '../schemas/buildConfiguration';
import type { Pack } from '../schemas/pack';
import type { BackendClient } from './backendClient';
import type { Billing } from './billing';

/** The subset of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

export interface Clock {
  getDate(): Date;
  /** Milliseconds since an arbitrary origin, unaffected by changes to the device's clock. */
  getMonotonicMs(): number;
}

export interface Cryptography {
  createUuid(): string;
  /** Returns the digest in lower-case hexadecimal. */
  calculateSha256(bytes: Uint8Array<ArrayBuffer>): Promise<string>;
}

/** The files in the app's pack directory. */
export interface PackFileStorage {
  listFiles(): Promise<string[]>;
  /** Returns 0 for a missing file. */
  getByteSize(fileName: string): Promise<number>;
  /** Creates the file if it is missing. */
  appendBytes(fileName: string, bytes: Uint8Array): Promise<void>;
  readBytes(fileName: string): Promise<Uint8Array<ArrayBuffer>>;
  readText(fileName: string): Promise<string>;
  /** Does nothing for a missing file. */
  deleteFile(fileName: string): Promise<void>;
}

export interface PickedFile {
  byteSize: number;
  readText(): Promise<string>;
}

export interface BackupFileStorage {
  /** Offers `content` as a JSON file through the share sheet. */
  shareFile(fileName: string, content: string): Promise<void>;
  /** Returns null if the user cancels the picker. */
  pickFile(): Promise<PickedFile | null>;
}

export interface PdfExporter {
  /** Prints `html` on A4 pages with margins, and offers the PDF through the share sheet. */
  sharePdf(fileName: string, html: string): Promise<void>;
}

export interface ReminderText {
  /** The name of the notification channel in Android's settings. */
  channelName: string;
  title: string;
  body: string;
}

export interface ReminderScheduler {
  hasPermission(): Promise<boolean>;
  /** Shows the system prompt if needed, and returns whether notifications are allowed. */
  requestPermission(text: ReminderText): Promise<boolean>;
  /** Replaces all scheduled reminders with one local notification per entry of `dates`. */
  replaceReminders(dates: Date[], text: ReminderText): Promise<void>;
}

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  title: string;
  initialValue: Date;
  minimumDate?: Date;
  onConfirm(value: Date): void;
  onCancel(): void;
}

/** Everything that an entry point hands to the app. */
export interface Services {
  configuration: BuildConfiguration;
  freePack: Pack;
  keyValueStorage: KeyValueStorage;
  clock: Clock;
  cryptography: Cryptography;
  billing: Billing;
  backendClient: BackendClient;
  packFileStorage: PackFileStorage;
  backupFileStorage: BackupFileStorage;
  pdfExporter: PdfExporter;
  reminderScheduler: ReminderScheduler;
  /** Open for as long as it is mounted. */
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
