import { memberSchema, type Member } from './records';

type Profile = Member & { isOwn: boolean; linkedUserId?: string | null };

/** Two profiles that may be one person. `isCertain` pairs are merged without asking. */
export interface MemberPair {
  incoming: Profile;
  existing: Profile;
  isCertain: boolean;
}

function normalizeName(name: string): string {
  return name.normalize('NFC').trim().replace(/\s+/g, ' ').toLowerCase();
}

function hasSameNameAndBirthDate(first: Member, second: Member): boolean {
  return first.birthDate === second.birthDate && normalizeName(first.name) === normalizeName(second.name);
}

function hasSameSexAndBirthDate(first: Member, second: Member): boolean {
  return first.birthDate === second.birthDate && first.sex === second.sex;
}

/** Pairs the two owners, and members of one birth date with an equal name or sex. A profile is in one pair at most. */
export function findMemberPairs(incomingMembers: Profile[], existingMembers: Profile[]): MemberPair[] {
  const combinations = incomingMembers.flatMap((incoming) =>
    existingMembers.map((existing) => ({ incoming, existing, isCertain: false })),
  );
  const ownerPairs = combinations.filter(({ incoming, existing }) => incoming.isOwn && existing.isOwn);
  const matchingOwnerPairs = ownerPairs
    .filter(({ incoming, existing }) => hasSameSexAndBirthDate(incoming, existing))
    .map((pair) => ({ ...pair, isCertain: !pair.incoming.linkedUserId && !pair.existing.linkedUserId }));
  const sameNamePairs = combinations.filter(({ incoming, existing }) => hasSameNameAndBirthDate(incoming, existing));
  // One relative can be "Dad" on one phone and have his first name on the other.
  const differentNamePairs = combinations.filter(
    ({ incoming, existing }) => !incoming.isOwn && !existing.isOwn && hasSameSexAndBirthDate(incoming, existing),
  );

  const pairs: MemberPair[] = [];
  for (const candidate of [...matchingOwnerPairs, ...sameNamePairs, ...ownerPairs, ...differentNamePairs]) {
    const isAlreadyPaired = pairs.some(
      (pair) => pair.incoming === candidate.incoming || pair.existing === candidate.existing,
    );
    if (!isAlreadyPaired) pairs.push(candidate);
  }
  return pairs;
}

/** Returns the pairs to merge, given the ids of the incoming members that the user confirmed. */
export function selectMergedPairs(pairs: MemberPair[], confirmedIds: readonly string[]): MemberPair[] {
  return pairs.filter(({ incoming, isCertain }) => isCertain || confirmedIds.includes(incoming.id));
}

function joinQuestions(source: string, destination: string): string {
  const lines = destination ? destination.split('\n') : [];
  const newLines = source.split('\n').filter((line) => line && !lines.includes(line));
  return [...lines, ...newLines].join('\n').slice(0, memberSchema.shape.doctorQuestions.maxLength ?? undefined);
}

/** Returns the optional details of two profiles of one person. `destination` wins where both have a value. */
export function mergeProfileDetails(source: Member, destination: Member): Partial<Member> {
  return {
    heightCm: destination.heightCm ?? source.heightCm,
    sleepGoalHours: destination.sleepGoalHours ?? source.sleepGoalHours,
    waterGoalMl: destination.waterGoalMl ?? source.waterGoalMl,
    stepsGoal: destination.stepsGoal ?? source.stepsGoal,
    // A goal can be off for a medical reason, such as a fluid restriction.
    hasWaterGoal: destination.hasWaterGoal && source.hasWaterGoal,
    hasStepsGoal: destination.hasStepsGoal && source.hasStepsGoal,
    nextCheckupDate: destination.nextCheckupDate ?? source.nextCheckupDate,
    doctorQuestions: joinQuestions(source.doctorQuestions, destination.doctorQuestions),
  };
}
