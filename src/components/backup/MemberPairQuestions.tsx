import type { ReactElement } from 'react';

import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { ListRow } from '@/components/ui/ListRow';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import type { MemberPair } from '@/domain/duplicateMembers';
import type { Member } from '@/domain/records';
import { formatShortDate } from '@/format/dates';

type PairAnswer = 'same' | 'different';

/** Answers by the id of each pair's incoming member. */
export type PairAnswers = Record<string, PairAnswer>;

const OPTIONS: { value: PairAnswer; label: string }[] = [
  { value: 'same', label: 'One person' },
  { value: 'different', label: 'Two people' },
];

interface MemberPairQuestionProps {
  pair: MemberPair;
  /** Where each profile comes from, such as "On this phone". */
  sources: Record<'incoming' | 'existing', string>;
  answer: PairAnswer | null;
  onAnswer(answer: PairAnswer): void;
}

function ProfileRow({ member, source }: { member: Member; source: string }): ReactElement {
  const subtitle = `${source} · born ${formatShortDate(member.birthDate)}`;
  return <ListRow leading={<Avatar member={member} size={40} />} title={member.name} subtitle={subtitle} />;
}

function MemberPairQuestion({ pair, sources, answer, onAnswer }: MemberPairQuestionProps): ReactElement {
  const { incoming, existing } = pair;
  return (
    <Card>
      <Text variant="cardTitle" role="heading">
        Are these the same person?
      </Text>
      <Column gap={0}>
        <ProfileRow member={existing} source={sources.existing} />
        <ProfileRow member={incoming} source={sources.incoming} />
      </Column>
      <SegmentedControl
        label={`${existing.name} and ${incoming.name}`}
        options={OPTIONS}
        value={answer}
        onChange={onAnswer}
      />
      <Text variant="caption" color="secondary">
        One person gets one profile, with the logs and reports of both.
      </Text>
    </Card>
  );
}

interface MemberPairQuestionsProps extends Pick<MemberPairQuestionProps, 'sources'> {
  pairs: MemberPair[];
  answers: PairAnswers;
  onChange(answers: PairAnswers): void;
}

export function MemberPairQuestions({ pairs, sources, answers, onChange }: MemberPairQuestionsProps): ReactElement[] {
  return pairs.map((pair) => (
    <MemberPairQuestion
      key={pair.incoming.id}
      pair={pair}
      sources={sources}
      answer={answers[pair.incoming.id] ?? null}
      onAnswer={(answer) => onChange({ ...answers, [pair.incoming.id]: answer })}
    />
  ));
}

export function listConfirmedIds(answers: PairAnswers): string[] {
  return Object.keys(answers).filter((id) => answers[id] === 'same');
}
