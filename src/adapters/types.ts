import type { ComponentType } from 'react';
import type { Locale } from '@/lib/format/locale';
import type { CalendarDate, Fix } from '@/lib/models';
import type { MapRendererProps } from './mapTypes';

export type LocationAccess = 'undetermined' | 'denied' | 'approximate' | 'servicesOff' | 'granted';

/** `foregroundOnly`: the system refused the background task, so fixes stop with the screen. */
export type LocationUpdateMode = 'background' | 'foregroundOnly';

/** Receives one delivery of fixes, and resolves once they are stored. Calls may overlap. */
export type FixHandler = (fixes: Fix[]) => Promise<void>;

export interface LocationAdapter {
  getAccess(): Promise<LocationAccess>;
  requestAccess(): Promise<LocationAccess>;
  /** Opens the system screen on which the rider can change `access` to `granted`. */
  openSettings(access: LocationAccess): Promise<void>;
  /** Starts or restarts updates. Rejects when neither mode is available. */
  startUpdates(handleFixes: FixHandler): Promise<LocationUpdateMode>;
  /** Does nothing when updates are not running. */
  stopUpdates(): Promise<void>;
}

export type SqlValue = string | number | null;

export interface SqlDriver {
  /** Runs one or more statements without parameters. */
  execute(statements: string): Promise<void>;
  run(statement: string, parameters?: SqlValue[]): Promise<void>;
  getAll<Row>(statement: string, parameters?: SqlValue[]): Promise<Row[]>;
}

/** One persistent text value. */
export interface SettingsStorage {
  read(): Promise<string | null>;
  write(text: string): Promise<void>;
}

export interface FileReference {
  uri: string;
  name: string;
  sizeBytes: number;
}

export interface FileAdapter {
  /** Opens the system picker. Resolves to no files when it is cancelled. */
  pickFiles(): Promise<FileReference[]>;
  /** Resolves a `file:` or `content:` URI that another app handed over. */
  resolveUri(uri: string): Promise<FileReference>;
  /** Returns fewer than `lengthBytes` at the end of the file. */
  readBytes(file: FileReference, offsetBytes: number, lengthBytes: number): Promise<Uint8Array>;
  /** Creates an empty file, replacing a temporary file of the same name. */
  createTemporaryFile(name: string): Promise<FileReference>;
  appendText(file: FileReference, text: string): Promise<void>;
  /** Resolves alike whether the rider shared or cancelled. */
  shareFile(file: FileReference, mimeType: string): Promise<void>;
  /** Deletes `file` if it is the app's own copy; the rider's original is never touched. */
  deleteTemporaryFile(file: FileReference): Promise<void>;
  /** Deletes the exports and copies that earlier launches left. */
  deleteAllTemporaryFiles(): Promise<void>;
  getFreeSpaceBytes(): Promise<number>;
}

export interface BrightnessAdapter {
  /** Lowers the brightness to `level` (0 to 1); never raises it. */
  dim(level: number): Promise<void>;
  restore(): Promise<void>;
}

export interface KeepAwakeAdapter {
  activate(): Promise<void>;
  deactivate(): Promise<void>;
}

export interface SpeechAdapter {
  /** Interrupts any prompt in progress. */
  speak(text: string): Promise<void>;
  stop(): Promise<void>;
}

/** Feedback is optional on every platform, so these calls never fail. */
export interface HapticsAdapter {
  playImpact(): void;
  playSuccess(): void;
}

/** What services need from the phone. None of it requires React. */
export interface DeviceAdapters {
  location: LocationAdapter;
  openSqlDriver(): Promise<SqlDriver>;
  settingsStorage: SettingsStorage;
  files: FileAdapter;
  brightness: BrightnessAdapter;
  keepAwake: KeepAwakeAdapter;
  speech: SpeechAdapter;
  haptics: HapticsAdapter;
  getLocale(): Locale;
  /** The clock that fix timestamps are compared with. */
  getNowMs(): number;
  createId(): string;
}

/** A date picker is open for as long as it is mounted. */
export interface DatePickerProps {
  value: CalendarDate;
  maximumDate: CalendarDate;
  onConfirm(date: CalendarDate): void;
  onDismiss(): void;
}

export interface ViewAdapters {
  MapRenderer: ComponentType<MapRendererProps>;
  DatePicker: ComponentType<DatePickerProps>;
}
