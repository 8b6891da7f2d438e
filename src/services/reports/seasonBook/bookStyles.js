import { markup } from '../markup';
import { CHART_STYLES } from '../pdfChart';
import { HERO_STYLES } from '../pdfHero';
import { LEADER_STYLES } from '../pdfLeaders';

// The cover's height follows its width, so that it also fits on iOS, which lays a page out about 7% larger.
export const SEASON_BOOK_STYLES = markup`${HERO_STYLES}${CHART_STYLES}${LEADER_STYLES}
.hero { aspect-ratio: 540 / 710; }
.hero-mark { width: 58%; }
.hero-content { flex-direction: column; justify-content: flex-end; padding: 40pt; }
.hero img { width: 132pt; height: 132pt; margin-bottom: auto; border-radius: 16pt; background: #ffffff; }
.hero .logo { padding: 10pt; object-fit: contain; }
.hero .photo { object-fit: cover; object-position: 50% 25%; }
.hero .eyebrow { padding-bottom: 6pt; font-size: 13pt; }
.cover-subtitle { padding: 12pt 0 26pt; font-size: 19pt; }
.hero-facts { gap: 40pt; padding: 18pt 0 30pt; border-top: 1pt solid #475569; }
.hero-facts .muted { font-size: 11pt; }
.hero-facts .numeric { font-size: 40pt; line-height: 1.05; }
.cover-footer { display: flex; justify-content: space-between; gap: 12pt; }

section + section:not(.new-page) { margin-top: 26pt; }
.chart-heading h2 { padding-top: 9pt; }
.chapter-title { padding: 0 0 4pt; border-bottom: 2pt solid var(--text); font-size: 26pt; line-height: 1.1; }
.highlights div { max-width: none; padding: 6pt 8pt; border: none; background: var(--tint); }
.highlights .numeric { font-size: 20pt; }
.results th, .results td { padding-top: 3pt; padding-bottom: 3pt; }

.leaders { gap: 18pt; padding-top: 16pt; font-size: 9.5pt; }
.leaders > div { max-width: calc((100% - 36pt) / 3); }
.leaders h3 { margin-bottom: 3pt; padding-bottom: 2pt; color: var(--text); font-size: 11pt; }
.leaders p { align-items: baseline; padding: 1pt 5pt; }
.leaders .first-rank { margin-bottom: 2pt; padding: 3pt 5pt; border-radius: 4pt; background: var(--tint); font-size: 11pt; }
.leaders .first-rank strong { color: var(--accent); }
.leaders .muted { font-size: 7.5pt; }

.game { padding-top: 14pt; }
.game-header { display: flex; align-items: center; gap: 12pt; padding: 5pt 8pt; border-radius: 6pt; background: #e2e8f0; }
.game-header .numeric { flex: none; font-size: 22pt; line-height: 1.1; }
.game-header h3 { font-size: 12pt; line-height: 1.15; }
.game-titles { flex: 1; min-width: 0; }
.game-periods { flex: 0 0 42%; --tint: transparent; }
.game th, .game td { padding-top: 0.5pt; padding-bottom: 0.5pt; }
.game > .unsplit { padding-top: 5pt; }
`;
