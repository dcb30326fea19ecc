import fc from 'fast-check';
import { DIE_STATES } from '../../src/domain/archiveFilter';
import { createTestStore } from '../../test/createTestStore';
import {
  createDie,
  createMixedLine,
  createReading,
  createStation,
  getTimestamp,
  NOW,
} from '../../test/factories';

const STATIONS = [
  createStation(),
  createStation({ id: 'south', name: 'Fließpresse Süd' }),
  createStation({ id: 'second', name: '二号工位' }),
];

async function createArchive(line) {
  return (await createTestStore({ stations: STATIONS, ...line })).store.archive;
}

function listCodes(archive) {
  return archive.visibleEntries.map(({ die }) => die.code);
}

it.each([
  ['m8 012', ['M8-012']],
  ['m8012', ['M8-012']],
  ['M8_012 ', ['M8-012']],
  ['sud', ['K(1)']],
  ['FLIESSPRESSE', ['K(1)']],
  ['工位', ['Z9']],
  ['латунь', ['Z9']],
  ['heading brass', ['M8-012']],
  ['sud brass', []],
  ['012brass', []],
  ['(1', ['K(1)']],
  ['.*', []],
  ['[a-z]+\\', []],
])('finds for %j the dies %j', async (searchText, expectedCodes) => {
  const archive = await createArchive({
    dies: [
      createDie({ code: 'M8-012', material: 'Brass' }),
      createDie({ code: 'K(1)', stationId: 'south' }),
      createDie({
        code: 'Z9',
        stationId: 'second',
        material: 'ЛАТУНЬ',
        retiredAt: NOW,
      }),
    ],
  });

  archive.setSearchText(searchText);

  expect(listCodes(archive)).toEqual(expectedCodes);
});

it('puts an exact code match before more urgent dies', async () => {
  const archive = await createArchive({
    dies: [
      createDie({ code: 'A-10' }),
      createDie({ code: 'A-1', retiredAt: NOW }),
    ],
  });

  archive.setSearchText('a1');

  expect(listCodes(archive)).toEqual(['A-1', 'A-10']);
});

it.each([
  ['risk', ['B1', 'A10', 'A3', 'a2']],
  ['code', ['a2', 'A3', 'A10', 'B1']],
  ['lifeUsed', ['a2', 'B1', 'A3', 'A10']],
  ['newest', ['A10', 'A3', 'B1', 'a2']],
])('sorts by %s', async (order, expectedCodes) => {
  const archive = await createArchive({
    dies: [
      createDie({ code: 'A10', createdAt: getTimestamp('04:00') }),
      createDie({ code: 'B1', createdAt: getTimestamp('02:00') }),
      createDie({
        code: 'a2',
        createdAt: getTimestamp('01:00'),
        retiredAt: getTimestamp('08:00'),
      }),
      createDie({
        code: 'A3',
        createdAt: getTimestamp('03:00'),
        retiredAt: getTimestamp('09:00'),
      }),
    ],
    readings: [
      createReading({ dieId: 'a2', counter: 490_000 }),
      createReading({ dieId: 'B1', counter: 460_000 }),
      createReading({ dieId: 'A3', counter: 200_000 }),
    ],
  });

  archive.setOrder(order);

  expect(listCodes(archive)).toEqual(expectedCodes);
});

it('keeps ties in the default order', async () => {
  const archive = await createArchive({
    dies: [
      createDie({ code: 'Z' }),
      createDie({ code: 'Y' }),
      createDie({ code: 'X', retiredAt: NOW }),
    ],
  });

  archive.setOrder('newest');

  expect(listCodes(archive)).toEqual(['Z', 'Y', 'X']);
});

it('counts a die retired at 95% as retired only', async () => {
  const archive = await createArchive(createMixedLine());

  archive.setSearchText('R1');

  expect(archive.matches.countByState).toEqual({
    healthy: 0,
    watch: 0,
    critical: 0,
    retired: 1,
  });
});

it('stops filtering by a station that was deleted', async () => {
  const { store } = await createTestStore({
    stations: STATIONS,
    dies: [createDie()],
  });
  store.archive.setStationId('south');

  await store.stations.deleteStation('south');

  expect(listCodes(store.archive)).toEqual(['A1']);
});

describe('on generated lines and filters', () => {
  const dieSpecs = fc.array(
    fc.record({
      counter: fc.nat(11).map((step) => step * 50_000),
      retiredAt: fc.constantFrom(null, null, NOW),
      stationId: fc.constantFrom('heading', 'south'),
    }),
    { maxLength: 30, size: 'max' },
  );

  function createGeneratedArchive(specs) {
    return createArchive({
      dies: specs.map(({ retiredAt, stationId }, index) =>
        createDie({ code: `D${index}`, retiredAt, stationId }),
      ),
      readings: specs.map(({ counter }, index) =>
        createReading({ dieId: `D${index}`, counter }),
      ),
    });
  }

  function listStateCodes(archive, state) {
    archive.toggleState(state);
    const codes = listCodes(archive);
    archive.toggleState(state);
    return codes;
  }

  it('puts every die under exactly one state', async () => {
    const property = fc.asyncProperty(dieSpecs, async (specs) => {
      const archive = await createGeneratedArchive(specs);

      const codes = DIE_STATES.flatMap((state) =>
        listStateCodes(archive, state),
      );

      expect(codes.sort()).toEqual(
        specs.map((_spec, index) => `D${index}`).sort(),
      );
    });
    await fc.assert(property);
  });

  it('gives each state the count of the rows that it lists', async () => {
    const property = fc.asyncProperty(
      dieSpecs,
      fc.constantFrom('', 'd1', 'sud 2'),
      fc.constantFrom(null, 'south'),
      fc.constantFrom(...DIE_STATES),
      async (specs, searchText, stationId, state) => {
        const archive = await createGeneratedArchive(specs);
        archive.setSearchText(searchText);
        archive.setStationId(stationId);

        expect(listStateCodes(archive, state)).toHaveLength(
          archive.matches.countByState[state],
        );
      },
    );
    await fc.assert(property);
  });
});
