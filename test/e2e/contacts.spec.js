import { GRANT, seedContacts, seedTeamWithContacts } from '../support/contactFactories';
import { seedTeam } from '../support/factories';
import {
  chooseRadio,
  fillFields,
  getButton,
  getTextbox,
  getVisibleText,
  openApp,
  openMoreItem,
  openTab,
  pressButton,
  pressDialogButton,
  TABLET_VIEWPORT,
} from './support/app';
import { expect, test } from './support/fixtures';

async function openPlayer(page, seedRecords) {
  await openApp(page, seedRecords);
  await openMoreItem(page, 'Players');
  await pressButton(page, /^Miles Grant/);
}

async function openContactList(page, seedRecords) {
  await openApp(page, seedRecords);
  await openMoreItem(page, 'Contacts');
}

async function chooseLinkAction(page, contactName, actionLabel) {
  await pressButton(page, `Options for ${contactName}`);
  await pressDialogButton(page, actionLabel);
}

/** The preview's permission prompt is a browser confirm box. */
async function importContact(page, { isAllowed }) {
  page.once('dialog', (dialog) => (isAllowed ? dialog.accept() : dialog.dismiss()));
  await pressButton(page, 'Import from address book');
}

/** Presses the button and resolves to the browser alert with which the preview stands in for another app. */
async function captureAlert(page, buttonName) {
  await expect(getButton(page, buttonName)).toBeVisible();
  const message = page.waitForEvent('dialog').then(async (dialog) => {
    await dialog.dismiss();
    return dialog.message();
  });
  await pressButton(page, buttonName);
  return message;
}

function expectLinkedContacts(page, expectedLabels) {
  const rows = getButton(page, /, (Primary|Secondary \d+)$/);
  return expect
    .poll(() => rows.evaluateAll((elements) => elements.map((row) => row.ariaLabel)))
    .toEqual(expectedLabels);
}

test('Acceptance 8: a promoted contact is primary, and the former primary is the first secondary', async ({ page }) => {
  await openPlayer(page, async (context) => {
    await seedTeam(context);
    await seedContacts(context, GRANT, ['Ana', 'Ben']);
  });
  await expectLinkedContacts(page, ['Ana, Primary', 'Ben, Secondary 1']);
  await chooseLinkAction(page, 'Ben', 'Promote to primary');
  await expectLinkedContacts(page, ['Ben, Primary', 'Ana, Secondary 1']);
});

test('Acceptance 9: a deleted player’s contact is still in the Contacts list', async ({ page }) => {
  await openPlayer(page, seedTeamWithContacts);
  await pressButton(page, 'Delete player');
  await pressDialogButton(page, 'Delete');
  await expect(getButton(page, 'New Player')).toBeVisible();
  await pressButton(page, 'Back');
  await pressButton(page, 'Contacts');
  await expect(getButton(page, 'Ana, (202) 555-0100')).toBeVisible();
});

test('Acceptance 12: importing without the contacts permission advises manual entry', async ({ page }) => {
  await openPlayer(page, seedTeam);
  await pressButton(page, 'Add contact');
  await importContact(page, { isAllowed: false });
  await expect(getVisibleText(page, 'Allow contacts access in Settings or enter manually.')).toBeVisible();

  await pressDialogButton(page, 'Enter manually');
  await fillFields(page, { Name: 'Renee Grant' });
  await pressButton(page, 'Save');
  await expectLinkedContacts(page, ['Renee Grant, Primary']);
});

test('Contacts: the denial message opens Settings', async ({ page }) => {
  await openContactList(page);
  await importContact(page, { isAllowed: false });
  expect(await captureAlert(page, 'Open Settings')).toContain('Settings app');
});

