import fc from 'fast-check';
import { Collection } from '../../src/services/store/Collection';

const GAME_IDS = ['first', 'second'];

const idArbitrary = fc.constantFrom('a', 'b', 'c', 'd');
const recordArbitrary = fc.record({ id: idArbitrary, gameId: fc.constantFrom(...GAME_IDS), goals: fc.nat(9) });
const loadedRecordsArbitrary = fc.uniqueArray(recordArbitrary, { selector: (record) => record.id, maxLength: 3 });
const changeArbitrary = fc.record({
  remove: fc.array(idArbitrary, { maxLength: 2 }),
  put: fc.array(recordArbitrary, { maxLength: 3 }),
  patch: fc.array(recordArbitrary, { maxLength: 2 }),
});

test('listBy agrees with a filter of listAll after any run of changes', () => {
  const property = fc.property(loadedRecordsArbitrary, fc.array(changeArbitrary), (loadedRecords, changes) => {
    const collection = new Collection(loadedRecords);
    for (const change of changes) {
      collection.applyChange(change);
      for (const gameId of GAME_IDS) {
        const expectedRecords = collection.listAll().filter((record) => record.gameId === gameId);
        const records = collection.listBy('gameId', gameId);
        expect(records).toHaveLength(expectedRecords.length);
        expect(records).toEqual(expect.arrayContaining(expectedRecords));
      }
    }
  });
  fc.assert(property);
});
