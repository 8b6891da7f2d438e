import { seedTeam } from '../../support/factories';
import { openApp, openMoreItem, pressButton } from './app';

/** Opens the detail of the team that seedTeam saves with `options`. */
export async function openSeededTeam(page, options) {
  await openApp(page, (context) => seedTeam(context, options));
  await openMoreItem(page, 'Teams');
  await pressButton(page, /^Riverside Hawks/);
}
