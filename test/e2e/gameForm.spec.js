import { savePlayer } from '../../src/services/playerService';
import { seedLiveSession } from '../support/factories';
import {
  chooseRadio,
  fillFields,
  getButton,
  getTableCell,
  getTextbox,
  getVisibleText,
  openApp,
  openTab,
  pressButton,
  pressDialogButton,
  simulateFullDisk,
} from './support/app';
import { expect, test } from './support/fixtures';
import { chooseOption, createGameSeeder, getFigure, openCoachGame, openNewGameForm } from './support/games';

const createPlayerSeeder = (position) => (context) =>
  savePlayer(context, { firstName: 'Maya', lastName: 'Grant', position });

test('Acceptance 2: 3 goals, 2 assists and 6 shots show 5 points and 50% shooting', async ({ page }) => {
  await openNewGameForm(page, 'Game', createPlayerSeeder('attack'));
  await pressButton(page, 'Enter stats');
  await fillFields(page, { Goals: 3, Assists: 2, Shots: 6 });
  await pressButton(page, 'Save');
  await expect(getFigure(page, 'Points: 5')).toBeVisible();
  await expect(getFigure(page, 'Shooting: 50%')).toBeVisible();
});

test('Acceptance 3: 10 saves of 12 with 2 allowed in 60 minutes show 83% and a GAA of 2.00', async ({ page }) => {
  await openNewGameForm(page, 'Game');
  await chooseOption(page, 'Player', '#1 José Reyes');
  await openTab(page, 'Stats');
  await fillFields(page, { Saves: 10, 'Shots faced (on goal)': 12, 'Goals allowed': 2, Minutes: 60 });
  await pressButton(page, 'Save');
  await expect(getFigure(page, 'Save %: 83%')).toBeVisible();
  await expect(getFigure(page, 'GAA per 60 minutes: 2.00')).toBeVisible();
});

test('Acceptance 4: 4 goals on 3 shots block the save with an error', async ({ page }) => {
  await openNewGameForm(page, 'Game', createPlayerSeeder('attack'));
  await openTab(page, 'Stats');
  await fillFields(page, { Goals: 4, Shots: 3 });
  await pressButton(page, 'Save');
  await expect(page.getByRole('alert')).toHaveText([
    /^Goals cannot exceed shots/,
    /Maya Grant: Goals cannot exceed shots/,
  ]);
  await pressButton(page, 'Back');
  await pressDialogButton(page, 'Discard draft');
  await expect(getVisibleText(page, 'No games yet – add your first game.')).toBeVisible();
});

