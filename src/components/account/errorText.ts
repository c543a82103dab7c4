import { ApiError } from '@/api/errors';
import { formatCount } from '@/format/text';
import { WipeFailedError } from '@/sync/accountDeletion';

const MESSAGES: Record<string, string> = {
  timeout: 'The server is taking too long to answer. Check your connection and try again.',
  unreachable: 'Labkin can’t reach its server. Check your connection and try again.',
  wrong_code: 'That code isn’t right. Check the newest email from Labkin.',
  code_expired: 'That code has expired. Send a new one.',
  signed_out: 'You have been signed out. Sign in again to continue.',
  invalid_token: 'You have been signed out. Sign in again to continue.',
  sync_decision_pending: 'Sync is waiting for your answer. Open Account in Settings first.',
  invite_not_found: 'This code doesn’t work. A code lasts 48 hours and works once, so check it or ask for a new one.',
  birth_date_mismatch:
    'This birth date doesn’t match the profile you were invited to. Check it with whoever invited you.',
  account_already_linked: 'Your account is already linked to a family. Unlink it first.',
  member_already_linked: 'This profile is already linked to an account.',
  cannot_invite_self: 'This invitation was made by your own account. Your relative enters it in theirs.',
  member_not_found: 'This profile hasn’t reached your account yet. Check Account in Settings, then try again.',
};

export function getErrorCode(error: unknown): string | null {
  return error instanceof ApiError ? error.code : null;
}

export function describeAccountError(error: unknown): string {
  if (error instanceof WipeFailedError) {
    return 'Your account is deleted, but its data is still on this phone. Free some storage, then use Delete all local data in Settings.';
  }
  if (!(error instanceof ApiError)) return 'This phone couldn’t save the change. Check its free storage and try again.';
  if (error.status === 429) {
    const minuteCount = Math.ceil((error.retryAfterMs ?? 1) / 60_000);
    return `That’s too many tries for now. Try again in ${formatCount(minuteCount, 'minute')}.`;
  }
  return MESSAGES[error.code] ?? 'The server has a problem right now. Try again in a moment.';
}
