import { PENALTY_COLUMNS } from '../../models/boxScore';
import { FIGURES } from '../../models/figures';

const STAT_MEANINGS = {
  goals: 'Shots that scored. Every goal also counts as a shot.',
  assists: 'Passes that led directly to a goal. A goal has at most one.',
  points: 'Goals plus assists.',
  shots: 'Every attempt to score: goals, saved shots and misses.',
  shotsSaved: 'Our shots that their goalkeeper stopped.',
  shotsOnGoal: 'Goals plus saved shots, in the games where you kept saved shots.',
  shootingPct: 'Goals divided by shots.',
  freePositionShots: 'Shots from a free position in the girls’ game. They also count as shots.',
  freePositionGoals: 'Free-position shots that scored. They also count as goals.',
  groundBalls: 'Loose balls picked up and controlled.',
  causedTurnovers: 'Checks, interceptions and pressure that cost the other team the ball.',
  turnovers: 'Times we lost the ball other than by a shot.',
  clears: 'Times we moved the ball from our defensive end into attack.',
  clearsFailed: 'Clears that the other team’s ride stopped.',
  clearPct: 'Clears divided by all clears tried, in the games where you kept failed clears.',
  faceoffsWon: 'Faceoffs after which our team had the ball. They go to the player who took them.',
  faceoffsLost: 'Faceoffs after which the other team had the ball.',
  faceoffPct: 'Faceoffs won divided by faceoffs taken.',
  drawControls: 'Draws after which this player gained possession.',
  drawsLost: 'Draws that the other team controlled.',
  drawPct: 'Draw controls divided by all draws, in the games where you kept lost draws.',
  possessions: 'Draw controls plus ground balls plus faceoffs won. It is a count, not a time.',
  saves: 'Shots on goal that our goalkeeper stopped.',
  goalsAllowed: 'Goals scored while this player was in goal. An empty-net goal is charged to nobody.',
  shotsFaced: 'Saves plus goals allowed. Shots that miss the goal or hit the pipe do not count.',
  savePct: 'Saves divided by shots faced.',
  gaa: 'Goals-against average: goals allowed times 60, divided by minutes in goal.',
  shutouts: 'Games with time in goal and no goal allowed. A clean spell of relief counts too.',
  penalties: 'Our infractions among the game’s events.',
  penaltyTime: 'The total length of those penalties and cards.',
};

function describeStat([key, text]) {
  const { label, abbreviation } = FIGURES[key] ?? PENALTY_COLUMNS.find((column) => column.key === key);
  return [`${abbreviation}: ${label}`, text];
}

/** Each of `entries` is `[heading, text]`. */
export const HELP_TOPICS = [
  {
    title: 'Getting started',
    icon: 'team',
    entries: [
      [
        'Following one player',
        'Use the Game tab. Tap New Game, add your player, then enter the stats or score the game live.',
      ],
      [
        'Keeping a team’s book',
        'Add the team under More, then paste or import its roster. On the Coach tab, a new game fills in all its players.',
      ],
      [
        'Seeing the season',
        'The Stats tab has leaders, a stat sheet and charts. A game’s own page has its PDF report and a summary to share.',
      ],
    ],
  },
  {
    title: 'Scoring a game live',
    icon: 'live',
    entries: [
      [
        '1. Set up',
        'Tap Live Scoring, then pick a game or make a new one. Check the format, the players and the starting goalkeeper.',
      ],
      [
        '2. Run the clock',
        'Tap the clock to start or pause it, and hold it to correct the time or the period. It keeps running when your phone sleeps.',
      ],
      [
        '3. Tap what happens',
        'Tap a player, then the stat. For an assisted goal, tap the scorer, Assisted goal, then the assister. Save and Their goal go to whoever is in goal. Team takes timeouts, own goals and their penalties.',
      ],
      [
        '4. Fix mistakes',
        'Undo takes back the last tap. For an older one, open the Timeline and tap the event to change or delete it.',
      ],
      [
        '5. Apply',
        'Live totals are provisional. After the game, tap Apply to match stats, check the preview and confirm. Only then do they count in your stats.',
      ],
      ['If the app closes', 'Every tap is saved as you make it. Open Creasebook and tap Resume.'],
    ],
  },
  {
    title: 'Shot locations',
    icon: 'shotChart',
    entries: [
      ['Turning it on', 'Switch on Track shot locations in live setup, or in the game menu once play has started.'],
      [
        'Marking a shot',
        'After each goal, shot or save, tap where it came from, or Skip. The stat counts either way. To add or move a location before you apply, tap the event in the Timeline.',
      ],
      [
        'Seeing the chart',
        'After you apply the game, its page has a Shots tab. With Pro, Stats has a chart of the whole season under Charts.',
      ],
    ],
  },
  { title: 'What each stat means', icon: 'stats', entries: Object.entries(STAT_MEANINGS).map(describeStat) },
  {
    title: 'Plays and packets',
    icon: 'tactics',
    entries: [
      [
        'Drawing a play',
        'On the Tactics tab, start blank or from a template. Place players, then draw runs, passes and shots. A new step starts where the last one’s lines end, and Preview animates them.',
      ],
      [
        'Game-day packets',
        'Add plays to a packet, choose its game and export one PDF with a cover, the roster and every play.',
      ],
    ],
  },
  {
    title: 'Backups and a new phone',
    icon: 'backup',
    entries: [
      [
        'Why back up',
        'Creasebook has no account and no server. If you lose this device or delete the app, a backup is how you get your records back.',
      ],
      [
        'Making a backup',
        'Open More, then Backup & Import, and tap Back up now. Save the file somewhere other than this device. It includes contacts and private notes, so share it with care.',
      ],
      [
        'Moving to a new phone',
        'Back up on the old phone. On the new one, tap Choose backup file and then Import. If you bought Pro, restore it on the Pro screen.',
      ],
      [
        'Importing is safe',
        'An import adds what is missing and keeps the newer copy of each record. It never deletes anything.',
      ],
      [
        'The watch',
        'The watch app keeps its own scorebook. It does not sync with the phone and is not in the phone’s backups.',
      ],
    ],
  },
  {
    title: 'Creasebook Pro',
    icon: 'pro',
    entries: [
      [
        'What it adds',
        'A recruiting sheet for a player, a season book as one PDF, and shot charts across a season. Everything else is free.',
      ],
      ['Buying it', 'Open More, then Pro. You pay once, through your app store, and it then works offline.'],
      ['On another device', 'Sign in to the same store account, open the Pro screen and tap Restore.'],
    ],
  },
];
