import { getSegmentPosition, type SegmentPosition } from '@/components/ui/segments';
import { CATALOG, getMarkerPanel } from '@/domain/catalog/catalog';
import { PANEL_LABELS, PANELS } from '@/domain/catalog/panels';
import { matchesQuery } from '@/domain/catalog/search';
import { needsAttention } from '@/domain/lab/attention';
import type { ChangeKind } from '@/domain/lab/change';
import { sortBySeverity } from '@/domain/lab/summary';
import { selectLatestReportMarkers, type TrackedMarker } from '@/domain/lab/tracking';
import type { ReportListItem } from '@/storage/queries/reportList';

type RowContent =
  { type: 'marker'; key: string; marker: TrackedMarker } | { type: 'report'; key: string; report: ReportListItem };

export type ResultItem = { type: 'header'; key: string; title: string } | (RowContent & SegmentPosition);

const CATALOG_INDEXES = new Map(CATALOG.map(({ code }, index) => [code, index]));

function buildSection(title: string, rows: RowContent[]): ResultItem[] {
  if (rows.length === 0) return [];
  const items = rows.map((row, index) => ({ ...row, ...getSegmentPosition(index, rows.length) }));
  return [{ type: 'header', key: title, title }, ...items];
}

function compareByCatalogIndex(first: TrackedMarker, second: TrackedMarker): number {
  const getIndex = ({ code }: TrackedMarker): number => CATALOG_INDEXES.get(code) ?? CATALOG.length;
  return getIndex(first) - getIndex(second) || first.name.localeCompare(second.name);
}

/** `changeKind` selects among the results of the latest report, which are the ones that ChangeCard counts. */
export function filterMarkers(markers: TrackedMarker[], query: string, changeKind: ChangeKind | null): TrackedMarker[] {
  if (changeKind) return selectLatestReportMarkers(markers).filter(({ change }) => change.kind === changeKind);
  return query ? markers.filter((marker) => matchesQuery(marker, query)) : markers;
}

/** Groups `markers` by panel. Panels with a result that needs attention come first, the worst at the top. */
export function buildTrendItems(markers: TrackedMarker[]): ResultItem[] {
  const attentionPanels = sortBySeverity(markers.filter(needsAttention)).map(({ code }) => getMarkerPanel(code));
  return [...new Set([...attentionPanels, ...PANELS])].flatMap((panel) => {
    const panelMarkers = markers.filter(({ code }) => getMarkerPanel(code) === panel).sort(compareByCatalogIndex);
    const rows = panelMarkers.map((marker): RowContent => ({ type: 'marker', key: marker.id, marker }));
    return buildSection(PANEL_LABELS[panel], rows);
  });
}

/** Groups `reports` by year, keeping their order. */
export function buildReportListItems(reports: ReportListItem[]): ResultItem[] {
  const getTitle = (report: ReportListItem): string =>
    report.status === 'saved' ? report.reportDate.slice(0, 4) : 'Not saved yet';
  return [...new Set(reports.map(getTitle))].flatMap((title) => {
    const sectionReports = reports.filter((report) => getTitle(report) === title);
    const rows = sectionReports.map((report): RowContent => ({ type: 'report', key: report.id, report }));
    return buildSection(title, rows);
  });
}
