import { useEffect, useEffectEvent } from 'react';

import { useGetAccountQuery, useUpdateAccountMutation } from '@/api';
import { useOfflinePrefetch } from '@/features/kitchen/hooks/useOfflinePrefetch';
import { useLocalNotifications } from '@/features/notifications/hooks/useLocalNotifications';
import { type Language, useLocale } from '@/i18n';
import { selectIsOffline } from '@/offline/connectionSlice';
import { useServerSync } from '@/offline/useServerSync';
import { useAccount, useAppDispatch, useAppSelector } from '@/state/hooks';
import { setAccount } from '@/state/sessionSlice';

import { useRefetchOnNavigation } from './navigation/useRefetchOnNavigation';

/** The work that continues behind every signed-in screen. */
export function BackgroundSync(): null {
  const dispatch = useAppDispatch();
  const { language } = useLocale();
  const accountLocale = useAccount().locale;
  const { data: account } = useGetAccountQuery();
  const [updateAccount] = useUpdateAccountMutation();

  useEffect(() => {
    if (account) {
      dispatch(setAccount(account));
    }
  }, [account, dispatch]);

  // The server writes this user's emails and notifications in the language that the app last reported.
  const isOnline = useAppSelector((state) => !selectIsOffline(state));
  const reportLanguage = useEffectEvent((locale: Language) => {
    if (locale !== accountLocale) {
      updateAccount({ patchedAccountRequest: { locale } });
    }
  });
  useEffect(() => {
    if (isOnline) {
      reportLanguage(language);
    }
  }, [isOnline, language]);

  useServerSync();
  useRefetchOnNavigation();
  useOfflinePrefetch();
  useLocalNotifications();
  return null;
}
