import type { Id } from '@/core/basics/ids';

export const userPrefix = (userId: Id): string => `user/${userId}/`;
export const rowsPrefix = (userId: Id): string => `${userPrefix(userId)}rows/`;
export const outboxPrefix = (userId: Id): string => `${userPrefix(userId)}outbox/`;
export const sentPrefix = (userId: Id): string => `${userPrefix(userId)}sent/`;
export const serverTimeKey = (userId: Id): string => `${userPrefix(userId)}server-time`;
export const lossKey = (userId: Id): string => `${userPrefix(userId)}loss`;
export const deviceTimeKey = (userId: Id): string => `${userPrefix(userId)}device-time`;
