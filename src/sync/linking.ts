import { TIMEOUTS_MS } from '@/api/client';
import { ApiError } from '@/api/errors';
import type { components } from '@/api/generated/schema';
import type { LocalDate } from '@/domain/records';
import type { Runtime } from '@/runtime';
import { getOwnMember } from '@/storage/repositories/members';

const REQUEST_OPTIONS = { timeoutMs: TIMEOUTS_MS.account, authentication: 'required' } as const;

export type Invite = components['schemas']['InviteResponse'];
export type InvitePreview = components['schemas']['InvitePreview'];

export interface InviteClaim {
  code: string;
  birthDate: LocalDate;
}

/** The server links and merges its own copy of a member, so that copy has to be current. */
async function requireCompleteSync({ sync }: Runtime): Promise<void> {
  await sync.getState().requestSync();
  const { error, decision } = sync.getState();
  if (error) throw error;
  if (decision) throw new ApiError('sync_decision_pending', 409);
}

async function prepareClaim(
  runtime: Runtime,
  claim: InviteClaim,
): Promise<InviteClaim & { ownMemberId: string | null }> {
  await requireCompleteSync(runtime);
  return { ...claim, ownMemberId: (await runtime.database.read(getOwnMember))?.id ?? null };
}

export async function createInvite(runtime: Runtime, memberId: string): Promise<Invite> {
  await requireCompleteSync(runtime);
  return runtime.api.sendRequest(REQUEST_OPTIONS, (client) => client.POST('/invites', { body: { memberId } }));
}

export async function previewInvite(runtime: Runtime, claim: InviteClaim): Promise<InvitePreview> {
  const body = await prepareClaim(runtime, claim);
  return runtime.api.sendRequest(REQUEST_OPTIONS, (client) => client.POST('/invites/preview', { body }));
}

export async function acceptInvite(runtime: Runtime, claim: InviteClaim): Promise<void> {
  const body = await prepareClaim(runtime, claim);
  await runtime.api.sendRequest(REQUEST_OPTIONS, (client) => client.POST('/invites/accept', { body }));
  await requireCompleteSync(runtime);
}

/** Ends a member's link, or revokes its pending invite. */
export async function unlinkMember({ api, sync }: Runtime, memberId: string): Promise<void> {
  const params = { path: { memberId } };
  await api.sendRequest(REQUEST_OPTIONS, (client) => client.DELETE('/members/{memberId}/link', { params }));
  await sync.getState().requestSync();
}
