import { create } from 'zustand';

import type { FamilyMember } from '@/storage/repositories/members';

const useSelection = create<{ memberId: string | null }>(() => ({ memberId: null }));

/** Sets the member that the Results and Coach tabs show. */
export function selectMember(memberId: string | null): void {
  useSelection.setState({ memberId });
}

/** Returns the selected member if it is in `members`, otherwise the owner, otherwise the first member. */
export function useSelectedMember<Item extends Pick<FamilyMember, 'id' | 'isOwn'>>(
  members: readonly Item[],
): Item | undefined {
  const memberId = useSelection((state) => state.memberId);
  return members.find((member) => member.id === memberId) ?? members.find((member) => member.isOwn) ?? members[0];
}
