import { use, useEffect, useState } from 'react';

import type { Account } from '@/api';
import { OverlayStateContext } from '@/components';
import { useAppSelector } from '@/state/hooks';

/**
 * Returns the account whose navigator is mounted. When the session ends or the role changes under open modals, it is
 * the previous account, with `isOutdated` set, until they have closed. If two stacked modals unmount in one commit,
 * iOS dismisses only the upper one.
 */
export function useDisplayedAccount(): { account: Account | null; isOutdated: boolean } {
  const sessionAccount = useAppSelector(({ session }) => (session.tokens ? session.account : null));
  const { sheetIds, confirmation } = use(OverlayStateContext);
  const [account, setAccount] = useState(sessionAccount);
  const hasOpenModal = sheetIds.length > 0 || confirmation !== null;
  const isOutdated = hasOpenModal && account?.role !== sessionAccount?.role;

  if (!isOutdated && account !== sessionAccount) {
    setAccount(sessionAccount);
  }

  useEffect(() => {
    if (isOutdated) {
      confirmation?.resolve(false);
    }
  }, [confirmation, isOutdated]);

  return { account, isOutdated };
}
