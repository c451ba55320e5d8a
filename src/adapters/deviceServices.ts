import type { View } from 'react-native';

export interface TokenStore {
  getToken(): Promise<string | null>;
  setToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}

export interface PickedFile {
  name: string;
  sizeBytes: number;
  readBytes(): Promise<Uint8Array>;
}

export interface PickedImage extends PickedFile {
  widthPx: number;
  heightPx: number;
}

/** Each method resolves to null when the user cancels. */
export interface FilePicker {
  pickFile(): Promise<PickedFile | null>;
  pickImage(): Promise<PickedImage | null>;
}

export interface ShareSheet {
  /** Resolves when the sheet closes, whether or not the user shared the file. */
  shareFile(file: { uri: string; mimeType: string }): Promise<void>;
}

export interface ViewCapture {
  /** Returns the URI of a PNG of `view` with exactly the given pixel size. */
  captureView(view: View, size: { widthPx: number; heightPx: number }): Promise<string>;
}

export interface NetworkState {
  /** Calls `listener` with the current state and on each change; returns the unsubscribe function. */
  subscribeToOnlineState(listener: (isOnline: boolean) => void): () => void;
}

export interface CrashReporter {
  reportError(error: unknown): void;
}

export type HapticFeedback = 'selection' | 'success' | 'warning';

export interface DeviceControls {
  openSystemSettings(): Promise<void>;
  playHaptic(feedback: HapticFeedback): void;
  /** Keeps the screen on until the returned function is called. */
  keepScreenAwake(): () => void;
}
