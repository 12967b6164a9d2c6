import type { Id } from '@/core/basics/ids';

export type Permission = 'granted' | 'denied' | 'unasked';

export interface Payload {
  /** Names the message in the log, which never holds its text. */
  kind: string;
  title: string;
  body: string;
  /** The screen that a tap opens. */
  route?: string;
}

export interface Notifier {
  permission(): Promise<Permission>;
  requestPermission(): Promise<Permission>;
  /** The app's page in the device's settings. A browser has none. */
  openSettings?(): Promise<void>;
  /** Replaces whatever was scheduled under the same id. */
  schedule(when: Date, title: string, body: string, tag: { id: string; route: string }): Promise<void>;
  scheduledIds(): Promise<string[]>;
  cancel(id: string): Promise<void>;
  /** Shows a message on this device now, if that is allowed, and logs the send. */
  send(userId: Id, payload: Payload): Promise<void>;
  /** Reports the route of each tapped notification, including one that launched the app. */
  onOpen(open: (route: string) => void): () => void;
}
