import { Platform } from 'react-native';

import type { IconParagraphProps } from '@/components/ui/IconParagraph';

export const DISCLAIMER_PARAGRAPHS: IconParagraphProps[] = [
  {
    icon: 'information-circle-outline',
    title: 'For reference only',
    text: 'Labkin is a health-management tool, not a medical device. It does not diagnose or replace a doctor.',
  },
  {
    icon: 'medkit-outline',
    title: 'Know when to seek care',
    text: 'See a doctor if you feel unwell or a result is clearly abnormal. In an emergency, call your emergency number.',
  },
];

export const LIMIT_PARAGRAPHS: IconParagraphProps[] = [
  {
    icon: 'scan-outline',
    title: 'Reports can be misread',
    text: 'Check each value, unit and range against the page before you confirm a report.',
  },
  {
    icon: 'options-outline',
    title: 'A grade is not a diagnosis',
    text: 'It says how far a result is from its range. A mild result can matter, and a normal one does not rule out illness.',
  },
  {
    icon: 'speedometer-outline',
    title: 'Scores are estimates',
    text: 'The Vitality Score and Biological Age help you follow habits over time. They are not medical tests.',
  },
  {
    icon: 'chatbubble-ellipses-outline',
    title: 'Explanations can be wrong',
    text: 'They are general information. Never start, stop or change a medicine because of them.',
  },
];

export const PRIVACY_SUMMARY_PARAGRAPHS: IconParagraphProps[] = [
  {
    icon: 'shield-checkmark-outline',
    title: 'It stays yours',
    text: 'Your health data is never sold or shared.',
  },
  {
    icon: 'phone-portrait-outline',
    title: 'Stored on this phone',
    text:
      Platform.OS === 'ios'
        ? 'It is stored only here and in this iPhone’s backups, unless you sign in to sync it.'
        : 'It is stored only here, unless you sign in to sync it.',
  },
  {
    icon: 'hand-left-outline',
    title: 'You are asked first',
    text: 'Report pages and questions are sent only with your consent.',
  },
];

export const PRIVACY_DETAIL_PARAGRAPHS: IconParagraphProps[] = [
  {
    icon: 'document-text-outline',
    title: 'If you scan a report',
    text: 'Its pages, with any name printed on them, go to Labkin’s server to be read. The server keeps no copy.',
  },
  {
    icon: 'sparkles-outline',
    title: 'If you allow the AI model',
    text: 'Another company may run the model. It receives report pages as they are. Questions and explanations go with age, sex, relation, relevant results and 7-day averages, without your family’s names or birth dates.',
  },
  {
    icon: 'sync-outline',
    title: 'If you sign in',
    text: 'The server stores your email address, profiles, logs, results, chats and nudges, sent encrypted over HTTPS. Page images are not synced. Someone you link sees only their own profile and its records, and keeps a copy when the link ends. Deleting your account removes your data from the server for good.',
  },
  {
    icon: 'stats-chart-outline',
    title: 'If you turn on analytics',
    text: 'Labkin sends the names of actions, such as saving a log, with a random number for this installation. They hold no health data and are not linked to you.',
  },
  {
    icon: 'share-outline',
    title: 'If you export or share',
    text: 'A backup or a summary for the doctor is an ordinary file that anyone who has it can read.',
  },
  {
    icon: 'cloud-outline',
    title: 'If you back up this phone',
    text:
      Platform.OS === 'ios'
        ? 'An iPhone backup includes Labkin’s data and page images, so they move to a new phone. You can switch Labkin off in your iCloud Backup settings.'
        : 'Labkin’s data is left out of Android’s cloud backup. A direct transfer to a new phone includes it.',
  },
];
