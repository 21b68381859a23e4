import { useIsFocused } from '@react-navigation/native';
import { useContext } from 'react';

import { AccountScopeContext, useIsServerReachable } from '@/lib/session/accountScope';

import { OfflineBar } from './OfflineBar';
import { RefusedActionNotice } from './RefusedActionNotice';

function AccountSyncStatus() {
  const isReachable = useIsServerReachable();
  return (
    <>
      {!isReachable && <OfflineBar />}
      <RefusedActionNotice />
    </>
  );
}

export function SyncStatus() {
  const isSignedIn = useContext(AccountScopeContext) !== null;
  const isFocused = useIsFocused();
  return isSignedIn && isFocused ? <AccountSyncStatus /> : null;
}
