import type { Notifier, Permission } from './notifier.types';

const CHECK_EVERY_MS = 30_000;
/** A laptop that wakes at night must not show the afternoon's reminder. */
const TOO_LATE_MS = 30 * 60_000;

const PERMISSIONS: Record<NotificationPermission, Permission> = {
  granted: 'granted',
  denied: 'denied',
  default: 'unasked',
};

const timers = new Map<string, ReturnType<typeof setInterval>>();
const listeners = new Set<(route: string) => void>();

// Safari on an iPhone has no Notification at all.
const permission = (): Permission =>
  'Notification' in window ? PERMISSIONS[Notification.permission] : 'denied';

function show(title: string, body: string, route?: string): void {
  if (permission() !== 'granted') return;
  try {
    new Notification(title, { body }).onclick = () => {
      window.focus();
      if (route) listeners.forEach((open) => open(route));
    };
  } catch {
    // Chrome on Android grants permission, but shows notifications from service workers only.
  }
}

function cancel(id: string): void {
  clearInterval(timers.get(id));
  timers.delete(id);
}

/** A browser cannot schedule a notification, so these show only while the page is open. */
export const notifier: Notifier = {
  permission: async () => permission(),

  async requestPermission() {
    if (permission() === 'unasked') await Notification.requestPermission();
    return permission();
  },

  async schedule(when, title, body, { id, route }) {
    cancel(id);
    function showWhenDue(): void {
      const late = Date.now() - when.getTime();
      if (late < 0) return;
      cancel(id);
      if (late < TOO_LATE_MS) show(title, body, route);
    }
    timers.set(id, setInterval(showWhenDue, CHECK_EVERY_MS));
  },

  scheduledIds: async () => [...timers.keys()],

  cancel: async (id) => cancel(id),

  async send(userId, { kind, title, body, route }) {
    console.info(`Notification "${kind}" for user ${userId}`);
    show(title, body, route);
  },

  onOpen(open) {
    listeners.add(open);
    return () => void listeners.delete(open);
  },
};
