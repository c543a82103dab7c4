import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { requestConfirmation } from '@/components/ui/confirmation';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useRuntime } from '@/hooks/useRuntime';
import { deleteUpload, swapUploads, type Upload } from '@/storage/repositories/reportPages';
import { dataColors } from '@/theme/colors';
import { spacing } from '@/theme/metrics';

import { getPagesHref } from './pagesHref';
import { PageThumbnail } from './PageThumbnail';

interface UploadTileProps {
  upload: Upload;
  /** The index of the upload's first page in the report. */
  pageIndex: number;
  previous?: Upload;
  next?: Upload;
}

function UploadTile({ upload, pageIndex, previous, next }: UploadTileProps): ReactElement {
  const { database } = useRuntime();
  const title = upload.displayName ?? `Page ${pageIndex + 1}`;
  const firstPage = upload.pages[0] ?? upload;
  const isUnreadable = upload.pages.every(({ errorCode }) => errorCode !== null);

  async function removeUpload(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Remove ${upload.displayName ?? title.toLowerCase()}?`,
      message: 'It is removed from this report, with any results that were read from it.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) await database.write((transaction) => deleteUpload(transaction, upload));
  }

  async function swapWith(other?: Upload): Promise<void> {
    if (other) await database.write((transaction) => swapUploads(transaction, upload, other));
  }

  return (
    <Card isPadded={false} borderColor={isUnreadable ? dataColors.moderate : undefined} style={styles.tile}>
      <Touchable
        label={`View ${title}`}
        disabled={!firstPage.isImage}
        onPress={() => router.navigate(getPagesHref(upload.reportId, firstPage.fileName))}
        style={styles.preview}
      >
        <PageThumbnail page={firstPage} style={styles.thumbnail} />
        <Row gap={spacing.xs} justify="center">
          {isUnreadable && <Icon name="warning" color="moderate" size={15} />}
          <Text variant="subheadStrong" numberOfLines={1} ellipsizeMode="middle">
            {title}
          </Text>
        </Row>
      </Touchable>
      <Row gap={0} justify="space-evenly">
        <IconButton
          label={`Move ${title} earlier`}
          icon="arrow-back"
          variant="plain"
          iconSize={20}
          isDisabled={!previous}
          onPress={() => swapWith(previous)}
        />
        <IconButton
          label={`Remove ${title}`}
          icon="trash-outline"
          variant="plain"
          iconSize={20}
          onPress={removeUpload}
        />
        <IconButton
          label={`Move ${title} later`}
          icon="arrow-forward"
          variant="plain"
          iconSize={20}
          isDisabled={!next}
          onPress={() => swapWith(next)}
        />
      </Row>
    </Card>
  );
}

/** The files of a draft in page order, each with controls to move or remove it. */
export function UploadGrid({ uploads }: { uploads: Upload[] }): ReactElement {
  return (
    <View style={styles.grid}>
      {uploads.map((upload, index) => (
        <UploadTile
          key={upload.fileName}
          upload={upload}
          pageIndex={uploads.slice(0, index).flatMap(({ pages }) => pages).length}
          previous={uploads[index - 1]}
          next={uploads[index + 1]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', rowGap: spacing.md },
  tile: { width: '48.3%' },
  preview: { gap: spacing.sm, paddingHorizontal: spacing.sm, paddingTop: spacing.sm },
  thumbnail: { aspectRatio: 1 },
});
