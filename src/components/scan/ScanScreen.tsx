import { useIsMutating } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Column';
import { DateField } from '@/components/ui/DateField';
import { FieldMessage } from '@/components/ui/FieldMessage';
import { MemberSwitcher } from '@/components/ui/MemberSwitcher';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { StackScreen } from '@/components/ui/StackScreen';
import { showErrorToast } from '@/components/ui/toast';
import { MAX_PAGE_COUNT } from '@/domain/records';
import { formatCount } from '@/format/text';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useModelStatus } from '@/hooks/useModelStatus';
import { useToday } from '@/hooks/useToday';
import type { FamilyMember } from '@/storage/repositories/members';
import { listUploads, type Upload } from '@/storage/repositories/reportPages';
import { useIsOnline } from '@/stores/connectivity';
import { spacing } from '@/theme/metrics';

import { DiscardReportButton } from './DiscardReportButton';
import { PageErrorBanners } from './PageErrorBanners';
import { ADD_PAGES_MUTATION_KEY, PageSources } from './PageSources';
import { ScanIntro } from './ScanIntro';
import { UnfinishedReports } from './UnfinishedReports';
import { UploadGrid } from './UploadGrid';
import { useDraftActions } from './useDraftActions';
import { useScanDraft, type ScanValues } from './useScanDraft';

interface ScanScreenProps {
  members: FamilyMember[];
  initialValues: ScanValues;
  /** True when the user came back from Review to change the pages. */
  hasResults?: boolean;
  /** Called once the draft has moved on to extraction or to manual entry. */
  onContinue?(reportId: string): void;
}

/** The page count of a PDF is unknown until the server has opened it. */
function formatPagesTitle(uploads: Upload[]): string {
  const pages = uploads.flatMap((upload) => upload.pages);
  if (pages.length === 0) return 'Pages';
  return pages.every(({ isImage }) => isImage)
    ? `Pages · ${pages.length} of ${MAX_PAGE_COUNT}`
    : `Pages · ${formatCount(uploads.length, 'file')}`;
}

export function ScanScreen({ members, initialValues, hasResults, onContinue }: ScanScreenProps): ReactElement {
  const { reportId, memberId, reportDate, isMemberMissing, changeValues, storeDraft } = useScanDraft(initialValues);
  const actions = useDraftActions();
  const today = useToday();
  const isOnline = useIsOnline();
  const isAddingPages = useIsMutating({ mutationKey: ADD_PAGES_MUTATION_KEY }) > 0;
  // The consent dialogs depend on whether the server has a model.
  useModelStatus();

  const { data: uploads = [] } = useDatabaseQuery(['uploads', reportId], async (session) =>
    reportId ? listUploads(session, reportId) : [],
  );
  const pages = uploads.flatMap((upload) => upload.pages);
  const hasPages = pages.length > 0;
  const member = members.find(({ id }) => id === memberId);

  async function readPages(): Promise<void> {
    const key = await storeDraft();
    if (key && (await actions.readPages(key))) onContinue?.(key.reportId);
  }

  async function enterManually(): Promise<void> {
    const key = await storeDraft();
    if (!key) return;
    await actions.enterManually(key);
    onContinue?.(key.reportId);
  }

  return (
    <StackScreen
      title="Scan report"
      subtitle={member?.name ?? 'From photos or a PDF'}
      actions={reportId && hasPages && <DiscardReportButton reportId={reportId} isIconOnly />}
      footer={
        <>
          {hasPages && <Button label="Read report" icon="scan" isDisabled={isAddingPages} onPress={readPages} />}
          <Button
            label={hasResults ? 'Back to results' : 'Enter manually'}
            icon={hasResults ? 'list-outline' : 'create-outline'}
            variant="text"
            isDisabled={isAddingPages}
            onPress={enterManually}
          />
        </>
      }
    >
      <Column gap={spacing.xs}>
        <SectionHeader title="Whose report is it?" />
        <MemberSwitcher
          members={members}
          selectedId={memberId}
          isWrapping
          onSelect={(id) => changeValues({ memberId: id })}
        />
        <FieldMessage error={isMemberMissing ? 'Choose whose report it is first.' : null} />
      </Column>
      <SectionHeader title={formatPagesTitle(uploads)} />
      <PageSources pageCount={pages.length} prepareDraft={async () => (await storeDraft())?.reportId ?? null} />
      {!isOnline && (
        <Banner
          tone="neutral"
          icon="cloud-offline"
          message="You’re offline. Pages that you add are kept on this phone and can be read when you’re back online."
        />
      )}
      {hasPages ? (
        <>
          <PageErrorBanners pages={pages} />
          <UploadGrid uploads={uploads} />
          <DateField
            label="Report date"
            value={reportDate}
            maximumDate={today}
            placeholder="Read it from the report"
            hint="You can check the date before saving."
            onChange={(date) =>
              changeValues({ reportDate: date }).catch(() => showErrorToast('The date couldn’t be stored. Try again.'))
            }
          />
        </>
      ) : (
        <>
          {member && initialValues.reportId === null && <UnfinishedReports memberId={member.id} />}
          <ScanIntro />
        </>
      )}
    </StackScreen>
  );
}
