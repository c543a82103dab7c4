import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Controller, FormProvider, useForm, useWatch } from 'react-hook-form';

import { ProfileFields } from '@/components/onboarding/ProfileFields';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { ColorSwatches } from '@/components/ui/ColorSwatches';
import { FieldMessage } from '@/components/ui/FieldMessage';
import { StackScreen } from '@/components/ui/StackScreen';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/toast';
import { useDiscardGuard } from '@/components/ui/useDiscardGuard';
import { useGoBack } from '@/components/ui/useGoBack';
import { selectChangedFields } from '@/domain/changedFields';
import {
  createMemberFormSchema,
  createMemberFormValues,
  type MemberFields,
  type MemberFormValues,
} from '@/domain/family/memberForm';
import { memberSchema, type MemberColor } from '@/domain/records';
import { capitalizeFirst } from '@/format/text';
import { useAnalytics } from '@/hooks/useAnalytics';
import { useBodyUnits } from '@/hooks/useBodyUnits';
import { useRuntime } from '@/hooks/useRuntime';
import { useToday } from '@/hooks/useToday';
import { updateRecord } from '@/storage/records/changes';
import { createMember, type FamilyMember } from '@/storage/repositories/members';
import { memberColors } from '@/theme/colors';

import { DeleteMemberButton } from './DeleteMemberButton';
import { GoalFields } from './GoalFields';
import { HeightField } from './HeightField';

const RELATION_OPTIONS = memberSchema.shape.relation.options
  .filter((value) => value !== 'self')
  .map((value) => ({ value, label: capitalizeFirst(value) }));
const COLOR_OPTIONS = memberSchema.shape.color.options.map((value) => ({
  value,
  label: capitalizeFirst(value),
  color: memberColors[value],
}));

interface MemberEditorProps {
  /** Null adds a member. */
  member: FamilyMember | null;
  defaultColor?: MemberColor;
}

export function MemberEditor({ member, defaultColor }: MemberEditorProps): ReactElement {
  const { database } = useRuntime();
  const trackEvent = useAnalytics();
  const units = useBodyUnits();
  const today = useToday();
  const goBack = useGoBack();
  const [initialFields] = useState(member ?? { color: defaultColor });
  const form = useForm<MemberFormValues, unknown, MemberFields>({
    resolver: zodResolver(createMemberFormSchema(initialFields, units, today)),
    defaultValues: createMemberFormValues(initialFields, units),
  });
  const { control, formState, handleSubmit } = form;
  const [name, color] = useWatch({ control, name: ['name', 'color'] });
  const allowLeave = useDiscardGuard(formState.isDirty);

  async function saveMember(fields: MemberFields): Promise<void> {
    const changes = selectChangedFields<MemberFields>(initialFields, fields);
    if (member) await database.write((transaction) => updateRecord(transaction, 'member', member.id, changes));
    else await database.write((transaction) => createMember(transaction, fields));
    if (!member) trackEvent('member_added');
    showToast(member ? 'Profile saved' : `${fields.name} added`);
    allowLeave();
    goBack();
  }

  function finishDeletion(): void {
    showToast('Member deleted');
    allowLeave();
    router.dismissTo('/');
  }

  return (
    <StackScreen
      title={member ? 'Edit profile' : 'New member'}
      subtitle={member?.name}
      actions={name.trim() !== '' && <Avatar member={{ name, color }} size={44} />}
      footer={
        <>
          <FieldMessage error={Object.keys(formState.errors).length > 0 ? 'Check the highlighted fields.' : null} />
          <Button label={member ? 'Save changes' : 'Add member'} onPress={handleSubmit(saveMember)} />
        </>
      }
    >
      <FormProvider {...form}>
        <Card>
          <ProfileFields />
          {!member?.isOwn && (
            <Controller
              control={control}
              name="relation"
              render={({ field: { value, onChange }, fieldState: { error } }) => (
                <ChoiceChips
                  label="Relation to you"
                  options={RELATION_OPTIONS}
                  value={value}
                  onChange={onChange}
                  error={error?.message}
                />
              )}
            />
          )}
          <HeightField />
        </Card>
        <Controller
          control={control}
          name="color"
          render={({ field: { value, onChange } }) => (
            <ColorSwatches label="Colour" options={COLOR_OPTIONS} value={value} onChange={onChange} />
          )}
        />
        <GoalFields />
      </FormProvider>
      {member && !member.isOwn && <DeleteMemberButton member={member} onDeleted={finishDeletion} />}
      {member?.isOwn && (
        <Text variant="caption" color="secondary">
          To remove your own profile, use Delete all local data in Settings.
        </Text>
      )}
    </StackScreen>
  );
}
