import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { QueryContent } from '@/components/ui/QueryContent';
import { suggestQuestions } from '@/domain/coach/suggestions';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useModelStatus } from '@/hooks/useModelStatus';
import { useToday } from '@/hooks/useToday';
import { listExchanges, loadCoachData } from '@/storage/queries/coach';
import type { FamilyMember } from '@/storage/repositories/members';

import { CoachBanner } from './CoachBanner';
import { CoachIntro } from './CoachIntro';
import { ExchangeList } from './ExchangeList';
import { SuggestionRow } from './SuggestionRow';

const PAGE_SIZE = 25;

interface ConversationProps {
  member: FamilyMember;
  isKeyboardOpen: boolean;
  onAsk: (question: string) => Promise<void>;
}

/** One member's conversation. Mount it with the member's id as its key. */
export function Conversation({ member, isKeyboardOpen, onAsk }: ConversationProps): ReactElement {
  const today = useToday();
  const { isModelEnabled } = useModelStatus();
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
    <View style={styles.conversation}>
      <QueryContent query={query}>
        {({ data, exchanges }) => {
          const questionsOfToday = exchanges
            .filter(({ date }) => date === today)
            .map(({ questionText }) => questionText);
          const suggestions = suggestQuestions(data, questionsOfToday);
          return (
            <>
              <CoachBanner
                member={member}
                markers={[...data.markers, ...data.supersededMarkers]}
                isKeyboardOpen={isKeyboardOpen}
              />
              {exchanges.length === 0 ? (
                <CoachIntro member={member} isModelEnabled={isModelEnabled} suggestions={suggestions} onAsk={onAsk} />
              ) : (
                <>
                  <ExchangeList
                    exchanges={exchanges}
                    onOldestReached={() =>
                      exchanges.length >= exchangeCount && setExchangeCount(exchangeCount + PAGE_SIZE)
                    }
                  />
                  {!isKeyboardOpen && <SuggestionRow suggestions={suggestions} onAsk={onAsk} />}
                </>
              )}
            </>
          );
        }}
      </QueryContent>
    </View>
  );
}

const styles = StyleSheet.create({ conversation: { flex: 1 } });
