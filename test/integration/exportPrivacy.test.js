import { saveContact } from '../../src/services/contactService';
import { savePacket } from '../../src/services/packetService';
import { savePlayer } from '../../src/services/playerService';
import { shareGameReport } from '../../src/services/reports/gameReport';
import { shareGameSummary } from '../../src/services/reports/gameSummary';
import { shareMaxPrepsFile } from '../../src/services/reports/maxPreps';
import { sharePlayerSummary } from '../../src/services/reports/playerSummary';
import { sharePacketPdf } from '../../src/services/reports/playReport';
import { shareRecruitingSheet } from '../../src/services/reports/recruitingSheet/recruitingSheet';
import { shareSeasonBook } from '../../src/services/reports/seasonBook/seasonBook';
import { shareLinesCsv, shareTotalsCsv } from '../../src/services/reports/statsCsv';
import { shareStatSheet } from '../../src/services/reports/statSheet';
import { createPrintingContext, getLastSharedFile } from '../support/printingContext';
import { REPORTED_GAME_ID, seedReportedGame } from '../support/reportFixtures';
import { dumpRecords } from '../support/testContext';

const CONTACT = { name: 'Marker Parent', phone: '555-0142', email: 'marker@example.com' };
const PRIVATE_NOTE = 'Marker private note';
const MARKERS = [...Object.values(CONTACT), PRIVATE_NOTE];

const EXPORTS = {
  'game report with all notes': (context) =>
    shareGameReport(context, REPORTED_GAME_ID, { includeGameNotes: true, includeLineNotes: true }),
  'game summary': (context) => shareGameSummary(context, REPORTED_GAME_ID),
  'MaxPreps file': (context) => shareMaxPrepsFile(context, REPORTED_GAME_ID),
  'team stat sheet': (context) => shareStatSheet(context, { teamId: 'hawks' }),
  'player stat sheet': (context) => shareStatSheet(context, { playerId: 'grant' }),
  'player summary': (context) => sharePlayerSummary(context, { playerId: 'grant' }),
  'CSV of lines': (context) => shareLinesCsv(context, {}),
  'CSV of totals': (context) => shareTotalsCsv(context, {}),
  'game-day packet': (context) => sharePacketPdf(context, 'packet'),
  'recruiting sheet': (context) => shareRecruitingSheet(context, 'grant'),
  'season book': (context) => shareSeasonBook(context, { teamId: 'hawks' }),
};

async function createMarkedContext() {
  const context = createPrintingContext();
  await seedReportedGame(context);
  await savePlayer(context, { id: 'grant', notes: PRIVATE_NOTE });
  await saveContact(context, { ...CONTACT, ownerRef: { ownerType: 'player', ownerId: 'grant' } });
  await saveContact(context, { ...CONTACT, ownerRef: { ownerType: 'team', ownerId: 'hawks' } });
  await savePacket(context, { id: 'packet', name: 'Game plan', gameId: REPORTED_GAME_ID });
  return context;
}

const findMarkers = (text) => MARKERS.filter((marker) => text.includes(marker));

test('the markers are in the records', async () => {
  expect(findMarkers(JSON.stringify(await dumpRecords(await createMarkedContext())))).toEqual(MARKERS);
});

test.each(Object.entries(EXPORTS))('the %s holds no contact or private note', async (_name, runExport) => {
  const context = await createMarkedContext();
  await runExport(context);
  const output = context.device.sharing.sharedTexts[0] ?? getLastSharedFile(context).text;
  expect(findMarkers(output)).toEqual([]);
});
