import { ApiError } from '@/api/errors';
import { DeletedRecordError } from '@/storage/records/changes';

export function describeFailure(error: unknown): string {
  if (error instanceof DeletedRecordError) return 'That couldn’t be saved, because it has been deleted.';
  if (error instanceof ApiError) return 'That didn’t work. Check your connection and try again.';
  return 'That didn’t work. Check that this phone has free storage, then try again.';
}
