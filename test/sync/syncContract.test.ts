import {USER_DATA_KINDS} from '../../src/entities/UserData/model';
import {onEachServer} from './eachServer';
import {
  deletionOf,
  oneChangeOfEachKind,
  solveChange,
  solveChanges,
  START,
  YEAR,
} from './samples';
import {logIn} from './testServer';

const edited = ({record}, fields) => solveChange({...record, ...fields});

onEachServer(world => {
  let user: Awaited<ReturnType<typeof logIn>>;
  const stored = async () => (await user.pullAll()).changes;
  beforeEach(async () => {
    user = await logIn(world.server);
  });

  it('gives back every kind of record as it was sent', async () => {
    const changes = oneChangeOfEachKind();
    expect(changes.map(({kind}) => kind)).toEqual(
      USER_DATA_KINDS.map(({table}) => table),
    );
    expect(await user.push(changes)).toMatchObject({current: [], refused: []});
    expect(await stored()).toEqual(changes);
  });

  it('keeps any text as text', async () => {
    const comment = `'); drop table records; -- \\ "\u0000 \ud83d $1 <b>`;
    const change = solveChange({comment});
    await user.push([change]);
    expect(await stored()).toEqual([change]);
  });

  it('pages, and then gives only what is new', async () => {
    const changes = solveChanges(2001);
    await user.pushAll(changes);
    const first = await user.pullAll();
    expect(first).toMatchObject({changes, pages: 3});
    const edit = edited(changes[0], {penalty: 'dnf', updatedAt: START + 1});
    await user.push([edit]);
    expect((await user.pullAll(first.cursor)).changes).toEqual([edit]);
  });

  it('is not changed by a repeated push', async () => {
    const changes = [solveChange(), deletionOf(solveChange(), START)];
    const {cursor} = await user.push(changes);
    await user.push(changes);
    expect(await user.pullAll(cursor)).toMatchObject({changes: [], cursor});
  });

  it("moves a cursor past a push, but never past another phone's", async () => {
    const {cursor} = await user.push([solveChange()]);
    const elsewhere = solveChange();
    await user.push([elsewhere]);
    const reply = await user.push([solveChange()], cursor);
    expect((await user.pullAll(reply.cursor)).changes[0]).toEqual(elsewhere);
  });

  it.each([
    ['an older write', START - 1],
    ['a tie', START],
  ])('keeps its copy against %s, and sends it back', async (_, updatedAt) => {
    const held = solveChange();
    await user.push([held]);
    const reply = await user.push([edited(held, {penalty: 'dnf', updatedAt})]);
    expect(reply.current).toEqual([held]);
    expect(await stored()).toEqual([held]);
  });

  it('takes the latest of several writes to one record in a push', async () => {
    const latest = solveChange({updatedAt: START + 2});
    const earlier = at => edited(latest, {penalty: 'dnf', updatedAt: at});
    await user.push([earlier(START), latest, earlier(START + 1)]);
    expect(await stored()).toEqual([latest]);
  });

  it('lets no stamp from the future lock a row', async () => {
    const ahead = solveChange({updatedAt: world.time + 5 * YEAR});
    const reply = await user.push([ahead]);
    expect(reply.current).toEqual([edited(ahead, {updatedAt: world.time})]);
    const later = edited(ahead, {penalty: 'plus2', updatedAt: ++world.time});
    await user.push([later]);
    expect(await stored()).toEqual([later]);
  });

  it('keeps only the id and time of a deleted row, and does not revive it', async () => {
    const solve = solveChange({comment: 'private'});
    const at = START + 10;
    await user.push([solve]);
    await user.push([edited(solve, {updatedAt: at, deletedAt: at})]);
    const reply = await user.push([edited(solve, {updatedAt: at - 1})]);
    expect(reply.current).toEqual([deletionOf(solve, at)]);
    expect(await stored()).toEqual([deletionOf(solve, at)]);
  });

  it('lets a deleted row be made again later', async () => {
    const solve = solveChange();
    await user.push([deletionOf(solve, START - 1)]);
    await user.push([solve]);
    expect(await stored()).toEqual([solve]);
  });

  it('stores the good records of a push, and names the fault of each bad one', async () => {
    const good = solveChanges(2);
    const {refused} = await user.push([
      good[0],
      solveChange({timeMs: 12}),
      solveChange({id: 'not an id'}),
      {...solveChange(), kind: 'users'},
      null,
      edited(good[1], {isPremium: true}),
    ]);
    expect(
      refused.map(({index, reason}) => [index, reason.split(':')[0]]),
    ).toEqual([
      [1, 'timeMs'],
      [2, 'record.id'],
      [3, 'kind'],
      [4, 'change'],
    ]);
    expect(await stored()).toEqual(good);
  });

  it('refuses a bad cursor and an overlong page', async () => {
    expect((await user.send('GET /sync?since=yesterday')).status).toBe(400);
    expect((await user.push(solveChanges(1001))).error).toBe('badRequest');
    expect(await stored()).toEqual([]);
  });

  it("keeps users' rows apart, whatever ids they send", async () => {
    const mine = solveChanges(3);
    await user.push(mine);
    const other = await logIn(world.server);
    const theirs = [
      edited(mine[0], {comment: 'older', updatedAt: START - 1}),
      edited(mine[1], {comment: 'newer', updatedAt: START + 1}),
      deletionOf(mine[2], START + 1),
    ];
    expect((await other.push(theirs)).current).toEqual([]);
    expect((await other.pullAll()).changes).toEqual(theirs);
    expect(await stored()).toEqual(mine);
  });
});
