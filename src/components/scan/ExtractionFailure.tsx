import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button, type Action } from '@/components/ui/Button';
import { Column } from '@/components/ui/Column';
import { StackScreen } from '@/components/ui/StackScreen';
import { Text } from '@/components/ui/Text';
import { describeExtractionError, isPageError } from '@/domain/review/messages';
import type { ReportCapture } from '@/storage/queries/reportCapture';

import { DiscardReportButton } from './DiscardReportButton';
import { PageErrorBanners } from './PageErrorBanners';
import { PageStack } from './PageStack';
import { useDraftActions } from './useDraftActions';

export function ExtractionFailure({ capture }: { capture: ReportCapture }): ReactElement {
  const { reportId, member, pages, draft } = capture;
  const { readPages, enterManually, changePages } = useDraftActions();
  const errorCode = draft?.errorCode ?? '';
  const pageErrorCodes = new Set(pages.map((page) => page.errorCode));
  const hasSeveralCauses = pageErrorCodes.has(errorCode) && pageErrorCodes.size > 1;

  const retryAction: Action = { label: 'Retry', icon: 'refresh', onPress: () => readPages(capture) };
  const changeAction: Action = { label: 'Change pages', icon: 'images-outline', onPress: () => changePages(capture) };
  const [primaryAction, secondaryAction] = isPageError(errorCode)
    ? [changeAction, retryAction]
    : [retryAction, changeAction];

  return (
    <StackScreen
      title="Report not read"
      subtitle={member.name}
      actions={<DiscardReportButton reportId={reportId} isIconOnly />}
    >
      <PageStack pages={pages} />
      {hasSeveralCauses ? (
        <PageErrorBanners pages={pages} />
      ) : (
        <Banner tone="moderate" title="This report couldn’t be read" message={describeExtractionError(errorCode)} />
      )}
      <Column>
        <Button {...primaryAction} />
        <Button
          label="Enter manually"
          icon="create-outline"
          variant="secondary"
          onPress={() => enterManually(capture)}
        />
        <Button {...secondaryAction} variant="neutral" />
      </Column>
      <Text variant="caption" color="secondary" align="center">
        The pages are still on this phone.
      </Text>
    </StackScreen>
  );
}
