import type { ReactElement } from 'react';
import { Controller, useFormState, useWatch } from 'react-hook-form';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { DateField } from '@/components/ui/DateField';
import { FieldMessage } from '@/components/ui/FieldMessage';
import { Row } from '@/components/ui/Row';
import { TextField } from '@/components/ui/TextField';
import { assessReading, READING_FIELD_NAMES, READING_FIELDS, type ReadingField } from '@/domain/bloodPressure/reading';
import { applyReadingInput, createReadingSchema } from '@/domain/bloodPressure/readingForm';
import type { Member } from '@/domain/records';
import { useToday } from '@/hooks/useToday';

import { ReadingWarning } from './ReadingWarning';
import type { ReadingForm } from './useReadingForm';

const MIN_FIELD_WIDTH = 72;
const HINTS: Record<ReadingField, string> = { systolic: 'Top', diastolic: 'Bottom', pulse: 'Optional' };

/** The fields of a reading. An urgent reading gets its warning as soon as it is typed. */
export function ReadingFields({ form, member }: { form: ReadingForm; member: Member }): ReactElement {
  const { control } = form;
  const today = useToday();
  const { fontScale } = useWindowDimensions();
  const { errors, isSubmitted } = useFormState({ control });
  const { data: values } = createReadingSchema(member.birthDate, today).safeParse(useWatch({ control }));

  function changeText(field: ReadingField, text: string): void {
    const { texts, focusedField } = applyReadingInput(form.getValues(), field, text);
    for (const name of READING_FIELD_NAMES) form.setValue(name, texts[name], { shouldDirty: true });
    if (isSubmitted) void form.trigger();
    if (focusedField !== field) form.setFocus(focusedField);
  }

  return (
    <>
      <Row align="flex-start" isWrapping>
        {READING_FIELD_NAMES.map((name) => (
          <Controller
            key={name}
            control={control}
            name={name}
            render={({ field, fieldState }) => (
              <TextField
                ref={field.ref}
                label={READING_FIELDS[name].label}
                hint={HINTS[name]}
                variant="value"
                keyboardType="number-pad"
                value={field.value}
                isInvalid={fieldState.invalid}
                onChangeText={(text) => changeText(name, text)}
                style={styles.input}
                containerStyle={[styles.field, { flexBasis: MIN_FIELD_WIDTH * fontScale }]}
              />
            )}
          />
        ))}
      </Row>
      {READING_FIELD_NAMES.map((name) => (
        <FieldMessage key={name} error={errors[name]?.message} />
      ))}
      {values && <ReadingWarning values={values} markers={assessReading(values, member)} />}
      <Controller
        control={control}
        name="date"
        render={({ field }) => (
          <DateField
            label="Date"
            value={field.value ?? today}
            minimumDate={member.birthDate}
            maximumDate={today}
            error={errors.date?.message}
            onChange={field.onChange}
          />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  field: { flexGrow: 1, minWidth: 'auto' },
  // The label, not the input, sets the minimum width of a field.
  input: { width: 0 },
});
