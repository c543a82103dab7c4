import { router } from 'expo-router';

import { selectMember } from '@/stores/selectedMember';

/** Opens the member's conversation with `question` typed in, unsent. */
export function askCoach(memberId: string, question: string): void {
  selectMember(memberId);
  // From a stack screen, navigating alone would push a second copy of the tabs.
  if (router.canDismiss()) router.dismissAll();
  router.navigate({ pathname: '/coach', params: { question } });
}
