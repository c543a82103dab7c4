import type { FieldMessageProps } from './FieldMessage';

/** The props that every single-choice control shares. */
export type ChoiceProps<Value, OptionFields = unknown> = FieldMessageProps & {
  label: string;
  options: readonly ({ value: Value; label: string } & OptionFields)[];
  value: Value | null | undefined;
  onChange: (value: NoInfer<Value>) => void;
};
