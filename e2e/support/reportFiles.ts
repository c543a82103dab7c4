import { execFileSync } from 'node:child_process';

export const SAMPLE_PDF = 'dev/samples/report.pdf';
export const SAMPLE_PHOTO = 'dev/samples/report-photo.jpg';
/** Prints potassium as 42 on the range 3.5 - 5.1, among four results. */
export const MISPRINTED_PDF = 'dev/samples/report-misprint.pdf';

const DEFAULT_ROWS = [
  'Sodium|139||mmol/L|135 - 145',
  'Chloride|102||mmol/L|98 - 107',
  'Calcium|2.31||mmol/L|2.15 - 2.55',
];

interface ReportOptions {
  /** Each row is `name|result|flag|unit|reference`. */
  rows?: string[];
  printedDate?: string;
  pageCount?: number;
  password?: string;
}

export function createPdfFile(buffer: Buffer, name = 'results.pdf') {
  return { name, mimeType: 'application/pdf', buffer };
}

export function buildReportPdf({
  rows = DEFAULT_ROWS,
  printedDate = '14 Dec 2025',
  pageCount = 1,
  password,
}: ReportOptions = {}) {
  const options = [
    `--date=${printedDate}`,
    `--page-count=${pageCount}`,
    ...(password === undefined ? [] : [`--password=${password}`]),
  ];
  return createPdfFile(
    execFileSync('poetry', ['run', 'python', '-m', 'dev.print_report', ...options, ...rows], { cwd: 'server' }),
  );
}

/** A picture without any text. The app re-encodes it as a JPEG like any other image. */
export const LANDSCAPE_PHOTO = {
  name: 'landscape.svg',
  mimeType: 'image/svg+xml',
  buffer: Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="600" height="800">
    <rect width="600" height="800" fill="lightskyblue"/>
    <path d="M0 560Q180 380 340 540T600 480V800H0Z" fill="seagreen"/>
  </svg>`),
};
