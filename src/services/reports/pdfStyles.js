import { FONT_FAMILY } from '../../config/fontFamilies';
import { markup } from './markup';

// Rules and type weight carry the structure, so that a black-and-white print loses nothing.
export const BASE_STYLES = markup`
:root { --text: #111827; --muted: #4b5563; --edge: #cbd5e1; --tint: #f1f5f9; --accent: #1d4ed8; }
* { box-sizing: border-box; margin: 0; font-weight: normal; }
html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: 100%; }
body { color: var(--text); font: 9pt/1.3 ${FONT_FAMILY.regular}, sans-serif; font-variant-ligatures: none; }
h1, h2, h3, p, th, td { overflow-wrap: anywhere; text-rendering: geometricPrecision; word-spacing: 0.08em; }
h1, h2, h3, th, strong, .eyebrow, .total { font-family: ${FONT_FAMILY.bold}, sans-serif; }
h1 { font-size: 20pt; line-height: 1.12; }
h1.long { font-size: 15pt; }
h2 { padding: 13pt 0 3pt; font-size: 11.5pt; break-after: avoid; }
h3 { font-size: 9pt; break-after: avoid; }
svg { display: block; width: 100%; }
.eyebrow { color: var(--accent); font-size: 8pt; letter-spacing: 0.06em; text-transform: uppercase; }
.muted { color: var(--muted); }
.numeric { font-family: ${FONT_FAMILY.numeric}, sans-serif; }
.note { white-space: pre-wrap; }
.unsplit { break-inside: avoid; }
.new-page { break-before: page; }

.page-header { display: flex; align-items: center; gap: 12pt; padding-bottom: 8pt; border-bottom: 2pt solid var(--text); }
.page-header img { flex: none; width: 50pt; height: 50pt; object-fit: contain; }
.page-header .titles { flex: 1; min-width: 0; }
.brand { display: flex; flex: none; align-self: flex-start; align-items: center; gap: 4pt; font-size: 8pt; }
.brand svg { width: 11pt; height: 11pt; }

.highlights { display: flex; gap: 6pt; padding-top: 9pt; }
.highlights div { flex: 1; max-width: 25%; padding: 4pt 7pt; border: 0.75pt solid var(--edge); border-radius: 6pt; }
.highlights .muted { font-size: 7.5pt; white-space: nowrap; }
.highlights .numeric { font-size: 17pt; line-height: 1.1; white-space: nowrap; }

table { width: 100%; border-collapse: collapse; table-layout: fixed; line-height: 1.2; }
tr { break-inside: avoid; }
th, td { padding: 1.7pt 0.4em 1.7pt 0; text-align: right; white-space: nowrap; }
td { font-variant-numeric: tabular-nums; }
th.text, td.text { padding-left: 4pt; text-align: left; white-space: normal; font-variant-numeric: normal; }
thead th { padding-top: 4pt; border-bottom: 1pt solid var(--text); color: var(--muted); font-size: 0.9em; }
tbody tr:nth-child(even) { background: var(--tint); }
tbody tr.total { border-top: 1pt solid var(--text); background: none; }
.zero { color: #667085; }
.legend { padding: 4pt 4pt 0; color: var(--muted); font-size: 7pt; }
.legend span { white-space: nowrap; }
.footnote { padding: 7pt 4pt 0; font-size: 8pt; }
`;
