import { createContext, use } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import type { Account } from '@/api/generated';

import type { AppDispatch, RootState } from './store';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

export const ServerUrlContext = createContext('');
export const AccountContext = createContext<Account | null>(null);

/** Returns the signed-in user, with the business's currency, time zone and tax labels. */
export function useAccount(): Account {
  const account = use(AccountContext);
  if (!account) {
    throw new Error('useAccount was called outside a signed-in navigator');
  }
  return account;
}

export function useServerUrl(): string {
  return use(ServerUrlContext);
}
