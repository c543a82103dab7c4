import { answerFromData } from '@/domain/coach/answers/answerFromData';
import { removeEmphasis } from '@/domain/coach/messageText';
import type { Person } from '@/domain/coach/person';
import type { Database } from '@/storage/database';
import { loadQuestionContext } from '@/storage/queries/coach';
import { listMembers } from '@/storage/repositories/members';
import { TODAY } from './dates';
import { METRIC_UNITS } from './habits';

/** Builds a family member whose id is their name. */
export function buildPerson(
  name: string,
  relation: Person['relation'],
  sex: Person['sex'],
  birthDate = '1980-01-01',
): Person {
  return { id: name, name, relation, sex, birthDate, isOwn: relation === 'self' };
}

export function loadContext(database: Database, memberName: string, text: string) {
  return database.read(async (session) => {
    const member = (await listMembers(session)).find(({ name }) => name === memberName);
    if (!member) throw new Error(`no member has memberName=${memberName}`);
    return loadQuestionContext(session, { memberId: member.id, text }, TODAY);
  });
}

/** Returns the on-device coach's answer as plain text. */
export async function getLocalAnswer(database: Database, memberName: string, question: string, units = METRIC_UNITS) {
  return removeEmphasis(answerFromData(await loadContext(database, memberName, question), units).text);
}
