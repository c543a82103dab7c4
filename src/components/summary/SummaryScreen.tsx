import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { Button } from '@/components/ui/Button';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { StackScreen } from '@/components/ui/StackScreen';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useDiscardGuard } from '@/components/ui/useDiscardGuard';
import { getSummaryFileName, type DoctorSummary } from '@/domain/summary/doctorSummary';
import { useAnalytics } from '@/hooks/useAnalytics';
import { useBodyUnits } from '@/hooks/useBodyUnits';
import { useRuntime } from '@/hooks/useRuntime';

import { renderSummaryHtml } from './summaryHtml';
import { SummaryPreview } from './SummaryPreview';
import { useDoctorQuestions } from './useDoctorQuestions';

export function SummaryScreen({ summary }: { summary: DoctorSummary }): ReactElement {
  const { member } = summary;
  const { services } = useRuntime();
  const trackEvent = useAnalytics();
  const units = useBodyUnits();
  const { text, error, changeText } = useDoctorQuestions(member);
  useDiscardGuard(error !== undefined);

  function sharePdf(): Promise<void> {
    Keyboard.dismiss();
    trackEvent('summary_shared');
    return services.fileSharing.sharePdf(getSummaryFileName(summary), renderSummaryHtml(summary, text, units));
  }

  return (
    <StackScreen
      title="Summary for the doctor"
      subtitle={member.name}
      fallbackHref={`/member/${member.id}`}
      footer={<Button label="Share PDF" icon="share-outline" onPress={sharePdf} />}
    >
      <TextField
        label="Your questions"
        multiline
        placeholder="When should these tests be repeated?"
        hint="One question per line. Saved as you type."
        value={text}
        error={error}
        onChangeText={changeText}
      />
      <SectionHeader title="Also in the PDF" />
      <SummaryPreview summary={summary} />
      <Text variant="caption" color="secondary" align="center">
        The PDF is made on this phone. It includes the name, sex and birth date.
      </Text>
    </StackScreen>
  );
}
