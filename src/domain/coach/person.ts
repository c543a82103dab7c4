import type { Member, Relation } from '@/domain/records';

/** A family member. `isOwn` is true for the person who holds the phone. */
export type Person = Pick<Member, 'id' | 'name' | 'birthDate' | 'sex' | 'relation'> & { isOwn: boolean };

/** `Member.relation` is relative to the organizer, who is not the user on a linked member's phone. */
export function getRelationToUser({ isOwn, relation }: Person): Relation {
  if (isOwn) return 'self';
  return relation === 'self' ? 'other' : relation;
}
