import { html } from '@/format/html';
import { createColors } from '@/theme/colors';

const colors = createColors('light', 'green');

/** Nothing depends on colour or on a background, which printers leave out by default. */
export const SUMMARY_STYLES = html`<style>
  @page {
    margin: 36pt;
  }
  body {
    margin: 0;
    color: ${colors.text};
    font:
      9.5pt/1.35 -apple-system,
      Roboto,
      'Helvetica Neue',
      Arial,
      sans-serif;
    overflow-wrap: break-word;
  }
  p {
    margin: 0 0 4pt;
  }
  header {
    display: flex;
    justify-content: space-between;
    align-items: flex-end;
    padding-bottom: 6pt;
    border-bottom: 2pt solid ${colors.accent};
  }
  header div {
    min-width: 0;
  }
  h1 {
    margin: 0 0 2pt;
    font-size: 20pt;
    line-height: 1.15;
  }
  h2 {
    margin: 14pt 0 4pt;
    font-size: 11.5pt;
    page-break-after: avoid;
  }
  table {
    width: 100%;
    margin-bottom: 5pt;
    border-collapse: collapse;
    table-layout: fixed;
  }
  th,
  td {
    padding: 3pt 6pt 3pt 0;
    border-bottom: 0.5pt solid ${colors.border};
    text-align: left;
    vertical-align: top;
  }
  th {
    border-bottom-color: ${colors.text};
    color: ${colors.secondary};
    font-size: 8pt;
  }
  tr,
  li,
  footer,
  .unbroken {
    page-break-inside: avoid;
  }
  small {
    display: block;
  }
  small,
  footer,
  .note {
    color: ${colors.secondary};
    font-size: 8pt;
  }
  ol {
    margin: 0;
    padding-left: 18pt;
  }
  li {
    margin-bottom: 3pt;
  }
  footer {
    margin-top: 14pt;
    padding-top: 6pt;
    border-top: 0.5pt solid ${colors.secondary};
  }
  .origin {
    flex-shrink: 0;
    margin-left: 16pt;
    text-align: right;
  }
  .brand {
    color: ${colors.accent};
    font-size: 13pt;
    font-weight: 700;
  }
  .overline {
    color: ${colors.secondary};
    font-size: 8pt;
    font-weight: 700;
    letter-spacing: 0.6pt;
    text-transform: uppercase;
  }
  .urgent {
    color: ${colors.tones.severe.text};
    font-weight: 700;
  }
  .critical {
    padding: 0 3pt;
    border: 1.5pt solid;
    border-radius: 3pt;
  }
  .averages td {
    border: 0;
  }
  .averages strong {
    font-size: 13pt;
  }
</style>`;
