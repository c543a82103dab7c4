import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';

import { showErrorToast } from '@/components/ui/toast';
import { memberSchema, type Member } from '@/domain/records';
import { formatCount } from '@/format/text';
import { useRuntime } from '@/hooks/useRuntime';
import { updateRecord } from '@/storage/records/changes';

// A write to a member refreshes every mounted screen, so it waits for a pause in typing.
const SAVE_DELAY_MS = 600;
const MAX_LENGTH = memberSchema.shape.doctorQuestions.maxLength ?? Infinity;
const SAVE_FAILURE_MESSAGE = 'Your questions could not be saved. Check that the phone has free storage.';

interface DoctorQuestions {
  text: string;
  /** Set while `text` cannot be stored. */
  error: string | undefined;
  changeText: (text: string) => void;
}

/** Stores the member's questions after a pause in typing, when the screen closes and when the app leaves the foreground. */
export function useDoctorQuestions(member: Member): DoctorQuestions {
  const { database } = useRuntime();
  const [draft, setDraft] = useState<string | null>(null);
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  // Once the draft is stored, the field follows the record again, and so shows an edit from another phone.
  if (draft === member.doctorQuestions) setDraft(null);
  const text = draft ?? member.doctorQuestions;
  const excessLength = text.length - MAX_LENGTH;

  const saveDraft = useEffectEvent(async () => {
    if (draft === null || excessLength > 0) return;
    try {
      await database.write((transaction) => updateRecord(transaction, 'member', member.id, { doctorQuestions: draft }));
      setHasSaveFailed(false);
    } catch {
      setHasSaveFailed(true);
      showErrorToast(SAVE_FAILURE_MESSAGE);
    }
  });

  useEffect(() => {
    const timer = setTimeout(() => void saveDraft(), SAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [draft]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => void saveDraft());
    return () => {
      subscription.remove();
      void saveDraft();
    };
  }, []);

  function describeError(): string | undefined {
    if (excessLength > 0) return `This is too long to save. Remove ${formatCount(excessLength, 'character')}.`;
    return hasSaveFailed && draft !== null ? 'Not saved yet. The PDF still includes what you typed.' : undefined;
  }

  return { text, error: describeError(), changeText: setDraft };
}
