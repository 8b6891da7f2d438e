import { selectTopRows } from '../../models/season/leaders';
import { markup } from './markup';

export const LEADER_STYLES = markup`
.leaders { display: flex; gap: 12pt; font-size: 8.5pt; }
.leaders > div { flex: 1; min-width: 0; max-width: 33%; }
.leaders h3 { margin-bottom: 2pt; border-bottom: 1pt solid var(--text); color: var(--muted); font-size: 0.9em; }
.leaders p { display: flex; justify-content: space-between; gap: 6pt; }
.leaders strong { flex: none; }
`;

const renderLeader = ({ rank, label, text }) =>
  markup`<p class="${rank === 1 && 'first-rank'}"><span>${label}</span> <strong>${text}</strong></p>`;

function renderLeaderboard({ title, minimumText, rows }, leaderCount) {
  const { topRows, omittedTieCount } = selectTopRows(rows, leaderCount);
  return markup`<div>
    <h3>${title}</h3>
    ${topRows.map(renderLeader)}
    ${omittedTieCount > 0 && markup`<p class="muted">${omittedTieCount} more with ${topRows.at(-1).text}</p>`}
    ${minimumText && markup`<p class="muted">${minimumText}</p>`}
  </div>`;
}

/** Renders `leaderboards` side by side, each with its first `leaderCount` rows. */
export function renderLeaderboardRow(leaderboards, { leaderCount }) {
  const columns = leaderboards.map((leaderboard) => renderLeaderboard(leaderboard, leaderCount));
  return markup`<div class="leaders">${columns}</div>`;
}
