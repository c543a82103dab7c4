import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { ErrorState } from '@/components/ui/ErrorState';
import { spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

interface FailureScreenProps {
  title: string;
  message: string;
  onRetry(): void;
}

/** Replaces the whole app, so it must not depend on any provider. */
export function FailureScreen(props: FailureScreenProps): ReactNode {
  const styles = useStyles();
  useEffect(() => hideSplashScreen(), []);
  return (
    <ScrollView style={styles.screen} contentContainerStyle={styles.content}>
      <ErrorState {...props} />
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, justifyContent: 'center', padding: spacing.lg },
}));
