import { DEFAULT_FORMAT } from '../../src/models/gameFormat';
import { getYear } from '../../src/models/localDate';
import { getPlayer, savePlayer } from '../../src/services/playerService';
import { saveTeam } from '../../src/services/teamService';
import { getSampleDate } from './getSampleDate';
import { FOLLOWED_PLAYER, HAWKS, HAWKS_ROSTER, STORM, STORM_ROSTER } from './sampleRosters';
import { FOLLOWED_PLAYER_SCHEDULE, HAWKS_SCHEDULE, STORM_SCHEDULE } from './sampleSchedules';
import { seedSampleAwards } from './seedSampleAwards';
import { seedSampleContacts } from './seedSampleContacts';
import { seedSampleGame } from './seedSampleGame';
import { seedSamplePlays } from './seedSamplePlays';

const DAYS_PER_YEAR = 365;

const getGameId = (idPrefix, index) => `${idPrefix}-game-${index + 1}`;

/** A season is named after the year in which it ends, so that one which spans New Year stays whole. */
function getSeason(context, daysAgo) {
  const currentYear = Number(getYear(getSampleDate(context, 0)));
  return String(currentYear - Math.trunc(daysAgo / DAYS_PER_YEAR));
}

async function seedPlayers(context, players) {
  for (const { usage, ...player } of players) await savePlayer(context, player);
}

async function seedSchedule(context, schedule, { idPrefix, mode, teamId, homeField, ...participants }) {
  for (const [index, fixture] of schedule.entries()) {
    const game = {
      id: getGameId(idPrefix, index),
      mode,
      teamId,
      opponent: fixture.opponent,
      date: getSampleDate(context, fixture.daysAgo),
      season: getSeason(context, fixture.daysAgo),
      venue: fixture.venue ?? homeField,
      format: DEFAULT_FORMAT,
      notes: fixture.notes,
    };
    await seedSampleGame(context, { game, fixture, ...participants });
  }
}

async function seedTeamSeason(context, { team, roster, schedule }) {
  await seedPlayers(context, roster);
  await saveTeam(context, { ...team, season: getSeason(context, 0), playerIds: roster.map((player) => player.id) });
  await seedSchedule(context, schedule, {
    idPrefix: team.id,
    mode: 'coach',
    teamId: team.id,
    homeField: team.homeField,
    discipline: team.discipline,
    roster,
    trackedPlayers: roster,
  });
}

async function seedFollowedPlayer(context) {
  await seedPlayers(context, [FOLLOWED_PLAYER]);
  await seedSchedule(context, FOLLOWED_PLAYER_SCHEDULE, {
    idPrefix: FOLLOWED_PLAYER.id,
    mode: 'individual',
    teamId: null,
    homeField: 'Memorial Park',
    discipline: 'girls',
    // The other players only fill the generated lineup; none of their actions is recorded.
    roster: [FOLLOWED_PLAYER, ...STORM_ROSTER],
    trackedPlayers: [FOLLOWED_PLAYER],
  });
}

/** Adds the fictional sample records, dated back from the device's today. Does nothing if they were added before. */
export async function seedSampleSeason(context) {
  if (await getPlayer(context, FOLLOWED_PLAYER.id)) return;
  await seedFollowedPlayer(context);
  await seedTeamSeason(context, { team: STORM, roster: STORM_ROSTER, schedule: STORM_SCHEDULE });
  await seedTeamSeason(context, { team: HAWKS, roster: HAWKS_ROSTER, schedule: HAWKS_SCHEDULE });
  await seedSampleContacts(context);
  await seedSampleAwards(context);
  const upcomingIndex = HAWKS_SCHEDULE.findIndex((fixture) => fixture.entry === 'upcoming');
  await seedSamplePlays(context, { gameId: getGameId(HAWKS.id, upcomingIndex) });
}
