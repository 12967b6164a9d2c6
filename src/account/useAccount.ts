import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { Account } from '@/core/features/auth/account';
import { useServerQuery } from '@/src/api/useServerQuery';
import { noteEmail } from '@/src/store/session';

export function useAccount(): UseQueryResult<Account> {
  const query = useServerQuery<Account>('/api/account');
  const user = query.data?.user;
  useEffect(() => void (user && noteEmail(user.id, user.email)), [user]);
  return query;
}
