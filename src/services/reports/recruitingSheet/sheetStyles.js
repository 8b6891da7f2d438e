import { markup } from '../markup';
import { CHART_STYLES } from '../pdfChart';
import { HERO_STYLES } from '../pdfHero';

// Text that users type is limited to one or two lines, so that the sheet's height has an upper bound.
export const RECRUITING_SHEET_STYLES = markup`${HERO_STYLES}${CHART_STYLES}
.single-line, tbody th.text { overflow: hidden; text-overflow: ellipsis; white-space: nowrap; }
.two-lines, .hero h1 { display: -webkit-box; overflow: hidden; -webkit-box-orient: vertical; -webkit-line-clamp: 2; }
body { display: flex; flex-direction: column; aspect-ratio: 540 / 710; }
h2 { padding-top: var(--section-gap); }

.hero { height: var(--hero-height); }
.hero-mark { width: 96pt; }
.hero-content { align-items: center; }
.portrait { flex: none; width: var(--hero-height); height: 100%; object-fit: cover; object-position: 50% 25%; }
.identity { flex: 1; min-width: 0; padding: 0 52pt 0 20pt; }
.identity h1 { padding-bottom: 0.1em; }
.hero-facts { gap: 24pt; padding-top: 5pt; }
.hero-facts .muted { font-size: 7.5pt; }
.hero-facts .numeric { font-size: 16pt; line-height: 1.05; }

.highlights { padding-top: 2pt; }
.highlights div { max-width: none; padding: 6pt 8pt; border: none; background: var(--tint); }
.highlights .numeric { font-size: 22pt; }
th, td { padding-top: var(--row-padding); padding-bottom: var(--row-padding); }
.footnote { padding-top: 3pt; }

.lists { display: flex; gap: 20pt; }
.lists section { flex: 1; min-width: 0; }
.lists h2 { border-bottom: 1pt solid var(--text); }
.lists p { display: flex; align-items: baseline; gap: 6pt; padding: var(--row-padding) 0; border-bottom: 0.5pt solid var(--edge); }
.lists p > :not(:first-child) { flex: none; }
.lists p > :last-child { margin-left: auto; }
.lists .muted { font-size: 8pt; }
footer { display: flex; justify-content: space-between; gap: 12pt; margin-top: auto; padding-top: var(--section-gap); font-size: 8pt; }
`;

export const SPACING_STYLES = {
  regular: markup`body { --hero-height: 132pt; --section-gap: 13pt; --row-padding: 3pt; }`,
  compact: markup`body { --hero-height: 112pt; --section-gap: 8pt; --row-padding: 1.5pt; }`,
};
