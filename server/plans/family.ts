import type { Id } from '@/core/ids';
import type { Database, Transaction } from '../db/database';

type Linked = (db: Database | Transaction, id: Id) => Promise<{ id: Id; displayName: string }[]>;

// Stand-ins until family links exist: no one is linked.
export const activeParentsOf: Linked = async () => [];
export const activeTeensOf: Linked = async () => [];
