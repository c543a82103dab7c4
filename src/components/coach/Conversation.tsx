import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { UrgencyBanner } from '@/components/family/UrgencyBanner';
import { QueryContent } from '@/components/ui/QueryContent';
import { suggestQuestions } from '@/domain/coach/suggestions';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useModelStatus } from '@/hooks/useModelStatus';
import { useToday } from '@/hooks/useToday';
import { loadCoachData } from '@/storage/queries/coach';
import { listExchanges } from '@/storage/queries/exchanges';
import type { FamilyMember } from '@/storage/repositories/members';
import { spacing } from '@/theme/metrics';

import { CoachIntro } from './CoachIntro';
import { ExchangeList } from './ExchangeList';
import { SuggestionRow } from './SuggestionRow';

const PAGE_SIZE = 25;
// Below this height, as on a small phone or above the keyboard, the full banner leaves no room for messages.
const MIN_FULL_BANNER_HEIGHT = 450;

interface ConversationProps {
  member: FamilyMember;
  onAsk: (question: string) => Promise<void>;
}

/** One member's conversation. Mount it with the member's id as its key. */
export function Conversation({ member, onAsk }: ConversationProps): ReactElement {
  const today = useToday();
  const { isModelEnabled } = useModelStatus();
  const { fontScale } = useWindowDimensions();
  const [isCompact, setIsCompact] = useState(false);
  const [exchangeCount, setExchangeCount] = useState(PAGE_SIZE);
  const query = useDatabaseQuery(
    ['conversation', member, today, exchangeCount],
    async (session) => ({
      data: await loadCoachData(session, member, today),
      exchanges: await listExchanges(session, member.id, today, exchangeCount),
    }),
    { keepsPreviousData: true },
  );

  return (
    <View
      style={styles.conversation}
      onLayout={({ nativeEvent }) => setIsCompact(nativeEvent.layout.height / fontScale < MIN_FULL_BANNER_HEIGHT)}
    >
      <QueryContent query={query}>
        {({ data, exchanges }) => {
          const [latestExchange] = exchanges;
          const questionsOfToday = exchanges
            .filter(({ date }) => date === today)
            .map(({ questionText }) => questionText);
          const suggestions =
            latestExchange?.reply?.source === 'emergency' ? [] : suggestQuestions(data, questionsOfToday);
          return (
            <>
              <View style={styles.banner}>
                <UrgencyBanner
                  member={member}
                  markers={[...data.markers, ...data.supersededMarkers]}
                  variant={isCompact ? 'title' : 'full'}
                />
              </View>
              {latestExchange ? (
                <ExchangeList
                  exchanges={exchanges}
                  footer={<SuggestionRow key={latestExchange.id} suggestions={suggestions} onAsk={onAsk} />}
                  onOldestReached={() =>
                    exchanges.length >= exchangeCount && setExchangeCount(exchangeCount + PAGE_SIZE)
                  }
                />
              ) : (
                <CoachIntro member={member} isModelEnabled={isModelEnabled} suggestions={suggestions} onAsk={onAsk} />
              )}
            </>
          );
        }}
      </QueryContent>
    </View>
  );
}

const styles = StyleSheet.create({
  conversation: { flex: 1 },
  banner: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
});
