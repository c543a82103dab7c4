import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import { ActionTile } from '@/components/ui/ActionTile';
import { Banner } from '@/components/ui/Banner';
import { LoadingState } from '@/components/ui/LoadingState';
import { Row } from '@/components/ui/Row';
import { MAX_PAGE_COUNT } from '@/domain/records';
import { describeExtractionError } from '@/domain/review/messages';
import type { PickedPage } from '@/domain/review/uploads';
import { formatCount, formatList } from '@/format/text';
import { useForegroundEffect } from '@/hooks/useForegroundEffect';
import { useRuntime } from '@/hooks/useRuntime';
import { importPages, type RejectedPage } from '@/storage/pageImport';

export const ADD_PAGES_MUTATION_KEY = ['addPages'];

interface PageSourcesProps {
  pageCount: number;
  /** Stores the draft and returns its report id, or null while no member is chosen. */
  prepareDraft(): Promise<string | null>;
}

function formatRejectedNames(pages: RejectedPage[]): string {
  const names = pages.flatMap(({ name }) => name ?? []);
  return names.length > 0 ? formatList(names) : formatCount(pages.length, 'photo');
}

/** The camera, library and file buttons, with the camera permission and the outcome of the last selection. */
export function PageSources({ pageCount, prepareDraft }: PageSourcesProps): ReactElement {
  const runtime = useRuntime();
  const { pagePicker } = runtime.services;
  const [isCameraDenied, setIsCameraDenied] = useState(false);
  useForegroundEffect(async () => setIsCameraDenied(await pagePicker.isCameraDenied()));

  const {
    mutateAsync,
    data: rejectedPages = [],
    isPending,
    isError,
  } = useMutation({
    mutationKey: ADD_PAGES_MUTATION_KEY,
    async mutationFn(pickPages: () => Promise<PickedPage[]>): Promise<RejectedPage[]> {
      const reportId = await prepareDraft();
      return reportId ? importPages(runtime, reportId, await pickPages()) : [];
    },
  });

  // The pending promise makes a tile ignore a second tap. A failure is shown through `isError`.
  async function addPages(pickPages: () => Promise<PickedPage[]>): Promise<void> {
    await Promise.allSettled([mutateAsync(pickPages)]);
  }

  async function takePhoto(): Promise<PickedPage[]> {
    const isGranted = await pagePicker.requestCameraPermission();
    setIsCameraDenied(!isGranted);
    return isGranted ? pagePicker.takePhoto() : [];
  }

  const remainingPageCount = MAX_PAGE_COUNT - pageCount;
  const isFirstPage = pageCount === 0;
  const errorCodes = [...new Set(rejectedPages.map(({ errorCode }) => errorCode))];
  return (
    <>
      {isPending && <LoadingState label="Adding pages…" />}
      {!isPending && remainingPageCount > 0 && (
        <Row>
          <ActionTile
            label="Take photo"
            icon="camera-outline"
            isPrimary={isFirstPage && !isCameraDenied}
            onPress={() => addPages(takePhoto)}
          />
          <ActionTile
            label="Photo library"
            icon="images-outline"
            isPrimary={isFirstPage && isCameraDenied}
            onPress={() => addPages(() => pagePicker.pickPhotos(remainingPageCount))}
          />
          <ActionTile label="PDF or file" icon="document-outline" onPress={() => addPages(pagePicker.pickFiles)} />
        </Row>
      )}
      {isCameraDenied && (
        <Banner
          tone="mild"
          icon="camera"
          title="Camera access is off"
          message="Allow it in your phone’s settings, or choose pages from your photo library."
          actions={[{ label: 'Open settings', onPress: pagePicker.openSettings }]}
        />
      )}
      {isError && (
        <Banner
          tone="moderate"
          title="That couldn’t be added"
          message="Check that this phone has free storage, then try again or add it another way."
        />
      )}
      {errorCodes.map((errorCode) => (
        <Banner
          key={errorCode}
          tone="moderate"
          title={`${formatRejectedNames(rejectedPages.filter((page) => page.errorCode === errorCode))} couldn’t be added`}
          message={describeExtractionError(errorCode)}
        />
      ))}
    </>
  );
}
