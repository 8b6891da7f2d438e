import { seedSampleSeason } from '../../../dev/sample/seedSampleSeason';
import { saveGame } from '../../../src/services/gameService';
import { exportBackupText } from '../../support/backupTransfer';
import { seedLiveSession } from '../../support/factories';
import { seedSeason } from '../../support/seasonFactories';
import { seedEveryCollection } from '../../support/seedEveryCollection';
import { createTestContext } from '../../support/testContext';
import { fillFields, overwriteFile, simulateFullDisk, TABLET_VIEWPORT } from './app';
import { chooseBackupFile } from './backup';

const createFillStep = (valuesByLabel) => (page) => fillFields(page, valuesByLabel);

const createDamageStep = (path) => async (page) => {
  await overwriteFile(page, path, '');
  await page.reload();
};

async function chooseFullBackup(page) {
  const context = createTestContext();
  await seedEveryCollection(context);
  await chooseBackupFile(page, await exportBackupText(context));
}

const grantContactsAccess = (page) => page.once('dialog', (dialog) => dialog.accept());

async function seedUnusualGames(context) {
  const game = { opponent: 'Northgate', date: '2020-04-10', lines: [{ playerId: 'grant', goals: 1, shots: 2 }] };
  await seedSeason(context, [game, { ...game, mode: 'individual' }]);
  await saveGame(context, { mode: 'coach', opponent: 'Bayport' });
}

const LIVE_SETUP_OPTIONS = {
  onePlayer: { team: { playerCount: 1 }, game: { mode: 'individual' } },
  threePlayers: { team: { playerCount: 3, discipline: 'girls' } },
};

/**
 * Every screen, tab, dialog and drawer, by area. An area is one walk through the app, on a small phone unless it
 * sets `viewport`. Each state is `[routeName, description, ...steps]`, where the steps lead on from the previous state.
 * A step is the accessible name of a control to press, or a function of the page.
 */
export const SCREEN_AREAS = {
  'an empty app': {
    states: [
      ['Game', 'list'],
      ['GameForm', 'error', 'New Game', 'Save'],
      ['LiveStart', 'no games', 'Back', 'Live Scoring'],
      ['Coach', 'list', 'Back', 'Coach'],
      ['GameForm', 'no players', 'New Game', 'Players'],
      ['Tactics', 'list', 'Back', 'Tactics'],
      ['Stats', 'no stats', 'Stats'],
      ['PlayerList', 'list', 'More', 'Players'],
      ['TeamList', 'list', 'Back', 'Teams'],
      ['ContactList', 'list', 'Back', 'Contacts'],
      ['AwardList', 'list', 'Back', 'Awards'],
      ['AwardForm', 'errors', 'New Award', 'Save'],
    ],
  },
  games: {
    seedRecords: seedSampleSeason,
    states: [
      ['Game', 'list'],
      ['GameDetail', 'one player', /^Valley Vipers/],
      ['GameForm', 'one player', 'Edit'],
      ['Coach', 'list', 'Back', 'Back', 'Coach'],
      ['GameDetail', 'box score', /^Lakeview/],
      ['GameDetail', 'events', 'Events'],
      ['ShotChart', 'locked', 'Shots', 'Season shot chart'],
      ['Pro', 'offer', 'See what Pro adds'],
      ['Pro', 'nothing to restore', 'Restore purchase'],
      ['GameDetail', 'shots', 'Back', 'Back'],
      ['GameDetail', 'notes', 'Notes'],
      ['GameDetail', 'report dialog', 'PDF report'],
      ['GameDetail', 'share menu', 'Cancel', 'Share'],
      ['GameDetail', 'options menu', 'Cancel', 'Game options'],
      ['GameDetail', 'delete confirmation', 'Delete game'],
      ['GameForm', 'details', 'Cancel', 'Edit'],
      ['GameForm', 'lineup', 'Players'],
      ['GameForm', 'goalkeepers', 'In goal'],
      ['GameForm', 'counter', 'Goals'],
      ['GameForm', 'events', 'Events'],
      ['GameForm', 'event dialog', 'Add event'],
      ['GameForm', 'notes', 'Cancel', 'Notes'],
    ],
  },
  'live scoring with a roster': {
    seedRecords: seedSampleSeason,
    states: [
      ['LiveStart', 'list', 'Coach', 'Live Scoring'],
      ['LiveSetup', 'form', /^Cedar Ridge/],
      ['LiveScoring', 'pad', 'Back', /^Resume vs /],
      ['LiveScoring', 'assist prompt', /^#22 /, 'Assisted goal'],
      ['LiveScoring', 'penalty dialog', /^#7 /, 'Penalty'],
      ['LiveScoring', 'penalty timer', '1 minute', 'Team'],
      ['LiveScoring', 'more stats dialog', 'More'],
      ['LiveScoring', 'goalkeeper dialog', 'Cancel', /^In goal/],
      ['LiveScoring', 'game menu', 'Cancel', 'Game menu'],
      ['LiveScoring', 'clock dialog', 'Set clock'],
      ['LiveScoring', 'new player dialog', 'Cancel', 'Game menu', 'Add a late arrival', 'New Player'],
      ['LiveScoring', 'timeline drawer', 'Cancel', 'Timeline'],
      ['LiveScoring', 'event dialog', /, Penalty, /],
      ['LiveScoring', 'length dialog', 'Change length'],
      ['LiveScoring', 'box score drawer', 'Cancel', 'Box score'],
      ['LiveApply', 'preview', 'Back to scoring', 'Apply to match stats'],
      ['LiveHistory', 'list', 'Confirm and apply', 'Live history'],
      ['LiveScoring', 'applied session', 'Review'],
    ],
  },
  'live scoring with three players': {
    seedRecords: (context) => seedLiveSession(context, LIVE_SETUP_OPTIONS.threePlayers),
    states: [
      ['LiveScoring', 'pads', /^Resume vs /],
      ['LiveScoring', 'card dialog', 'Card'],
      ['LiveScoring', 'location prompt', 'Cancel', 'Game menu', 'Track shot locations', 'Shot missed'],
      ['LiveScoring', 'zone buttons', 'Choose a zone'],
      ['LiveScoring', 'location dialog', 'Skip', 'Timeline', /, Shot missed, /, 'Add location'],
      ['LiveScoring', 'tie prompt', 'Cancel', 'Back to scoring', 'Game menu', 'End game', 'Played to the end'],
      ['LiveScoring', 'overtime dialog', 'Overtime'],
    ],
  },
  'storage failures': {
    seedRecords: (context) => seedLiveSession(context, LIVE_SETUP_OPTIONS.onePlayer),
    states: [
      ['LiveScoring', 'failed save', /^Resume vs /, simulateFullDisk, 'Ground ball'],
      [
        'LiveScoring',
        'failed load',
        (page) => page.reload(),
        createDamageStep('collections/liveActions.json'),
        /^Resume vs /,
      ],
      ['Game', 'unreadable collection', createDamageStep('collections/games.json')],
      ['Game', 'unreadable save', createDamageStep('journal/0000009999.json')],
    ],
  },
  tactics: {
    seedRecords: seedSampleSeason,
    states: [
      ['Tactics', 'plays', 'Tactics'],
      ['NewPlay', 'templates', 'New Play'],
      ['PlayEditor', 'board', /^2-3-1 alley dodge/],
      ['PlayEditor', 'note dialog', 'Edit note for step 1'],
      ['PlayEditor', 'options menu', 'Done', 'Play options'],
      ['PlayEditor', 'rename dialog', 'Rename'],
      ['PlayEditor', 'selected item', 'Cancel', 'Play options', 'Select from a list', /^Player/],
      ['PlayEditor', 'selected line', 'Play options', 'Select from a list', 'Run line'],
      ['PlayPreview', 'step', 'Deselect', 'Preview'],
      ['PlayEditor', 'blank full field', 'Back', 'Back', 'New Play', 'Full field'],
      ['Tactics', 'packets', 'Back', 'Packets'],
      ['PacketDetail', 'plays', /^Game-day plan/],
      ['PacketDetail', 'play checklist', 'Add plays'],
      ['PacketForm', 'form', 'Cancel', 'Edit'],
    ],
  },
  stats: {
    seedRecords: seedSampleSeason,
    isPro: true,
    states: [
      ['Stats', 'leaders', 'Stats'],
      ['Stats', 'ranking dialog', 'See all: Points'],
      ['PlayerStats', 'game log', /^Rank 1, /],
      ['PlayerStats', 'charts', 'Charts'],
      ['PlayerStats', 'career', 'Career'],
      ['Stats', 'sheet', 'Back', 'Sheet'],
      ['Stats', 'games', 'Games'],
      ['Stats', 'charts', 'Charts', 'Show Goal margin as a table'],
      ['Stats', 'season filter', /^Season: /],
      ['Stats', 'player filter', 'Cancel', /^Player: /],
      ['ShotChart', 'zones', 'Cancel', 'Season shot chart'],
      ['Pro', 'unlocked', 'Back', 'More', 'Pro'],
    ],
  },
  'unusual games': {
    seedRecords: seedUnusualGames,
    states: [
      ['Stats', 'duplicate notice', 'Stats'],
      ['DuplicateGames', 'list', 'Review'],
      ['GameDetail', 'no players', 'Back', 'Coach', /^Bayport/],
      ['LiveSetup', 'no players', 'Start Live Scoring'],
    ],
  },
  'players and teams': {
    seedRecords: seedSampleSeason,
    states: [
      ['PlayerList', 'list', 'More', 'Players'],
      ['PlayerForm', 'errors', 'New Player', 'Save'],
      ['PlayerDetail', 'profile', 'Back', (page) => page.getByRole('searchbox').fill('Grant'), /^Miles Grant/],
      ['PlayerDetail', 'contact menu', /^Options for Marcus/],
      ['PlayerDetail', 'contact picker', 'Cancel', 'Add contact', 'Link existing contact'],
      ['PlayerDetail', 'games', 'Cancel', 'Games'],
      ['TeamList', 'list', 'Back', 'Back', 'Teams'],
      ['TeamForm', 'form', 'New Team'],
      ['TeamDetail', 'roster', 'Back', /^Riverside Hawks/],
      ['TeamDetail', 'player checklist', 'Add player', 'Existing players'],
      ['RosterImport', 'source', 'Cancel', 'Import roster'],
      ['RosterImport', 'review', createFillStep({ 'One player per line': '6 Kai Moss A\n9 Theo Marsh' }), 'Review'],
      ['RosterImport', 'row dialog', /^Correct #9/],
      ['TeamDetail', 'games', 'Cancel', /^Add \d player/, 'Games'],
      ['TeamDetail', 'contacts', 'Contacts'],
      ['TeamDetail', 'awards', 'Awards'],
      ['NewSeason', 'form', 'Team options', 'New Season'],
    ],
  },
  more: {
    seedRecords: seedSampleSeason,
    states: [
      ['More', 'menu', 'More'],
      ['ContactList', 'list', 'Contacts'],
      ['ContactForm', 'import review', grantContactsAccess, 'Import from address book'],
      ['ContactDetail', 'detail', 'Save', /^Anika Patel/],
      ['AwardList', 'list', 'Back', 'Back', 'Awards'],
      ['AwardDetail', 'detail', /^River Cup/],
      ['AwardImages', 'viewer', 'View image 1 of 2'],
      ['AwardForm', 'form', 'Back', 'Edit'],
      ['Appearance', 'options', 'Back', 'Back', 'Back', 'Appearance'],
      ['Help', 'topic', 'Back', 'Help', 'Scoring a game live'],
      ['About', 'privacy', 'Back', 'About'],
      ['Licenses', 'list', 'Open-source licenses'],
      ['Licenses', 'license dialog', '@babel/runtime'],
      ['Backup', 'status', 'OK', 'Back', 'Back', 'Backup & Import'],
      ['Backup', 'import preview', chooseFullBackup],
      ['Backup', 'import result', 'Import'],
    ],
  },
  'a tablet': {
    seedRecords: seedSampleSeason,
    viewport: TABLET_VIEWPORT,
    states: [
      ['Game', 'list and detail'],
      ['Coach', 'list and detail', 'Coach', /^Lakeview/],
      ['LiveScoring', 'pad and side pane', /^Resume vs /],
      ['Tactics', 'plays and board', 'Back', 'Tactics'],
      ['PlayPreview', 'step', 'Preview'],
      ['Tactics', 'packets and detail', 'Back', 'Packets'],
      ['Stats', 'leaders', 'Stats'],
      ['PlayerList', 'list and detail', 'More', 'Players'],
      ['TeamList', 'list and detail', 'Back', 'Teams'],
      ['ContactList', 'list and detail', 'Back', 'Contacts'],
      ['AwardList', 'list and detail', 'Back', 'Awards'],
    ],
  },
  'the watch': {
    isWatch: true,
    seedRecords: seedLiveSession,
    states: [
      ['Home', 'list'],
      ['Players', 'list', 'Players'],
      ['Player', 'form', /^#1 Reyes/],
      ['Player', 'menu', /^Role/],
      ['Player', 'delete confirmation', 'Back', 'Delete player'],
      ['Jersey', 'dial', 'Cancel', /^Jersey/],
      ['PlayerPicker', 'players', 'Back', 'Back', 'Back', 'Live', '#22 Grant'],
      ['LiveSetup', 'form', /^Continue/],
      ['LiveDial', 'one player', /^Start scoring/],
      ['LiveMenu', 'menu', 'Menu'],
      ['LiveDial', 'five players', 'Home', /^Resume.*Northgate/],
      ['PlayerDial', 'actions', '#22 Grant'],
      ['LiveStats', 'list', 'Goal', '#3 Patel', 'More stats'],
      ['LiveClock', 'form', 'Clear', 'Menu', 'Set clock'],
      ['LiveTimeline', 'list', 'Back', 'Timeline'],
      ['LiveApply', 'preview', 'Back', 'Apply to match stats'],
      ['GameSummary', 'figures', 'Apply', 'Apply'],
      ['LineSummary', 'figures', /^#22 Grant/],
      ['GameEdit', 'form', 'Back', 'Edit'],
      ['LineEdit', 'form', /^#1 Reyes/],
      ['ScoreEdit', 'dial', 'Done', /^Score/],
      ['ScoreEdit', 'failed save', simulateFullDisk, 'Increase Our score'],
    ],
  },
};