test('Acceptance 7: live history disables removing a tracked player, and the venue stays editable', async ({
  page,
}) => {
  await openCoachGame(page, seedLiveSession);
  await pressButton(page, 'Edit');
  await fillFields(page, { Venue: 'Pines Park' });
  await openTab(page, 'Players');
  await expect(getButton(page, 'Remove #22 Grant')).toBeDisabled();
  await pressButton(page, /^#22 Grant/);
  await expect(page.getByRole('radio', { name: 'Goalkeeper' })).toBeDisabled();
  await pressButton(page, 'Save');
  await expect(getVisibleText(page, /· Pines Park$/)).toBeVisible();
});

test('Game form: a missing player is created without losing the form', async ({ page }) => {
  await openApp(page);
  await pressButton(page, 'New Game');
  await fillFields(page, { Opponent: 'Lakeview' });
  await openTab(page, 'Stats');
  await fillFields(page, { Assists: 2 });
  await pressButton(page, 'Save');
  await expect(getVisibleText(page, 'Choose a player.')).toBeVisible();
  await pressButton(page, 'New Player');
  await fillFields(page, { 'First name': 'Maya' });
  await pressButton(page, 'Save');
  await expect(page.getByRole('option', { name: 'Maya', selected: true })).toBeAttached();
  await pressButton(page, 'Save');
  await expect(page.getByRole('heading', { name: 'vs Lakeview' })).toBeVisible();
  await expect(getFigure(page, 'Assists: 2')).toBeVisible();
});

test('Game form: a coach enters stats by column, by player and on the Team line', async ({ page }) => {
  await openNewGameForm(page, 'Coach');
  await pressButton(page, '5 players');
  await pressButton(page, 'Add Team line');
  await pressButton(page, 'Remove #18 Silva');
  await page.getByRole('checkbox', { name: 'Did not play, #30 Shaw' }).click();
  await pressButton(page, /^#22 Grant/);
  await fillFields(page, { Shots: 4, Goals: 1 });
  await openTab(page, 'Turnovers');
  await pressButton(page, 'Increase Turnovers, #3 Patel');
  await fillFields(page, { 'Turnovers, Team': 2 });
  await pressButton(page, 'Save');

  await expect(getTableCell(page, '#22 Grant', 'Shooting %')).toHaveText('25%');
  await expect(getTableCell(page, 'Total', 'Turnovers')).toHaveText('3');
  await expect(page.getByRole('row', { name: /Silva|Shaw/ })).toHaveCount(0);
  await expect(getVisibleText(page, '#30 Shaw')).toBeVisible();
});

test('Game form: events that match the score give the score by period', async ({ page }) => {
  await openNewGameForm(page, 'Coach');
  await fillFields(page, { Opponent: 'Lakeview', 'Our score': 1, 'Their score': 1 });
  await openTab(page, 'Events');
  await pressButton(page, 'Add event');
  await chooseRadio(page, 'Lakeview');
  await pressDialogButton(page, 'Add');
  await pressButton(page, 'Add event');
  await chooseOption(page, 'Period', 'Q3');
  await chooseOption(page, 'Player', '#22 Grant');
  await fillFields(page, { 'Minutes left': 12, 'Seconds left': 42 });
  await expect(page.getByRole('alert')).toHaveText('Enter a time from 0:00 to 12:00.');
  await fillFields(page, { 'Minutes left': 7 });
  await pressDialogButton(page, 'Add');
  await pressButton(page, 'Save');

  await expect(getTableCell(page, 'Hawks', 'Q3')).toHaveText('1');
  await expect(getTableCell(page, 'Lakeview', 'Q1')).toHaveText('1');
  await openTab(page, 'Events');
  await expect(getVisibleText(page, 'Goal · #22 Grant')).toBeVisible();
  await expect(getVisibleText(page, '7:42')).toBeVisible();
});

test('Game form: a correction adds a player, reassigns a goal and removes a timeout', async ({ page }) => {
  await openCoachGame(
    page,
    createGameSeeder({ lines: [{ playerId: 'grant' }], events: [{ playerId: 'grant' }, { type: 'timeout' }] }),
  );
  await pressButton(page, 'Edit');
  await openTab(page, 'Players');
  await pressButton(page, 'Add players');
  await page.getByRole('checkbox', { name: '#3 Dev Patel' }).click();
  await pressDialogButton(page, 'Add 1 player');
  await openTab(page, 'Events');
  await pressButton(page, 'Remove Timeout at Q1 12:00');
  await pressButton(page, 'Edit Goal at Q1 12:00');
  await chooseOption(page, 'Player', '#3 Patel');
  await pressDialogButton(page, 'Done');
  await pressButton(page, 'Save');

  await expect(getTableCell(page, '#3 Patel', 'Goals')).toHaveText('0');
  await openTab(page, 'Events');
  await expect(getVisibleText(page, /^(Goal|Timeout) · /)).toHaveText(['Goal · #3 Patel']);
});

test('Game form: a prompt starts a heading in the notes', async ({ page }) => {
  await openCoachGame(page, createGameSeeder());
  await openTab(page, 'Notes');
  await pressButton(page, 'Add notes');
  await pressButton(page, 'Rides');
  await page.keyboard.type('Ten-man worked');
  await pressButton(page, 'Save');
  await expect(page.getByRole('heading', { name: 'Game notes' })).toBeVisible();
  await expect(getVisibleText(page, 'Rides: Ten-man worked')).toBeVisible();
});

test('Game form: an unsaved game survives a restart as a draft, and then saves as one game', async ({ page }) => {
  const countJournalEntries = () =>
    page.evaluate(
      async () =>
        (await window.previewDevice.files.listFiles('journal')).filter((name) => name.endsWith('.json')).length,
    );
  await openApp(page);
  await openTab(page, 'Coach');
  await pressButton(page, 'New Game');
  await fillFields(page, { Opponent: 'Lakeview' });
  await expect.poll(countJournalEntries).toBe(1);

  await page.reload();
  await openTab(page, 'Coach');
  await pressButton(page, /^Lakeview, .*Draft$/);
  await getButton(page, 'Save').evaluate((button) => [button.click(), button.click()]);
  await expect(getButton(page, /^Lakeview, /)).toHaveText([/No score yet/]);
});

test('Game form: leaving a new game offers to keep the draft', async ({ page }) => {
  await openNewGameForm(page, 'Game');
  await fillFields(page, { Opponent: 'Lakeview' });
  await openTab(page, 'Stats');
  await fillFields(page, { Goals: 4 });
  await pressButton(page, 'Back');
  await pressDialogButton(page, 'Keep draft');
  await pressButton(page, /^Lakeview, .*Draft$/);
  await openTab(page, 'Stats');
  await expect(getTextbox(page, 'Goals')).toHaveValue('4');
});

test('Game form: a form that waits for Retry accepts no further edit', async ({ page }) => {
  await openCoachGame(page, createGameSeeder());
  await pressButton(page, 'Edit');
  await fillFields(page, { Venue: 'Pines Park' });
  await simulateFullDisk(page);
  await pressButton(page, 'Save');
  await expect(getButton(page, 'Retry')).toBeVisible();
  await fillFields(page, { Venue: 'Hawk Field' });
  await expect(getTextbox(page, 'Venue')).toHaveValue('Pines Park');
});

test('Dialogs: a double tap on a menu button opens one dialog', async ({ page }) => {
  await openCoachGame(page, createGameSeeder());
  await getButton(page, 'Game options').evaluate((button) => [button.click(), button.click()]);
  await expect(page.getByRole('dialog', { includeHidden: true })).toHaveCount(1);
});

test('Game form: leaving an edited game asks first', async ({ page }) => {
  await openCoachGame(page, createGameSeeder());
  await pressButton(page, 'Edit');
  await fillFields(page, { Opponent: 'Lakeview' });
  await pressButton(page, 'Back');
  await pressDialogButton(page, 'Discard');
  await expect(page.getByRole('heading', { name: 'vs Northgate' })).toBeVisible();
});

test('Game form: a new coach adds a team and 25 players, and continues to live setup', async ({ page }) => {
  const rosterText = Array.from(
    { length: 25 },
    (_, index) => `${index + 1} Sam Lund${String.fromCharCode(97 + index)}`,
  ).join('\n');
  await openApp(page);
  await openTab(page, 'Coach');
  await pressButton(page, 'New Game');
  await fillFields(page, { Opponent: 'Lakeview' });
  await pressButton(page, 'New Team');
  await fillFields(page, { 'Team name': 'Hawks' });
  await pressButton(page, 'Save & add roster');
  await fillFields(page, { 'One player per line': rosterText });
  await pressButton(page, 'Review');
  await pressButton(page, 'Add 25 players');
  await expect(getButton(page, '25 players')).toBeVisible();
  await pressButton(page, 'Save & Continue');
  await expect(getVisibleText(page, 'Hawks vs Lakeview')).toBeVisible();

  await pressButton(page, 'Back');
  await expect(getButton(page, /^Lakeview, .*No score yet$/)).toBeVisible();
});
