import { createContext, use } from 'react';

import type { Account } from '@/lib/session/account';

export const AccountContext = createContext<Account | null>(null);

/** The signed-in account. Only for screens that are shown after sign-in. */
export function useAccount(): Account {
  const account = use(AccountContext);
  if (!account) throw new Error('useAccount requires a signed-in account');
  return account;
}
