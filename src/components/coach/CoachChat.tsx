import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { askQuestion } from '@/ai/coach';
import { MemberSwitcher } from '@/components/ui/MemberSwitcher';
import { findEmergencyAdvice } from '@/domain/coach/emergency';
import { resolveSubject } from '@/domain/coach/subject';
import { useAnalytics } from '@/hooks/useAnalytics';
import { useRuntime } from '@/hooks/useRuntime';
import type { FamilyMember } from '@/storage/repositories/members';
import { selectMember } from '@/stores/selectedMember';
import { spacing } from '@/theme/metrics';

import { Composer } from './Composer';
import { requestModelConsentOnce } from './consent';
import { Conversation } from './Conversation';
import { SubjectSheet } from './SubjectSheet';
import { useQuestionDraft } from './useQuestionDraft';

// A longer placeholder would wrap in the empty field of a narrow phone.
const MAX_PLACEHOLDER_LENGTH = 26;

function getPlaceholder({ isOwn, name }: FamilyMember, fontScale: number): string {
  const placeholder = `Ask about ${isOwn ? 'your health' : name}`;
  return placeholder.length * fontScale <= MAX_PLACEHOLDER_LENGTH ? placeholder : 'Ask a question';
}

export function CoachChat({ members, member }: { members: FamilyMember[]; member: FamilyMember }): ReactElement {
  const { database } = useRuntime();
  const trackEvent = useAnalytics();
  const { fontScale } = useWindowDimensions();
  const isKeyboardOpen = useKeyboardState((state) => state.isVisible);
  const [draft, setDraft] = useQuestionDraft();
  const [candidateIds, setCandidateIds] = useState<string[] | null>(null);

  async function askAboutMember(memberId: string, question: string): Promise<void> {
    if (!findEmergencyAdvice(question)) await requestModelConsentOnce();
    await database.write((transaction) => askQuestion(transaction, memberId, question));
    trackEvent('coach_asked');
    selectMember(memberId);
  }

  async function sendDraft(memberId: string): Promise<void> {
    setCandidateIds(null);
    await askAboutMember(memberId, draft.trim());
    setDraft('');
  }

  async function handleSend(): Promise<void> {
    Keyboard.dismiss();
    const subject = resolveSubject(draft, members, member);
    if (subject.status === 'resolved') await sendDraft(subject.memberId);
    else if (findEmergencyAdvice(draft)) await sendDraft(member.id);
    else setCandidateIds(subject.candidateIds);
  }

  return (
    <>
      {!isKeyboardOpen && (
        <View style={styles.switcher}>
          <MemberSwitcher members={members} selectedId={member.id} onSelect={selectMember} />
        </View>
      )}
      <Conversation key={member.id} member={member} onAsk={(question) => askAboutMember(member.id, question)} />
      <Composer
        text={draft}
        placeholder={getPlaceholder(member, fontScale)}
        onChangeText={setDraft}
        onSend={handleSend}
      />
      {candidateIds && (
        <SubjectSheet
          members={members}
          candidateIds={candidateIds}
          onSelect={sendDraft}
          onClose={() => setCandidateIds(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ switcher: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm } });
