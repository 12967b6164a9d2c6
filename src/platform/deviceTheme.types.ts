import type { Profile } from '@/core/features/profile/records';

/** What the device draws by itself: keyboards and dialogs, and the page before the budget has opened. */
export interface DeviceTheme {
  /** The choice to draw with until the profile has been read. */
  atStart: Profile['theme'];
  follow(choice: Profile['theme']): void;
}
