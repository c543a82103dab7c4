import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Intro } from '@/components/ui/Intro';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import type { Person } from '@/domain/coach/person';
import { formatPossessive } from '@/format/text';
import { spacing } from '@/theme/metrics';

interface CoachIntroProps {
  member: Person;
  isModelEnabled: boolean;
  suggestions: string[];
  onAsk: (question: string) => Promise<void>;
}

/** The empty conversation. */
export function CoachIntro({ member, isModelEnabled, suggestions, onAsk }: CoachIntroProps): ReactElement {
  return (
    <ScrollView
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <Intro
        icon="chatbubbles"
        title={`Ask about ${member.isOwn ? 'your' : formatPossessive(member.name)} results and habits`}
        message={
          isModelEnabled
            ? 'An AI model answers. It gets the relevant numbers, without your family’s names.'
            : 'Answers come from the data on this phone, and nothing goes to an AI model.'
        }
      />
      <ListGroup>
        {suggestions.map((question) => (
          <ListRow key={question} title={question} onPress={() => onAsk(question)} />
        ))}
      </ListGroup>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
});
