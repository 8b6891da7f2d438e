import { markup } from './markup';

export const HERO_STYLES = markup`
.hero { position: relative; overflow: hidden; border-radius: 12pt; background: #0f172a; color: #f8fafc; --muted: #cbd5e1; --accent: #fdba74; }
.hero-mark { position: absolute; top: 0; right: 0; }
.hero-content { position: relative; display: flex; height: 100%; }
.hero h1 { font-family: inherit; font-size: inherit; line-height: 1; }
.hero-facts { display: flex; white-space: nowrap; }
`;

const HERO_MARK = markup`<svg class="hero-mark" viewBox="0 0 100 100">
  <circle cx="78" cy="20" r="62" fill="none" stroke="#17326e" stroke-width="20"></circle>
  <circle cx="78" cy="20" r="26" fill="#f97316"></circle>
</svg>`;

/** Renders `content` on the navy surface with the app's mark. The document's styles size the surface and the mark. */
export const renderHero = (content) =>
  markup`<header class="hero">${HERO_MARK}<div class="hero-content">${content}</div></header>`;

/** Renders `title` at `maxFontSizePt` if it has up to `fullSizeLength` characters, and proportionally smaller if more. */
export function renderHeroTitle(title, { fullSizeLength, maxFontSizePt, minFontSizePt }) {
  const fontSizePt = Math.max(minFontSizePt, maxFontSizePt * Math.min(1, fullSizeLength / title.length));
  return markup`<div class="numeric" style="font-size: ${fontSizePt.toFixed(1)}pt"><h1>${title}</h1></div>`;
}

/** `facts` are `{ label, value }`. */
export function renderHeroFacts(facts) {
  const items = facts.map(
    ({ label, value }) => markup`<div><p class="muted">${label}</p><p class="numeric">${value}</p></div>`,
  );
  return markup`<div class="hero-facts">${items}</div>`;
}
