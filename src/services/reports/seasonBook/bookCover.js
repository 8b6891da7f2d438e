import { formatJerseyAndPosition } from '../../../models/player';
import { describeStats } from '../../../models/season/seasonLabels';
import { formatCount, joinParts } from '../../../utils/text';
import { markup } from '../markup';
import { BRAND, readImageDataUri } from '../pdfDocument';
import { renderHero, renderHeroFacts, renderHeroTitle } from '../pdfHero';
import { listStatsHighlights } from '../pdfHighlights';
import { formatDateRange } from '../reportedStats';

const FACT_COUNT = 3;

async function renderCoverImage(context, { player, team }) {
  const photoUri = await readImageDataUri(context, player?.photoUri);
  if (photoUri) return markup`<img class="photo" src="${photoUri}" alt="">`;
  const logoUri = await readImageDataUri(context, team?.logoUri);
  return logoUri && markup`<img class="logo" src="${logoUri}" alt="">`;
}

export async function renderCover(context, stats) {
  const { player, totals } = stats;
  const { title, subtitle } = describeStats(stats);
  return renderHero(markup`
    ${await renderCoverImage(context, stats)}
    <p class="eyebrow">Season book</p>
    ${renderHeroTitle(title, { fullSizeLength: 26, maxFontSizePt: 68, minFontSizePt: 26 })}
    <p class="cover-subtitle">${joinParts(subtitle, player && formatJerseyAndPosition(player))}</p>
    ${renderHeroFacts(listStatsHighlights(stats).slice(0, FACT_COUNT))}
    <div class="cover-footer">
      <p class="muted">${joinParts(formatCount(totals.gamesPlayed, 'game'), formatDateRange(stats))}</p>
      ${BRAND}
    </div>`);
}
