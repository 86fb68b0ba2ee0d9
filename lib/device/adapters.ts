/** The device interfaces. The entry point injects their implementations. */
import type { AsyncStorageStatic } from "@react-native-async-storage/async-storage";
import type { CreateAxiosDefaults } from "axios";
import type { ComponentType } from "react";

import type { BackgroundAdapters } from "@/lib/device/backgroundAdapters";

export type Unsubscribe = () => void;
export type LiveUpdateListener = (alerts?: unknown[]) => void;

export type KeyValueStorage = Pick<
  AsyncStorageStatic,
  | "getItem"
  | "setItem"
  | "removeItem"
  | "getAllKeys"
  | "multiGet"
  | "multiSet"
  | "multiRemove"
>;

export interface TokenStore {
  getToken(): Promise<string | null>;
  setToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}

/** A multipart file: React Native reads `uri` itself, other runtimes need a Blob. */
export type UploadFile = { uri: string; name: string; type: string } | Blob;

/** Photo files in the document directory. Every path is relative to it. */
export interface PhotoFileStore {
  /** Stores an upright JPEG whose long edge is at most `maxEdgePx`. */
  saveJpeg(sourceUri: string, path: string, maxEdgePx: number): Promise<void>;
  /** `path` exists only once all of `bytes` are written. */
  saveBytes(path: string, bytes: Uint8Array): Promise<void>;
  resolveUri(path: string): string;
  getUploadFile(path: string): Promise<UploadFile>;
  /** The paths of a directory's files; none when it does not exist. */
  listFiles(directoryPath: string): Promise<string[]>;
  /** This and `deleteDirectory` succeed when the path does not exist. */
  copyFile(sourcePath: string, path: string): Promise<void>;
  deleteFile(path: string): Promise<void>;
  deleteDirectory(path: string): Promise<void>;
  /** Deletes the copy that the camera or the gallery picker wrote to the cache. */
  deleteTemporaryFile(uri: string): Promise<void>;
  /** A remote image with this `cacheKey` then loads without a download. */
  copyToImageCache(path: string, cacheKey: string): Promise<void>;
  /**
   * Removes cached images and temporary files. Those of the camera and gallery picker may be
   * unsent photos, which `keepsUnstoredPhotos` spares.
   */
  clearCaches(options?: { keepsUnstoredPhotos: boolean }): Promise<void>;
}

export interface Coordinates {
  lat: number;
  lng: number;
}

export type LocationAccess = "precise" | "approximate" | "denied";

export type LocationResult =
  | { status: "found"; coordinates: Coordinates }
  | { status: Exclude<LocationAccess, "precise"> }
  | { status: "unavailable" };

export interface LocationService {
  /** May never settle; callers apply their own timeout. */
  getPosition(options: { canPrompt: boolean }): Promise<LocationResult>;
  /** The system's last known position, if it is recent enough to record. */
  getRecentPosition(): Promise<Coordinates | null>;
  /** While a watch has a fix, `getPosition` returns it at once. */
  watchPosition(options: {
    canPrompt: boolean;
    onAccess(access: LocationAccess): void;
    onPosition?(coordinates: Coordinates): void;
  }): Unsubscribe;
}

export interface PickedDocument {
  name: string;
  byteCount: number | null;
  file: UploadFile;
}

export interface SharedDocument {
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}

/** A document in the cache directory, which may be larger than the app's memory. */
export interface StoredDocument extends Omit<SharedDocument, "bytes"> {
  uri: string;
  byteCount: number;
}

export interface FileDownload extends Omit<SharedDocument, "bytes"> {
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  onProgress(writtenByteCount: number): void;
}

export interface DocumentService {
  /** This and `pickPdf` resolve to null when the user cancels. */
  pickSpreadsheet(): Promise<PickedDocument | null>;
  pickPdf(): Promise<PickedDocument | null>;
  shareDocument(document: SharedDocument | StoredDocument): Promise<void>;
  downloadToFile(download: FileDownload): Promise<StoredDocument>;
  shareText(text: string): Promise<void>;
}

export interface DateTimePickerProps {
  mode: "date" | "datetime";
  title: string;
  value: Date;
  maximumDate?: Date;
  onConfirm(value: Date): void;
  onCancel(): void;
}

/** The adapters that sessions and sync use. None of them needs React Native. */
export interface SyncAdapters {
  apiBaseUrl: string;
  httpAdapter: CreateAxiosDefaults["adapter"];
  storage: KeyValueStorage;
  tokenStore: TokenStore;
  photoFiles: PhotoFileStore;
  generateId(): string;
  subscribeToNetworkChanges(listener: () => void): Unsubscribe;
  /** In the background, it also calls `listener` at once. */
  subscribeToAppState(listener: (isForeground: boolean) => void): Unsubscribe;
  /** Calls `listener` with new hold alerts, or without any when a pull is due. */
  subscribeToLiveUpdates(
    token: string,
    listener: LiveUpdateListener,
  ): Unsubscribe;
}

export interface Adapters extends SyncAdapters, BackgroundAdapters {
  location: LocationService;
  documents: DocumentService;
  /** Shows the platform's picker for as long as it is mounted. */
  DateTimePicker: ComponentType<DateTimePickerProps>;
  /** Overrides the system's color scheme for this app's native dialogs. */
  setColorScheme(scheme: "light" | "dark" | "unspecified"): void;
}

export type PhotoSize = "thumbnail" | "full";

/** The key of a photo in the device's image cache. An uploaded file never changes. */
export function getPhotoCacheKey(photoId: string, size: PhotoSize): string {
  return `photo-${photoId}-${size}`;
}
