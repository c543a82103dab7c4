import { buildExplainRequest, type ExplainRequest } from '@/domain/coach/explainRequest';
import { isFlagged } from '@/domain/lab/attention';
import type { AssessedMarker } from '@/domain/lab/assessment';
import type { Session, Transaction } from '@/storage/database';
import {
  deleteExplanation,
  enqueueExplanation,
  getExplanation,
  updateExplanation,
  type StoredExplanation,
} from '@/storage/repositories/explanations';
import { listReportMarkers } from '@/storage/repositories/markers';
import { listMembers } from '@/storage/repositories/members';
import { getReport } from '@/storage/repositories/reports';
import { canUseModel } from '@/stores/modelStatus';

import { callModel, AI_REQUEST_OPTIONS } from './modelRequest';
import type { AiHandler } from './queue';

type MarkerReference = Pick<AssessedMarker, 'id' | 'reportId'>;

interface ExplanationTarget {
  marker: AssessedMarker;
  body: ExplainRequest;
  requestKey: string;
}

async function listTargets(session: Session, reportId: string): Promise<ExplanationTarget[]> {
  const report = await getReport(session, reportId);
  const family = await listMembers(session);
  const member = family.find(({ id }) => id === report?.memberId);
  if (!member) return [];
  return (await listReportMarkers(session, member, [reportId])).map((marker) => {
    const body = buildExplainRequest(marker, member, family);
    return { marker, body, requestKey: JSON.stringify(body) };
  });
}

async function findTarget(session: Session, { id, reportId }: MarkerReference): Promise<ExplanationTarget | undefined> {
  return (await listTargets(session, reportId)).find(({ marker }) => marker.id === id);
}

function enqueueTarget(transaction: Transaction, { marker, requestKey }: ExplanationTarget): Promise<void> {
  const { id: markerId, memberId, reportId } = marker;
  return enqueueExplanation(transaction, { markerId, memberId, reportId, requestKey });
}

/** Returns null when the model has not been asked about the marker as it is now. */
export async function getCurrentExplanation(
  session: Session,
  marker: MarkerReference,
): Promise<StoredExplanation | null> {
  const explanation = await getExplanation(session, marker.id);
  return explanation && explanation.requestKey === (await findTarget(session, marker))?.requestKey ? explanation : null;
}

export async function requestExplanation(transaction: Transaction, marker: MarkerReference): Promise<void> {
  const target = await findTarget(transaction, marker);
  if (target) await enqueueTarget(transaction, target);
}

/** Drops the explanations that an edit has outdated and, with consent, queues one for each out-of-range marker. */
export async function requestReportExplanations(transaction: Transaction, reportId: string): Promise<void> {
  for (const target of await listTargets(transaction, reportId)) {
    const explanation = await getExplanation(transaction, target.marker.id);
    if (explanation?.requestKey === target.requestKey) continue;
    if (canUseModel() && isFlagged(target.marker)) await enqueueTarget(transaction, target);
    else if (explanation) await deleteExplanation(transaction, target.marker.id);
  }
}

export const explanationHandler: AiHandler = {
  kind: 'explanation',
  async sendRequest({ database, api }, { subjectId: id, reportId }) {
    const target =
      reportId === null ? undefined : await database.read((session) => findTarget(session, { id, reportId }));
    if (!target) return (transaction) => deleteExplanation(transaction, id);

    const { body, requestKey } = target;
    const parts = await callModel(() =>
      api.sendRequest(AI_REQUEST_OPTIONS, (client) => client.POST('/ai/explain', { body })),
    );
    return (transaction) =>
      parts
        ? updateExplanation(transaction, id, { status: 'ready', requestKey, parts })
        : deleteExplanation(transaction, id);
  },
  storeFailure: (transaction, { subjectId }) => updateExplanation(transaction, subjectId, { status: 'failed' }),
};
