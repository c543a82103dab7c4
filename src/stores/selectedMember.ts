import { create } from 'zustand';

import type { Member } from '@/domain/records';

const useSelection = create<{ memberId: string | null }>(() => ({ memberId: null }));

/** Sets the member that the Results and Coach tabs show. */
export function selectMember(memberId: string | null): void {
  useSelection.setState({ memberId });
}

/** Returns the selected member if it is in `members`, otherwise the owner, otherwise the first member. */
export function useSelectedMember<Item extends Pick<Member, 'id' | 'relation'>>(
  members: readonly Item[],
): Item | undefined {
  const memberId = useSelection((state) => state.memberId);
  return (
    members.find((member) => member.id === memberId) ??
    members.find((member) => member.relation === 'self') ??
    members[0]
  );
}
