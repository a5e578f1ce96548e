export type NfcAvailability = 'ready' | 'unsupported' | 'off';

export interface ReadOptions {
  /** Shown on the system's scanning sheet, where there is one. */
  prompt: string;
  /** Whether to wait for more fobs after the first, where each session has to be asked for. */
  keepScanning: boolean;
  signal: AbortSignal;
  /** Gets the normalised UID. May return a line for the system's sheet, which covers the app. */
  onFob: (uid: string) => string | void;
}

export interface NfcReader {
  /** True where reading opens a system sheet or a permission prompt, so a press has to start it. */
  needsPress: boolean;
  availability(): Promise<NfcAvailability>;
  /** Resolves when aborted, cancelled or timed out; rejects if the reader fails. */
  read(options: ReadOptions): Promise<void>;
  openSettings(): Promise<void>;
}
