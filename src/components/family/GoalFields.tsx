import type { ReactElement, ReactNode } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { HABIT_ICONS } from '@/components/habits/habitIcons';
import { FormTextField } from '@/components/ui/FormTextField';
import { Icon } from '@/components/ui/Icon';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { getFormDefaultGoals, GOAL_FIELDS, type MemberFormValues } from '@/domain/family/memberForm';
import { formatHabitNumber, getHabitUnit } from '@/domain/habits/bodyUnits';
import { HABIT_LABELS, type GoalHabit } from '@/domain/habits/habit';
import { useBodyUnits } from '@/hooks/useBodyUnits';
import { useToday } from '@/hooks/useToday';
import { dataColors } from '@/theme/colors';
import { spacing } from '@/theme/metrics';

const OPTIONAL_GOALS = {
  water: { name: 'hasWaterGoal', subtitle: 'Turn off for a fluid restriction' },
  steps: { name: 'hasStepsGoal', subtitle: 'Turn off if walking is limited' },
} as const;

interface GoalProps<Habit extends GoalHabit> {
  habit: Habit;
  defaultGoal: number;
}

function GoalInput({ habit, defaultGoal }: GoalProps<GoalHabit>): ReactElement {
  const { control } = useFormContext<MemberFormValues>();
  const units = useBodyUnits();
  const { symbol, fractionDigits } = getHabitUnit(habit, units);
  return (
    <FormTextField
      control={control}
      name={GOAL_FIELDS[habit]}
      label={`Personal ${habit} goal`}
      isLabelHidden
      placeholder={`${formatHabitNumber(habit, defaultGoal, units)} (usual)`}
      suffix={symbol || 'steps'}
      keyboardType={fractionDigits.input === 0 ? 'number-pad' : 'decimal-pad'}
      containerStyle={styles.input}
    />
  );
}

function OptionalGoal({ habit, defaultGoal }: GoalProps<keyof typeof OPTIONAL_GOALS>): ReactElement {
  const { name, subtitle } = OPTIONAL_GOALS[habit];
  const { value: isEnabled, onChange } = useController<MemberFormValues, typeof name>({ name }).field;
  const icon = <Icon name={HABIT_ICONS[habit]} fill={dataColors[habit]} />;
  return (
    <View>
      <SwitchRow
        title={`${HABIT_LABELS[habit]} goal`}
        subtitle={subtitle}
        leading={icon}
        value={isEnabled}
        onChange={onChange}
      />
      {isEnabled && <GoalInput habit={habit} defaultGoal={defaultGoal} />}
    </View>
  );
}

/** The goals that exist at the age entered in the surrounding form. */
export function GoalFields(): ReactNode {
  const birthDate = useWatch<MemberFormValues, 'birthDate'>({ name: 'birthDate' });
  const { sleep, water, steps } = getFormDefaultGoals(birthDate, useToday());
  if (sleep === null) return null;
  return (
    <>
      <SectionHeader title="Daily goals (optional)" />
      <ListGroup>
        <View>
          <ListRow title="Sleep goal" leading={<Icon name={HABIT_ICONS.sleep} fill={dataColors.sleep} />} />
          <GoalInput habit="sleep" defaultGoal={sleep} />
        </View>
        {water !== null && <OptionalGoal habit="water" defaultGoal={water} />}
        {steps !== null && <OptionalGoal habit="steps" defaultGoal={steps} />}
      </ListGroup>
      <Text variant="caption" color="secondary">
        Leave a goal blank to use the usual one for this age.
      </Text>
    </>
  );
}

const styles = StyleSheet.create({ input: { paddingBottom: spacing.lg } });
