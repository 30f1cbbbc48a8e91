import {CASES, readProgress} from '../../src/entities/Algorithm/model';
import {chooseAlg, setStatus} from '../../src/features/AlgorithmLibrary/model';
import {
  planImport,
  readBackup,
  runImport,
  writeExport,
} from '../../src/features/Backup/model';
import {deckOf, gradeCard} from '../../src/features/Trainer/model';
import {memoryDatabase} from '../support/memoryDatabase';
import {createFakeServer} from './fakeServer';
import {createPhone, syncAll} from './phone';
import {START} from './samples';
import {logIn} from './testServer';

const TODAY = '2025-01-01';
const SUNE = CASES.oll[26];
const [FROM_BACK, LEFTY] = ["U' R' U2 R U R' U R", "U L' U2 L U L' U L"];

async function twoPhones() {
  let time = START;
  const server = await createFakeServer({now: () => time});
  const {email} = await logIn(server);
  const now = () => (time += 1000);
  const phones = [
    await createPhone(server, {now}),
    await createPhone(server, {now}),
  ];
  for (const phone of phones) {
    await phone.signIn(email);
  }
  return phones;
}

const deck = async ({database}) =>
  deckOf(await readProgress(database), TODAY, false);
const start = ({database}) =>
  database.write(tx => setStatus(tx, SUNE, 'learning'));
const choose = ({database}, alg) =>
  database.write(tx => chooseAlg(tx, SUNE, alg));

async function gradeGood(phone) {
  const [card] = await deck(phone);
  await phone.database.write(tx => gradeCard(tx, card, 'good', TODAY));
}

it('gives one card to two phones that started and graded a case offline', async () => {
  const phones = await twoPhones();
  for (const phone of phones) {
    await start(phone);
    await gradeGood(phone);
  }
  await syncAll(...phones);
  for (const phone of phones) {
    expect(await deck(phone)).toHaveLength(1);
    expect((await phone.rows()).map(({kind}) => kind)).toEqual([
      'userAlgs',
      'reviewCards',
    ]);
  }
});

it('keeps a schedule and a primary algorithm when another phone starts the case later', async () => {
  const [a, b] = await twoPhones();
  await start(a);
  await choose(a, LEFTY);
  await gradeGood(a);
  await gradeGood(a);
  await start(b);
  await syncAll(a, b);
  expect(await deck(b)).toMatchObject([
    {primaryAlg: LEFTY, card: {intervalDays: 6}},
  ]);
  expect(await deck(a)).toEqual(await deck(b));
});

it('keeps both algorithms, and the later choice of primary', async () => {
  const [a, b] = await twoPhones();
  await start(a);
  await choose(a, LEFTY);
  await choose(b, FROM_BACK);
  await syncAll(b, a);
  expect(await deck(a)).toMatchObject([
    {primaryAlg: FROM_BACK, ownAlgs: [{alg: LEFTY}, {alg: FROM_BACK}]},
  ]);
  expect(await deck(b)).toEqual(await deck(a));
});

it('carries status, algorithms and cards through an export and an import', async () => {
  const old = {database: await memoryDatabase()};
  await start(old);
  await choose(old, LEFTY);
  await gradeGood(old);

  const database = await memoryDatabase();
  const backup = readBackup((await writeExport(old.database, START)).join(''));
  await runImport(database, await planImport(database, backup), {
    phasesOf: () => null,
    isAccount: false,
    progress: async () => {},
  });
  expect(await deck({database})).toMatchObject([{primaryAlg: LEFTY}]);
  expect(await deck({database})).toEqual(await deck(old));
});
