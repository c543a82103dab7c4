import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import type { SignOutReason } from '@/api/accountStore';
import { Banner } from '@/components/ui/Banner';
import { useRuntime } from '@/hooks/useRuntime';

const SIGN_OUT_TITLES: Record<SignOutReason, string> = {
  session_expired: 'Sign in again to keep syncing',
  account_deleted: 'Your account was deleted',
};

/** Says that sync has stopped until the user acts. */
export function SyncAttentionBanner(): ReactNode {
  const { account, sync } = useRuntime();
  const signOutReason = useStore(account, (state) => state.signOutReason);
  const hasDecision = useStore(sync, (state) => state.decision !== null);
  if (hasDecision) {
    return (
      <Banner
        tone="mild"
        icon="help-circle"
        title="Sync needs your answer"
        onPress={() => router.navigate('/account')}
      />
    );
  }
  if (!signOutReason) return null;
  return (
    <Banner
      tone="mild"
      icon="cloud-offline"
      title={SIGN_OUT_TITLES[signOutReason]}
      message="This phone was signed out. Everything on it is still here."
      actions={[
        { label: 'Sign in', onPress: () => router.navigate('/account/sign-in') },
        { label: 'Dismiss', onPress: () => account.setState({ signOutReason: null }) },
      ]}
    />
  );
}
