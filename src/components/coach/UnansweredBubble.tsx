import type { ReactElement } from 'react';

import { answerPendingQuestionOnDevice, retryQuestion } from '@/ai/coach';
import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useRuntime } from '@/hooks/useRuntime';

import type { UnansweredQuestion } from '@/storage/queries/exchanges';
import { CoachBubble } from './CoachBubble';
import { PendingIndicator } from './PendingIndicator';

const FAILURE_MESSAGES: Record<string, string> = {
  unreachable: 'Labkin’s server can’t be reached. Check your connection.',
  timeout: 'The answer took too long.',
  rate_limited: 'That was a lot of questions in a short time. Try again later.',
  model_daily_cap_reached: 'The AI model has reached its limit for today.',
  model_refused: 'The AI model declined this question. Try other words.',
  invalid_token: 'Labkin’s server didn’t accept the request. If you’re signed in, sign in again.',
};
const DEFAULT_FAILURE_MESSAGE = 'The AI model isn’t available right now.';

export function UnansweredBubble({ question }: { question: UnansweredQuestion }): ReactElement {
  const { database } = useRuntime();
  const { id, status, errorCode, attemptCount } = question;
  return (
    <CoachBubble>
      {status === 'pending' ? (
        <PendingIndicator
          label={attemptCount === 0 ? 'Waiting for the answer…' : 'Pending. No answer yet, so Labkin will try again.'}
          offlineLabel="Pending. It will be sent when you’re back online."
        />
      ) : (
        <>
          <Row gap={6}>
            <Icon name="alert-circle" color="severe" size={18} />
            <Text role="alert" variant="subheadStrong" color="severe">
              Not answered
            </Text>
          </Row>
          <Text variant="subhead">{FAILURE_MESSAGES[errorCode ?? ''] ?? DEFAULT_FAILURE_MESSAGE}</Text>
        </>
      )}
      <Row isWrapping rowGap={0}>
        {status === 'failed' && (
          <Chip
            label="Retry"
            icon="refresh"
            onPress={() => database.write((transaction) => retryQuestion(transaction, id))}
          />
        )}
        <Chip
          label="Answer from your data"
          icon="phone-portrait-outline"
          onPress={() => database.write((transaction) => answerPendingQuestionOnDevice(transaction, id))}
        />
      </Row>
    </CoachBubble>
  );
}
