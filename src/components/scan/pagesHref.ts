import type { Href } from 'expo-router';

/** Returns the link to the page viewer, opened at `fileName` and with the line of the draft row `rowId` marked. */
export function getPagesHref(reportId: string, fileName: string, rowId?: string): Href {
  return { pathname: '/report/[reportId]/pages', params: { reportId, fileName, ...(rowId && { rowId }) } };
}
