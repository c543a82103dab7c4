import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { spacing } from '@/theme/metrics';

interface SuggestionRowProps {
  suggestions: string[];
  onAsk: (question: string) => Promise<void>;
}

export function SuggestionRow({ suggestions, onAsk }: SuggestionRowProps): ReactElement {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {suggestions.map((question) => (
        <Chip key={question} label={question} onPress={() => onAsk(question)} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
