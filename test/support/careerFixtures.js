import { saveAward } from '../../src/services/awardService';
import { saveGame } from '../../src/services/gameService';
import { savePlayer } from '../../src/services/playerService';
import { saveTeam } from '../../src/services/teamService';
import { seedSeason } from './seasonFactories';

const LONG_CAREER_SEASON_COUNT = 12;
export const LONG_CAREER_AWARD_COUNT = 20;

const LONG_TEXT = 'Westmoreland Memorial Consolidated Regional Academy of the Northern Commonwealth';

const LINE_WITH_EVERY_COUNTER = {
  playerId: 'grant',
  goals: 12,
  assists: 11,
  shots: 30,
  shotsSaved: 10,
  groundBalls: 14,
  causedTurnovers: 10,
  turnovers: 10,
  faceoffsWon: 20,
  faceoffsLost: 10,
  drawControls: 12,
  drawsLost: 10,
  freePositionGoals: 10,
  freePositionShots: 12,
  clears: 15,
  clearsFailed: 10,
  saves: 10,
  shotsFaced: 14,
  goalsAllowed: 4,
  minutes: 24,
};

export const seedAward = (context, awardFields) =>
  saveAward(context, { ownerType: 'player', ownerId: 'grant', date: '2027-05-01', ...awardFields });

/** Saves one game in Spring 2026 and two in Spring 2027, with lines for grant, patel and reyes, and grant's award. */
export async function seedShortCareer(context) {
  const createLines = (goals, assists, shots) => [
    { playerId: 'grant', goals, assists, shots, groundBalls: 2 },
    { playerId: 'patel', goals: 1, shots: 4 },
    { playerId: 'reyes', saves: 9, shotsFaced: 14, goalsAllowed: 5, minutes: 48 },
  ];
  await seedSeason(context, [
    { season: 'Spring 2026', date: '2026-04-11', opponent: 'Eastfield', lines: createLines(1, 0, 9) },
    { date: '2027-04-10', opponent: 'Northgate', lines: createLines(4, 2, 5) },
    { date: '2027-04-17', opponent: 'Lakeview', ourScore: 4, overtime: true, lines: createLines(2, 1, 6) },
  ]);
  await savePlayer(context, { id: 'grant', hand: 'left' });
  await seedAward(context, { title: 'All-League First Team' });
}

/** Saves a career for grant that fills every part of the recruiting sheet, with the longest text in each. */
export async function seedLongCareer(context, { seasonCount = LONG_CAREER_SEASON_COUNT, awardTitle = LONG_TEXT } = {}) {
  const games = Array.from({ length: 2 * LONG_CAREER_SEASON_COUNT }, (_, index) => {
    const year = 2027 - (index % seasonCount);
    const date = `${year}-03-${String(index + 1).padStart(2, '0')}`;
    return { season: `Spring ${year}`, date, opponent: LONG_TEXT, lines: [LINE_WITH_EVERY_COUNTER] };
  });
  await seedSeason(context, games);
  // The same game in both modes adds the duplicate warning.
  await saveGame(context, { ...games[0], mode: 'individual', teamId: 'hawks', ourScore: 10, theirScore: 5 });
  await saveTeam(context, { id: 'hawks', name: LONG_TEXT, shortName: '' });
  await savePlayer(context, { id: 'grant', lastName: LONG_TEXT, hand: 'both' });
  for (let index = 0; index < LONG_CAREER_AWARD_COUNT; index += 1) await seedAward(context, { title: awardTitle });
}
