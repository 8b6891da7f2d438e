import { seedGame, seedTeam } from '../../support/factories';
import { openApp, openTab, pressButton } from './app';

export const chooseOption = (scope, name, label) =>
  scope.getByRole('combobox', { name, exact: true }).selectOption({ label });

/** Locates a figure by its accessible name, such as "Points: 5". The hero repeats some of the box score's. */
export const getFigure = (scope, name) => scope.getByRole('group', { name, exact: true }).first();

export async function openNewGameForm(page, tabName, seedRecords = seedTeam) {
  await openApp(page, seedRecords);
  await openTab(page, tabName);
  await pressButton(page, 'New Game');
}

/** Opens the detail of the coach game against Northgate that `seedRecords` saves. */
export async function openCoachGame(page, seedRecords) {
  await openApp(page, seedRecords);
  await openTab(page, 'Coach');
  await pressButton(page, /^Northgate, /);
}

export const createGameSeeder = (gameFields) => async (context) =>
  seedGame(context, await seedTeam(context), gameFields);
