export type Unsubscribe = () => void;

export interface Position {
  lat: number;
  lng: number;
}

/** The subset of AsyncStorage that the app uses. Writes reject with `storageFull` on a full disk. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** Writes all entries in one transaction. */
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  getAllKeys(): Promise<string[]>;
}

export interface NetworkStatus {
  isConnected: boolean;
  /** Wi-Fi that the system does not mark as expensive, which excludes hotspots. */
  isUnmeteredWifi: boolean;
}

export interface NetworkMonitor {
  getStatus(): Promise<NetworkStatus>;
  subscribe(listener: (status: NetworkStatus) => void): Unsubscribe;
}

export interface AppLifecycle {
  isForeground(): boolean;
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface Clock {
  /** Milliseconds since the Unix epoch. */
  now(): number;
  /** Runs `callback` once after `delayMs` and returns the function that cancels it. */
  setTimer(callback: () => void, delayMs: number): () => void;
}

interface DeviceLocale {
  /** BCP 47 tag, such as `es-MX`. */
  getLanguageTag(): string;
  /** IANA name, such as `America/Mexico_City`. */
  getTimeZone(): string;
}

/**
 * A file in the app's sandbox, such as `documents/photos/1.jpg`. The path is relative because the
 * absolute one changes between iOS builds. The system may empty `cache/` at any time.
 */
export type FilePath = `documents/${string}` | `cache/${string}`;

export interface FileInfo {
  path: FilePath;
  sizeBytes: number;
  /** Milliseconds since the Unix epoch. */
  modifiedAt: number;
}

export interface DownloadRequest {
  url: string;
  path: FilePath;
  headers?: Record<string, string>;
  signal?: AbortSignal;
  onProgress?: (fraction: number) => void;
}

/** Writes create parent directories and replace an existing file. */
export interface FileStore {
  exists(path: FilePath): Promise<boolean>;
  getSize(path: FilePath): Promise<number>;
  /** Lowercase hexadecimal SHA-256 of the content. */
  computeSha256(path: FilePath): Promise<string>;
  getFreeBytes(): Promise<number>;
  /** The files directly inside `directory`; none when it does not exist. */
  list(directory: FilePath): Promise<FileInfo[]>;
  readBytes(path: FilePath): Promise<Uint8Array>;
  writeBase64(path: FilePath, base64: string): Promise<void>;
  /** Removes a file, or a directory with its content. A missing path is not an error. */
  remove(path: FilePath): Promise<void>;
  /** The URI for `<Image source>`. It is valid in this process only and must not be stored. */
  getDisplayUri(path: FilePath): string;
  /** Creates the file only from a complete 200 response; any other status is a `DownloadError`. */
  download(request: DownloadRequest): Promise<void>;
  /** Adds the file to a multipart body for axios. Rejects with `fileNotFound` when it is missing. */
  appendToFormData(
    formData: FormData,
    fieldName: string,
    path: FilePath,
    mimeType: string,
  ): Promise<void>;
}

export interface CaptureMetadata {
  /** ISO 8601 instant. */
  takenAt: string | null;
  position: Position | null;
}

/** A temporary file, which `ImageService.resizeToJpeg` stores permanently. */
export interface PickedImage {
  uri: string;
  /** From the EXIF data of a gallery image; both fields are null for a camera image. */
  captureMetadata: CaptureMetadata;
}

export interface ImageSize {
  width: number;
  height: number;
}

export interface ImageService {
  /** Null when the user cancels. Requires the camera permission. */
  takePhoto(): Promise<PickedImage | null>;
  /** Empty when the user cancels. Requires no permission. */
  pickFromGallery(maxCount: number): Promise<PickedImage[]>;
  /** Writes an upright JPEG to `target`, scaled down so that no side exceeds `maxSidePixels`. */
  resizeToJpeg(image: PickedImage, target: FilePath, maxSidePixels: number): Promise<ImageSize>;
  /** The same for a logo, whose transparent pixels a JPEG would turn black. */
  resizeToPng(image: PickedImage, target: FilePath, maxSidePixels: number): Promise<ImageSize>;
}

export interface PositionFix extends Position {
  accuracyMeters: number;
  /** Milliseconds since the Unix epoch. */
  timestamp: number;
}

export interface PositionOptions {
  /** Defaults to 20 seconds. */
  timeoutMs?: number;
  signal?: AbortSignal;
}

export interface GeolocationService {
  /**
   * Waits for a new fix, never a cached one, and shows no permission prompt. Rejects with
   * `permissionDenied`, `unavailable` (location is switched off), `timeout` or `aborted`.
   */
  getCurrentPosition(options?: PositionOptions): Promise<PositionFix>;
}

export type PermissionName = 'camera' | 'location';

/**
 * `denied` can be requested again; `blocked` changes only in the system settings. Android reports
 * `blocked` only from `request`.
 */
export type PermissionStatus = 'granted' | 'denied' | 'blocked' | 'unavailable';

export interface PermissionService {
  check(name: PermissionName): Promise<PermissionStatus>;
  request(name: PermissionName): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}

export interface SharedFile {
  /** Android lets other apps read only the cache directory. */
  path: `cache/${string}`;
  mimeType: string;
}

/** Cancelling the share sheet is not an error. */
export interface SharingService {
  shareFiles(files: SharedFile[]): Promise<void>;
  openUrl(url: string): Promise<void>;
}

interface ClipboardService {
  getText(): Promise<string>;
  setText(text: string): Promise<void>;
}

export interface PickedDocument {
  /** A copy of the chosen file, which the caller removes after use. */
  path: FilePath;
  fileName: string;
  sizeBytes: number;
}

export interface DocumentPicker {
  /** Offers every file type, since systems do not agree on KML and GPX. Null when cancelled. */
  pickDocument(): Promise<PickedDocument | null>;
}

interface KeepAwakeService {
  setEnabled(isEnabled: boolean): void;
}

/** The services that need no user interface, so that they also run in Node. */
export interface DeviceServices {
  storage: KeyValueStorage;
  network: NetworkMonitor;
  lifecycle: AppLifecycle;
  clock: Clock;
  locale: DeviceLocale;
  files: FileStore;
  images: ImageService;
  geolocation: GeolocationService;
  permissions: PermissionService;
  sharing: SharingService;
  clipboard: ClipboardService;
  documents: DocumentPicker;
  keepAwake: KeepAwakeService;
}
