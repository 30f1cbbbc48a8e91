import type {Language} from '../i18n/languages';
import type {Unsubscribe} from '../lib';

/** Neither call waits or throws, with or without a speech engine. */
export interface Speech {
  /** Picks the voice and warms the engine up. */
  prepare(language: Language): void;
  say(text: string): void;
}

export interface Haptics {
  tick(): void;
}

export interface KeepAwake {
  /** Keeps the screen on until the returned function is called. */
  hold(): Unsubscribe;
}

export interface Clipboard {
  read(): Promise<string>;
  write(text: string): Promise<void>;
}

export interface TextSharing {
  /** Opens the share sheet. */
  share(text: string): Promise<void>;
}

export interface CrashReports {
  setUser(userId: string | null): void;
  record(error: unknown): void;
}

export interface KeyStroke {
  /** `activate` is Enter, or a screen reader's click, on the timer itself. */
  key: 'space' | 'escape' | 'activate' | 'other';
  down: boolean;
  /** The event's own timestamp. */
  at: number;
}

/** A hardware keyboard. Typing in a field is not reported. */
export interface Keys {
  listen(listener: (stroke: KeyStroke) => void): Unsubscribe;
}

export interface TimePickerProps {
  label: string;
  /** HH:mm */
  value: string;
  onChange(value: string): void;
}
