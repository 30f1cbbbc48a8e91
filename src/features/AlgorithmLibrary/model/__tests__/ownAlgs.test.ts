import {memoryDatabase} from '../../../../../test/support/memoryDatabase';
import {CASES, readProgress} from '../../../../entities/Algorithm/model';
import {movesOf} from '../../../../entities/Cube/model';
import {chooseAlg, removeAlg, restoreAlg, setStatus} from '../changes';
import {fitAlg} from '../fitAlg';

const caseOf = id =>
  Object.values(CASES)
    .flat()
    .find(algCase => algCase.id === id);

const fit = (id, text, ownAlgs = []) =>
  fitAlg({algCase: caseOf(id), ownAlgs}, movesOf(text));

test.each([
  ['as it is', 'pll-Ua', "R U' R U R U R U' R' U' R2", ''],
  ['from another angle', 'oll-26', "R' U' R U' R' U2 R", "U' "],
  ['with no closing turn', 'pll-Jb', "R U R' F' R U R' U' R' F R2 U' R'", ''],
  ['with no rotations', 'pll-Aa', "R' U R' D2 R U' R' D2 R2", 'x '],
  ['that ends tilted', 'pll-Aa', "l' U R' D2 R U' R' D2 R2", ''],
  ['for the left slot', 'f2l-3', "L' U' L", 'y '],
  ['that permutes the layer', 'oll-44', "f R U R' U' f'", 'U2 '],
])('an algorithm is accepted %s', (_how, id, text, opening) => {
  expect(fit(id, text)).toEqual({ok: true, alg: opening + text});
});

test.each([
  ['empty', 'oll-27', ''],
  ['tooLong', 'oll-27', "(R U R' U')18 R U R' U R U2 R'"],
  ['unsolved', 'oll-27', "R U R' U R U2"],
  ['unsolved', 'oll-27', "R U R' U R U2 R' D"],
  ['unsolved', 'pll-T', "R U R' U R U2 R'"],
  ['unsolved', 'f2l-4', "R U R' L' U L"],
  ['known', 'oll-27', '(R U R’ U) R U2 R’'],
  ['known', 'oll-27', "U2 R U R' U R U2 R'"],
])('it is refused as %s: %s, %s', (problem, id, text) => {
  expect(fit(id, text)).toEqual({ok: false, problem});
});

test('an algorithm for another case is refused with that case', () => {
  expect(fit('oll-27', "R U2 R' U' R U' R'").solves.id).toBe('oll-26');
});

test('the primary algorithm follows adding, choosing, removing and undoing', async () => {
  const database = await memoryDatabase();
  const sune = caseOf('oll-27');
  const after = async change => {
    await database.write(change);
    return (await readProgress(database)).find(p => p.algCase === sune);
  };
  const [first, second] = ["U' R' U2 R U R' U R", "U L' U2 L U L' U L"];

  await after(tx => setStatus(tx, sune, 'learning'));
  await after(tx => chooseAlg(tx, sune, first));
  const {primaryAlg, ownAlgs} = await after(tx => chooseAlg(tx, sune, second));
  expect(primaryAlg).toBe(second);

  const row = ownAlgs.find(({isPrimary}) => isPrimary);
  expect(await after(tx => removeAlg(tx, row))).toMatchObject({
    primaryAlg: sune.defaultAlg,
    ownAlgs: [{alg: first}],
  });
  expect((await after(tx => restoreAlg(tx, row))).primaryAlg).toBe(second);
  expect(await after(tx => chooseAlg(tx, sune, sune.defaultAlg))).toMatchObject(
    {
      status: 'learning',
      primaryAlg: sune.defaultAlg,
      ownAlgs: [{isPrimary: false}, {isPrimary: false}],
    },
  );
});
