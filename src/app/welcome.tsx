import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { WelcomeIllustration } from '@/components/onboarding/WelcomeIllustration';
import { BrandMark } from '@/components/ui/BrandMark';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Column';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

export default function WelcomeRoute(): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: Math.max(insets.bottom, spacing.lg) }]}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <Row>
          <BrandMark size={36} />
          <Text variant="heading">Labkin</Text>
        </Row>
        <WelcomeIllustration />
        <Column gap={spacing.md}>
          <Text role="heading" variant="title">
            Understand your family’s lab reports
          </Text>
          <Text color="secondary">Photograph a report and see what each result means, in plain words.</Text>
          <Row gap={6}>
            <Icon name="lock-closed" color="accent" size={15} />
            <Text variant="caption" color="secondary">
              Stored on this phone. No account needed.
            </Text>
          </Row>
        </Column>
      </ScrollView>
      <Column gap={10} style={styles.actions}>
        <Button label="Get started" onPress={() => router.navigate('/onboarding')} />
        <Button
          label="Sign in or restore a backup"
          variant="secondary"
          onPress={() => router.navigate('/onboarding?intent=restore')}
        />
      </Column>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, gap: 20, padding: spacing.lg },
  actions: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
}));
