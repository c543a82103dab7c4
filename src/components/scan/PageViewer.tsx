import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { QueryContent } from '@/components/ui/QueryContent';
import { Row } from '@/components/ui/Row';
import { StackScreen } from '@/components/ui/StackScreen';
import { Text } from '@/components/ui/Text';
import { useGoBack } from '@/components/ui/useGoBack';
import { describeExtractionError } from '@/domain/review/messages';
import type { ImageRegion } from '@/domain/review/row';
import { formatLongDate } from '@/format/dates';
import type { ReportCapture } from '@/storage/queries/reportCapture';
import { radius } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

import { usePageImage } from './usePageImage';
import { ZoomableImage } from './ZoomableImage';
import type { Size } from './zoomGeometry';

function PageFrame({ fileName, ...props }: { fileName: string; label: string; region?: ImageRegion }): ReactElement {
  const styles = useStyles();
  const query = usePageImage(fileName);
  const [frame, setFrame] = useState<Size | null>(null);
  return (
    <View
      onLayout={({ nativeEvent: { layout } }) => setFrame({ width: layout.width, height: layout.height })}
      style={styles.frame}
    >
      <QueryContent query={query}>
        {(image) => frame && <ZoomableImage key={frame.width} {...props} image={image} frame={frame} />}
      </QueryContent>
    </View>
  );
}

function MissingPages({ pageCount }: { pageCount: number }): ReactElement {
  const action = { label: 'Back to the report', onPress: useGoBack() };
  return pageCount > 0 ? (
    <EmptyState
      icon="phone-portrait-outline"
      title="The pages aren’t on this phone"
      message="Page images stay on the phone that scanned them. They aren’t synced, and they aren’t part of an export. All the results are here."
      action={action}
    />
  ) : (
    <EmptyState
      icon="create-outline"
      title="This report has no pages"
      message="Its results were typed in."
      action={action}
    />
  );
}

interface PageViewerProps {
  capture: ReportCapture;
  /** The page to show first. */
  fileName?: string;
  /** The draft row whose line is marked. */
  rowId?: string;
}

export function PageViewer({ capture, fileName, rowId }: PageViewerProps): ReactElement {
  const { member, pages, draft, savedReport } = capture;
  const [pageIndex, setPageIndex] = useState(
    Math.max(
      0,
      pages.findIndex((page) => page.fileName === fileName),
    ),
  );
  const page = pages[pageIndex];
  const label = `Page ${pageIndex + 1} of ${pages.length}`;
  const extraction = draft?.rows.find(({ id }) => id === rowId)?.extraction;
  const region = extraction?.pageFileName === page?.fileName ? extraction?.region : undefined;

  return (
    <StackScreen
      title="Report pages"
      subtitle={savedReport ? `${member.name} · ${formatLongDate(savedReport.reportDate)}` : member.name}
      isScrollable={!page?.isImage}
      footer={
        pages.length > 1 && (
          <Row justify="space-between">
            <IconButton
              label="Previous page"
              icon="chevron-back"
              isDisabled={pageIndex === 0}
              onPress={() => setPageIndex(pageIndex - 1)}
            />
            <Text aria-live="polite" variant="bodyStrong" isTabular>
              {label}
            </Text>
            <IconButton
              label="Next page"
              icon="chevron-forward"
              isDisabled={pageIndex === pages.length - 1}
              onPress={() => setPageIndex(pageIndex + 1)}
            />
          </Row>
        )
      }
    >
      {!page && <MissingPages pageCount={savedReport?.pageCount ?? 0} />}
      {page?.isImage && <PageFrame key={page.fileName} fileName={page.fileName} label={label} region={region} />}
      {page && !page.isImage && (
        <EmptyState
          icon="document-text-outline"
          title="This page can’t be shown"
          message={
            page.errorCode
              ? describeExtractionError(page.errorCode)
              : 'The pages of a PDF appear here once it has been read.'
          }
        />
      )}
    </StackScreen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { flex: 1, overflow: 'hidden', borderRadius: radius.card, backgroundColor: colors.track },
}));