test('Contacts: the row menu moves, swaps and unlinks', async ({ page }) => {
  await openPlayer(page, seedTeamWithContacts);
  await chooseLinkAction(page, 'Cam', 'Move up');
  await expectLinkedContacts(page, ['Ana, Primary', 'Cam, Secondary 1', 'Ben, Secondary 2']);
  await chooseLinkAction(page, 'Ana', 'Move down');
  await expectLinkedContacts(page, ['Cam, Primary', 'Ana, Secondary 1', 'Ben, Secondary 2']);
  await chooseLinkAction(page, 'Cam', 'Swap with…');
  await pressDialogButton(page, 'Ben');
  await expectLinkedContacts(page, ['Ben, Primary', 'Ana, Secondary 1', 'Cam, Secondary 2']);
  await chooseLinkAction(page, 'Ben', 'Unlink');
  await expect(page.getByRole('dialog')).toContainText('Ben stays in Contacts. Ana becomes primary.');
  await pressDialogButton(page, 'Unlink');
  await expectLinkedContacts(page, ['Ana, Primary', 'Cam, Secondary 1']);
});

test('Contacts: a team links a player’s contact, which then lists both', async ({ page }) => {
  await openApp(page, seedTeamWithContacts);
  await openMoreItem(page, 'Teams');
  await pressButton(page, /^Riverside Hawks/);
  await openTab(page, 'Contacts');
  await pressButton(page, 'Add contact');
  await pressDialogButton(page, 'Link existing contact');
  await pressDialogButton(page, 'Cam, Miles Grant');
  await pressButton(page, 'Cam, Primary');
  await expect(getButton(page, 'Miles Grant')).toContainText('Secondary 2');
  await expect(getButton(page, 'Riverside Hawks')).toContainText('Primary');
});

test('Contacts: Call, Text and Email open the matching app', async ({ page }) => {
  await openPlayer(page, seedTeamWithContacts);
  expect(await captureAlert(page, 'Call Ana')).toContain('tel:2025550100');
  expect(await captureAlert(page, 'Text Ana')).toContain('sms:2025550100');
  expect(await captureAlert(page, 'Email Ana')).toContain('mailto:ana@example.com');
});

test('Contacts: importing the same person twice keeps one copy, with the chosen number', async ({ page }) => {
  await openContactList(page);
  await importContact(page, { isAllowed: true });
  await chooseRadio(page, '(202) 555-0178');
  await pressButton(page, 'Save');
  await importContact(page, { isAllowed: true });
  await expect(page.getByText('Dana Lund is already in Contacts.')).toBeVisible();
  await pressButton(page, 'Save');
  await expect(getButton(page, /^Dana Lund/)).toHaveText([/555-0178/]);
});

test('Contacts: an invalid email address shows its error on Save, not while typing', async ({ page }) => {
  await openContactList(page);
  await pressButton(page, 'New Contact');
  await fillFields(page, { Name: 'Dana', Email: 'dana' });
  await expect(getTextbox(page, 'Email')).toBeFocused();
  await expect(page.getByRole('alert')).toHaveCount(0);
  await pressButton(page, 'Save');
  await expect(page.getByRole('alert').first()).toHaveText('Enter an address like name@example.com.');
});

test('Contacts: deleting a primary contact promotes the next', async ({ page }) => {
  await openPlayer(page, seedTeamWithContacts);
  await pressButton(page, 'Ana, Primary');
  await pressButton(page, 'Delete contact');
  await expect(page.getByRole('dialog')).toContainText('from Miles Grant');
  await pressDialogButton(page, 'Delete');
  await expectLinkedContacts(page, ['Ben, Primary', 'Cam, Secondary 1']);
});

test('Contacts: a tablet edits the contact found by a search, beside the list', async ({ page }) => {
  await page.setViewportSize(TABLET_VIEWPORT);
  await openContactList(page, seedTeamWithContacts);
  await page.getByRole('searchbox', { name: 'Search contacts' }).fill('grant ben');
  await expect(getButton(page, 'Call Ben')).toBeVisible();
  await pressButton(page, 'Edit');
  await fillFields(page, { Relation: 'Father' });
  await pressButton(page, 'Save');
  await expect(getButton(page, 'Ben, Father · Miles Grant')).toBeVisible();
  await expect(getVisibleText(page, 'Father')).toBeVisible();
});
