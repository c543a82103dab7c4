import type { ReactElement, ReactNode } from 'react';
import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/platform/ServicesContext';
import type { ReportPage } from '@/storage/repositories/reportPages';
import { radius, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

interface PageThumbnailProps {
  page: ReportPage;
  style?: StyleProp<ViewStyle>;
  /** Drawn over the page. */
  children?: ReactNode;
}

/** A page's image, or a symbol for a PDF that the server has not rendered. */
export function PageThumbnail({ page, style, children }: PageThumbnailProps): ReactElement {
  const styles = useStyles();
  const { pageFiles } = useServices();
  return (
    <View aria-hidden style={[styles.frame, style]}>
      {page.isImage ? (
        <Image source={{ uri: pageFiles.getUri(page.fileName) }} style={StyleSheet.absoluteFill} />
      ) : (
        <>
          <IconTile icon="document-text" size={52} />
          <Text variant="overline" color="secondary">
            PDF
          </Text>
        </>
      )}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    aspectRatio: 0.8,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    overflow: 'hidden',
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.field,
  },
}));
