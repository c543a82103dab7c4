import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';

/** The composer's text. The route's `question` parameter fills it in, after anything that the user has typed. */
export function useQuestionDraft(): [text: string, setText: (text: string) => void] {
  const { question } = useLocalSearchParams<{ question?: string }>();
  const [draft, setDraft] = useState({ typedText: '', suggestedText: '' });
  const [appliedQuestion, setAppliedQuestion] = useState<string>();

  if (question !== appliedQuestion) {
    setAppliedQuestion(question);
    if (question) setDraft({ ...draft, suggestedText: question });
  }
  // Cleared, so that opening the tab again with the same question is a change.
  useEffect(() => {
    if (question) router.setParams({ question: '' });
  }, [question]);

  const text = [draft.typedText, draft.suggestedText].filter(Boolean).join('\n');
  return [text, (typedText) => setDraft({ typedText, suggestedText: '' })];
}
