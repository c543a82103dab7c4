import type { IntroProps } from '@/components/ui/Intro';

export const MISSING_REPORT: IntroProps = {
  icon: 'document-text',
  title: 'This report is no longer here',
  message: 'It may have been deleted, or moved to another member.',
};
