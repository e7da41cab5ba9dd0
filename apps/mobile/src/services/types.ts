import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';
import type { ComponentType, Ref } from 'react';
import type { Svg } from 'react-native-svg';

import type { ColorScheme } from '@/theme';

export type Database = BaseSQLiteDatabase<'sync', unknown>;

interface DatabaseConnection {
  database: Database;
  close: () => Promise<void>;
}

export interface DatabaseService {
  openDatabase: (name: string) => Promise<DatabaseConnection>;
  deleteDatabase: (name: string) => Promise<void>;
}

/** Holds one secret. Reading can throw while the phone is locked. */
export interface CredentialStorage {
  readCredential: () => Promise<string | null>;
  writeCredential: (value: string) => Promise<void>;
  deleteCredential: () => Promise<void>;
}

export interface PreferenceStorage {
  readPreference: (key: string) => string | null;
  writePreference: (key: string, value: string) => void;
}

export interface RemoteFile {
  uri: string;
  headers: Record<string, string>;
}

/** Paths are relative, because an app update can move the document directory. */
export interface FileStorage {
  moveFile: (sourceUri: string, path: string) => Promise<void>;
  writeBase64File: (base64: string, path: string) => Promise<void>;
  /** Leaves no file at `path` unless the whole download succeeds. */
  downloadFile: (
    source: RemoteFile,
    path: string,
    signal: AbortSignal,
  ) => Promise<void>;
  /** Returns the paths of a directory's files, or none if it does not exist. */
  listFiles: (directoryPath: string) => string[];
  /** Returns null if the file does not exist. */
  findFileUri: (path: string) => string | null;
  getFileBlob: (path: string) => Blob;
  deleteFile: (path: string) => void;
  deleteDirectory: (path: string) => void;
  /** Deletes a file that the camera or a picker left in the cache. Ignores any other. */
  deleteTemporaryFile: (uri: string) => void;
}

interface ResizedPhoto {
  uri: string;
  width: number;
  height: number;
}

export interface ImageService {
  /** Returns the chosen photos' URIs, or none if the user cancels. */
  pickPhotos: (maxCount: number) => Promise<string[]>;
  /** Writes a temporary upright JPEG without metadata. Never upscales. */
  resizePhoto: (uri: string, maxEdgePixels: number) => Promise<ResizedPhoto>;
  /** Returns the mounted `svg` as a Base64 PNG. */
  exportSvg: (svg: Svg) => Promise<string>;
}

export interface CameraPermission {
  status: 'granted' | 'denied' | 'undetermined';
  canAskAgain: boolean;
}

export interface ScannerViewProps {
  isTorchOn: boolean;
  onScan: (code: string) => void;
  onError: () => void;
}

export interface CaptureHandle {
  /** Returns the URI of a temporary file. */
  takePhoto: () => Promise<string>;
}

export interface CaptureViewProps {
  ref: Ref<CaptureHandle>;
  isTorchOn: boolean;
  onReady: () => void;
  onError: () => void;
}

export interface CameraService {
  getPermission: () => Promise<CameraPermission>;
  requestPermission: () => Promise<CameraPermission>;
  ScannerView: ComponentType<ScannerViewProps>;
  CaptureView: ComponentType<CaptureViewProps>;
}

/** The phone's own opinion of its connection, which can be wrong either way. */
export interface NetworkService {
  isConnected: () => boolean;
  /** Returns a function that removes the listener. */
  addListener: (listener: (isConnected: boolean) => void) => () => void;
}

export interface LinkService {
  openUrl: (url: string) => Promise<void>;
  openSettings: () => Promise<void>;
}

export interface PickedDocument {
  name: string;
  blob: Blob;
}

/** Each function also resolves when the user cancels the system's dialog. */
export interface DocumentService {
  /** Opens the print dialog for `html`, on A4 with its `@page` margin in mm. */
  printHtml: (html: string) => Promise<void>;
  sharePdf: (html: string, fileName: string) => Promise<void>;
  shareCsv: (content: string, fileName: string) => Promise<void>;
  shareText: (text: string) => Promise<void>;
  pickDocument: () => Promise<PickedDocument | null>;
}

export interface DateTimePickerProps {
  title: string;
  mode: 'date' | 'time';
  /** `yyyy-MM-dd` for a date and `HH:mm` for a time. */
  value: string;
  onConfirm: (value: string) => void;
  onCancel: () => void;
}

export type HapticKind = 'selection' | 'success' | 'error';

/** Everything that touches the device. The entry point hands it to `createAppRoot`. */
export interface AppServices {
  apiUrl: string;
  fetch: typeof fetch;
  createWebSocket: (url: string) => WebSocket;
  createId: () => string;
  getDeviceTimeMs: () => number;
  playHaptic: (kind: HapticKind) => void;
  /** Keeps the screen on until the returned function is called. */
  acquireWakeLock: () => () => void;
  /** Themes what the system draws: its dialogs, menus and navigation bar. */
  setNativeColorScheme: (scheme: ColorScheme | 'system') => void;
  databases: DatabaseService;
  credentials: CredentialStorage;
  preferences: PreferenceStorage;
  files: FileStorage;
  images: ImageService;
  camera: CameraService;
  network: NetworkService;
  links: LinkService;
  documents: DocumentService;
  /** Open for as long as it is mounted. */
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
