import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import type { Action } from '@/components/ui/Button';
import { describeExtractionError } from '@/domain/review/messages';
import { formatList } from '@/format/text';
import type { ReportPage } from '@/storage/repositories/reportPages';

function formatPageNames(pages: ReportPage[], errorCode: string): string {
  const names = pages.flatMap((page, index) => {
    if (page.errorCode !== errorCode) return [];
    return page.isImage || page.displayName === null ? `${index + 1}` : `${index + 1} (${page.displayName})`;
  });
  return `${names.length === 1 ? 'Page' : 'Pages'} ${formatList(names)}`;
}

/** One banner for each cause, which names the pages that gave no results. */
export function PageErrorBanners({ pages, actions }: { pages: ReportPage[]; actions?: Action[] }): ReactNode {
  const errorCodes = [...new Set(pages.flatMap(({ errorCode }) => errorCode ?? []))];
  return errorCodes.map((errorCode) => (
    <Banner
      key={errorCode}
      tone="moderate"
      title={`${formatPageNames(pages, errorCode)} couldn’t be read`}
      message={describeExtractionError(errorCode)}
      actions={actions}
    />
  ));
}
