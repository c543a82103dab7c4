import type { ReactElement } from 'react';

import { Column } from '@/components/ui/Column';
import { FieldMessage } from '@/components/ui/FieldMessage';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { TextInput } from '@/components/ui/TextInput';
import { MAX_QUESTION_LENGTH } from '@/domain/coach/coachRequest';
import { formatNumber } from '@/format/numbers';
import { MIN_TARGET_SIZE, spacing } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useTheme';

interface ComposerProps {
  text: string;
  placeholder: string;
  onChangeText: (text: string) => void;
  onSend: () => Promise<void>;
}

export function Composer({ text, placeholder, onChangeText, onSend }: ComposerProps): ReactElement {
  const styles = useStyles();
  const question = text.trim();
  const excessLength = question.length - MAX_QUESTION_LENGTH;
  return (
    <Column style={styles.composer}>
      {excessLength > 0 && (
        <FieldMessage
          error={`A question can have up to ${formatNumber(MAX_QUESTION_LENGTH)} characters. Shorten it by ${formatNumber(excessLength)}.`}
        />
      )}
      <Row align="flex-end" style={styles.field}>
        <TextInput
          multiline
          // At large text sizes the placeholder would wrap and make the empty field taller.
          numberOfLines={text === '' ? 1 : undefined}
          aria-label="Question"
          placeholder={placeholder}
          value={text}
          onChangeText={onChangeText}
          style={styles.input}
        />
        <IconButton
          label="Send"
          icon="arrow-up"
          variant="primary"
          isDisabled={question === '' || excessLength > 0}
          onPress={onSend}
        />
      </Row>
      <Text variant="caption" color="secondary" align="center" maxFontSizeMultiplier={1.3} style={styles.disclaimer}>
        For reference only. Labkin does not replace a doctor.
      </Text>
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  composer: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  field: {
    padding: spacing.xs,
    paddingLeft: spacing.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: MIN_TARGET_SIZE / 2 + spacing.xs,
    backgroundColor: colors.card,
  },
  input: { flex: 1, maxHeight: 112, paddingTop: spacing.md, paddingBottom: spacing.md },
  disclaimer: { marginHorizontal: -spacing.md, fontSize: 12 },
}));
