import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';

export function SignInPrompt({ title, message }: { title: string; message: string }): ReactElement {
  const action = { label: 'Sign in', onPress: () => router.navigate('/account/sign-in') };
  return <EmptyState icon="cloud" title={title} message={message} action={action} />;
}
