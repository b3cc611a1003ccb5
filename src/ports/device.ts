import type { Unsubscribe } from './subscription';

export interface SharedFile {
  name: string;
  mimeType: string;
  content: string;
}

export type HapticFeedback = 'selection' | 'success' | 'error';

/** Services of the phone that screens use. */
export interface Device {
  /** Null when the OS withholds it. Never prompts. The value must not be stored or logged. */
  readSsid(): Promise<string | null>;
  copyText(text: string): Promise<void>;
  shareText(text: string): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
  openUrl(url: string): Promise<void>;
  playHaptic(feedback: HapticFeedback): void;
  setKeepAwake(isEnabled: boolean): void;
  /** Reports moves to and from the background. A system prompt over the app is neither. */
  subscribeToForeground(listener: (isForeground: boolean) => void): Unsubscribe;
}
