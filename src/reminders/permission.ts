import { create } from 'zustand';
import { notifier } from '@/src/platform/notifier';
import type { Permission } from '@/src/platform/notifier.types';

/** Null until the device has answered. */
export const usePermission = create<Permission | null>(() => null);

export async function refreshPermission(): Promise<void> {
  usePermission.setState(await notifier.permission(), true);
}

/** Shows the system's prompt, if it may still be shown. Answers whether notifications are allowed. */
export async function askPermission(): Promise<boolean> {
  const permission = await notifier.requestPermission();
  usePermission.setState(permission, true);
  return permission === 'granted';
}
