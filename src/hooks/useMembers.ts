import type { UseQueryResult } from '@tanstack/react-query';

import { getMember, listMembers, type FamilyMember } from '@/storage/repositories/members';

import { useDatabaseQuery } from './useDatabaseQuery';

export function useMembers(): UseQueryResult<FamilyMember[]> {
  return useDatabaseQuery(['members'], listMembers);
}

export function useMember(memberId: string): UseQueryResult<FamilyMember | null> {
  return useDatabaseQuery(['member', memberId], (session) => getMember(session, memberId));
}
