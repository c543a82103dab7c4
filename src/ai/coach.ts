import { answerFromData } from '@/domain/coach/answers/answerFromData';
import { buildCoachRequest } from '@/domain/coach/coachRequest';
import { summarizeRequest } from '@/domain/coach/contextSummary';
import { findEmergencyAdvice } from '@/domain/coach/emergency';
import { toLocalDate } from '@/domain/dates';
import type { Transaction } from '@/storage/database';
import { loadQuestionContext } from '@/storage/queries/coach';
import {
  createQuestion,
  deletePendingQuestion,
  enqueueQuestion,
  getPendingQuestion,
  listPendingQuestions,
  markQuestionFailed,
  saveExchange,
  type Question,
} from '@/storage/repositories/chat';
import { deleteUnfinishedExplanations } from '@/storage/repositories/explanations';
import { canUseModel } from '@/stores/modelStatus';
import { usePreferences } from '@/stores/preferences';

import { callModel, AI_REQUEST_OPTIONS } from './modelRequest';
import type { AiHandler } from './queue';

async function answerOnDevice(transaction: Transaction, question: Question): Promise<void> {
  const context = await loadQuestionContext(transaction, question, toLocalDate(new Date(transaction.now)));
  await saveExchange(transaction, question, { source: 'local', ...answerFromData(context, usePreferences.getState()) });
}

/** Answers `text` at once, or queues it for the model. Wording that suggests an emergency is never sent or delayed. */
export async function askQuestion(transaction: Transaction, memberId: string, text: string): Promise<void> {
  const question = await createQuestion(transaction, memberId, text);
  const emergencyAdvice = findEmergencyAdvice(text);
  if (emergencyAdvice) {
    await saveExchange(transaction, question, { source: 'emergency', text: emergencyAdvice, contextSummary: '' });
  } else if (canUseModel()) {
    await enqueueQuestion(transaction, question);
  } else {
    await answerOnDevice(transaction, question);
  }
}

// The next two functions do nothing when the model's reply has arrived in the meantime.

export async function retryQuestion(transaction: Transaction, questionId: string): Promise<void> {
  const question = await getPendingQuestion(transaction, questionId);
  if (question) await enqueueQuestion(transaction, question);
}

export async function answerPendingQuestionOnDevice(transaction: Transaction, questionId: string): Promise<void> {
  const question = await getPendingQuestion(transaction, questionId);
  if (question) await answerOnDevice(transaction, question);
}

/** Removes every question and explanation from the queue. The questions are answered on the device instead. */
export async function cancelModelRequests(transaction: Transaction): Promise<void> {
  for (const question of (await listPendingQuestions(transaction)).reverse()) {
    await answerOnDevice(transaction, question);
  }
  await deleteUnfinishedExplanations(transaction);
}

export const coachHandler: AiHandler = {
  kind: 'coach',
  async sendRequest({ database, api }, { subjectId }) {
    const question = await database.read((session) => getPendingQuestion(session, subjectId));
    if (!question) return (transaction) => deletePendingQuestion(transaction, subjectId);

    const today = toLocalDate(new Date());
    const body = buildCoachRequest(await database.read((session) => loadQuestionContext(session, question, today)));
    const reply = await callModel(() =>
      api.sendRequest(AI_REQUEST_OPTIONS, (client) => client.POST('/ai/coach', { body })),
    );
    if (!reply) return (transaction) => answerOnDevice(transaction, question);

    return async (transaction) => {
      const { member, markers } = buildCoachRequest(await loadQuestionContext(transaction, question, today));
      const isReplyStale = JSON.stringify([member, markers]) !== JSON.stringify([body.member, body.markers]);
      if (isReplyStale) return enqueueQuestion(transaction, question);
      await saveExchange(transaction, question, {
        source: 'model',
        text: reply.text,
        contextSummary: summarizeRequest(body),
      });
    };
  },
  storeFailure: (transaction, { subjectId }, errorCode) => markQuestionFailed(transaction, subjectId, errorCode),
};
