import { Dimensions } from 'react-native';

/** A browser has no text size setting, so each resize reports `preview.fontScale` as the window's font scale. */
export function emulateFontScale(): void {
  Dimensions.addEventListener('change', ({ window }) => {
    window.fontScale = Number(localStorage.getItem('preview.fontScale') ?? 1);
  });
}
