import type { PagePicker } from '@/platform/pagePicker';

export const previewPagePicker: PagePicker = {};
