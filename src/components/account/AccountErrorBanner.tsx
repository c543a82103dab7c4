import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';

import { describeAccountError } from './errorText';

export function AccountErrorBanner({ error }: { error: unknown }): ReactNode {
  return error ? <Banner tone="severe" icon="alert-circle" message={describeAccountError(error)} /> : null;
}
