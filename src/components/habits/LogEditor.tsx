import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { confirmDiscard, requestConfirmation } from '@/components/ui/confirmation';
import { IconButton } from '@/components/ui/IconButton';
import { StackScreen } from '@/components/ui/StackScreen';
import { showToast } from '@/components/ui/toast';
import { useDiscardGuard } from '@/components/ui/useDiscardGuard';
import { selectChangedFields } from '@/domain/changedFields';
import { computeAgeYears, countDaysBetween } from '@/domain/dates';
import { getHabitGoal, hasAnyGoal, resolveGoals } from '@/domain/habits/goals';
import { HABITS, type HabitValues } from '@/domain/habits/habit';
import { createLogFields, createLogSchema, formatInitialTexts, hasAnyValue } from '@/domain/habits/logForm';
import { computeVitality } from '@/domain/habits/vitality';
import type { LocalDate } from '@/domain/records';
import { formatDayMonth, formatLongDate, formatRelativeDate } from '@/format/dates';
import { formatPossessive } from '@/format/text';
import { useAnalytics } from '@/hooks/useAnalytics';
import { useBodyUnits } from '@/hooks/useBodyUnits';
import { useRuntime } from '@/hooks/useRuntime';
import type { LogEditorData } from '@/storage/queries/logEditor';
import { deleteLog, getLatestLog, saveLog } from '@/storage/repositories/dailyLogs';

import { DateStrip } from './DateStrip';
import { HabitField } from './HabitField';
import { LogFooter } from './LogFooter';

interface LogEditorProps extends LogEditorData {
  today: LocalDate;
  onChangeDate: (date: LocalDate) => void;
  onDone: () => void;
}

function describeSource(sourceDate: LocalDate | undefined, date: LocalDate, today: LocalDate): string {
  if (sourceDate === undefined) return 'first log';
  if (sourceDate === date) return 'saved log';
  const dateText = formatRelativeDate(sourceDate, today);
  return `filled in from ${countDaysBetween(sourceDate, today) <= 1 ? dateText.toLowerCase() : dateText}`;
}

function getFormError(values: HabitValues | undefined): string | null {
  if (!values) return 'Check the highlighted value.';
  return hasAnyValue(values) ? null : 'Enter at least one value.';
}

/** The form of one date. It reads `sourceLog` once, so a sync never replaces what is being typed. */
export function LogEditor({
  member,
  date,
  sourceLog,
  scoreLogs,
  today,
  onChangeDate,
  onDone,
}: LogEditorProps): ReactElement {
  const { database } = useRuntime();
  const trackEvent = useAnalytics();
  const units = useBodyUnits();
  const [initialLog] = useState(sourceLog);
  const [fields] = useState(() => createLogFields(sourceLog, units));
  const [schema] = useState(() => createLogSchema(fields));
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues: formatInitialTexts(fields),
    mode: 'onTouched',
  });
  const allowLeave = useDiscardGuard(formState.isDirty);

  const isSaved = initialLog?.date === date;
  const goals = resolveGoals(member, today);
  const { data: values } = schema.safeParse(useWatch({ control }));
  const formError = getFormError(values);
  const otherLogs = scoreLogs.filter((log) => log.date !== date);
  const previewVitality =
    values && !formError ? computeVitality([...otherLogs, { ...values, date }], goals, today) : null;

  function finishEditing(message: string): void {
    showToast(message);
    allowLeave();
    onDone();
  }

  async function submitLog(submittedValues: HabitValues): Promise<void> {
    if (!hasAnyValue(submittedValues)) return;
    const changes = selectChangedFields<HabitValues>(initialLog ?? {}, submittedValues);
    await database.write(async (transaction) => {
      const latestLog = await getLatestLog(transaction, member.id, date);
      const baseValues = latestLog?.date === date ? latestLog : submittedValues;
      await saveLog(transaction, member.id, date, { ...baseValues, ...changes });
    });
    trackEvent('log_saved');
    finishEditing(date === today ? 'Log saved' : `Log saved for ${formatDayMonth(date)}`);
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this log?',
      message: `${formatPossessive(member.name)} log for ${formatLongDate(date)} will be removed.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await database.write((transaction) => deleteLog(transaction, member.id, date));
    finishEditing('Log deleted');
  }

  async function changeDate(newDate: LocalDate): Promise<void> {
    if (newDate !== date && (!formState.isDirty || (await confirmDiscard()))) onChangeDate(newDate);
  }

  return (
    <StackScreen
      title="Daily log"
      subtitle={`${member.name} · ${describeSource(initialLog?.date, date, today)}`}
      fallbackHref={`/member/${member.id}`}
      actions={isSaved && <IconButton label="Delete log" icon="trash-outline" onPress={confirmDeletion} />}
      footer={
        <LogFooter
          hasScore={hasAnyGoal(goals)}
          savedVitality={computeVitality(scoreLogs, goals, today)}
          previewVitality={previewVitality}
          error={formState.isSubmitted ? formError : null}
          onSave={handleSubmit(submitLog)}
        />
      }
    >
      <DateStrip date={date} minimumDate={member.birthDate} today={today} onChange={changeDate} />
      {HABITS.map((habit) => (
        <HabitField
          key={habit}
          habit={habit}
          control={control}
          quantity={fields[habit]}
          goal={getHabitGoal(goals, habit)}
          ageYears={computeAgeYears(member.birthDate, date)}
          isPrefilled={!isSaved}
        />
      ))}
    </StackScreen>
  );
}
