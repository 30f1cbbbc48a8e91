import {onEachServer} from './eachServer';
import {
  deletionOf,
  MINUTE,
  oneChangeOfEachKind,
  solveChange,
  solveChanges,
  START,
} from './samples';
import {clientOf, logIn, newEmail, VALID_RECEIPT} from './testServer';

onEachServer(world => {
  const send = (route, data?) => clientOf(world.server)(route, data);
  const signIn = body => send('POST /auth/sign-in', body);
  const refresh = ({refreshToken}) =>
    send('POST /auth/refresh', {refreshToken});
  const statusWith = async token =>
    (await clientOf(world.server, token)('GET /sync')).status;

  async function mailedCode(email = newEmail()) {
    await signIn({email});
    return {email, code: world.server.codeFor(email)};
  }

  it('reports its health', async () => {
    expect((await send('GET /health')).data).toEqual({status: 'ok'});
  });

  describe('sign-in', () => {
    it('takes a code once', async () => {
      const request = await mailedCode();
      const {data} = await signIn(request);
      expect(data.user).toMatchObject({email: request.email, isPremium: false});
      expect(await statusWith(data.accessToken)).toBe(200);
      expect((await signIn(request)).data.error).toBe('wrongCode');
    });

    it("refuses another address's code, and an empty one", async () => {
      const {email, code} = await mailedCode();
      expect((await signIn({email: newEmail(), code})).status).toBe(401);
      expect((await signIn({email, code: ''})).status).toBe(401);
    });

    it('refuses a code after ten minutes', async () => {
      const request = await mailedCode();
      world.time += 10 * MINUTE;
      expect((await signIn(request)).status).toBe(401);
    });

    it.each([
      [4, 200],
      [5, 401],
    ])(
      'after %i wrong tries answers the right one %i',
      async (tries, status) => {
        const request = await mailedCode();
        for (let done = 0; done < tries; done++) {
          await signIn({...request, code: 'wrong'});
        }
        expect((await signIn(request)).status).toBe(status);
      },
    );

    it('answers alike with and without an account', async () => {
      const repliesFor = async email =>
        [await signIn({email}), await signIn({email, code: 'wrong'})].map(
          ({status, data}) => [status, data],
        );
      const {email} = await logIn(world.server);
      expect(await repliesFor(email)).toEqual(await repliesFor(newEmail()));
    });

    it('reads an address and a code as people paste them', async () => {
      const {email, login} = await logIn(world.server);
      const {code} = await mailedCode(email);
      const {data} = await signIn({
        email: `\u00a0${email.toUpperCase()}\u200b\n`,
        code: ` ${code.slice(0, 3)} ${code.slice(3)}\n`,
      });
      expect(data.user.id).toBe(login.user.id);
    });

    it.each([
      {},
      {email: 'no address'},
      {email: 'one@example.com, two@example.com'},
      {email: 'one@example.com', code: 123456},
    ])('refuses the request %j', async body => {
      expect((await signIn(body)).data.error).toBe('badRequest');
    });
  });

  describe('tokens', () => {
    it.each([
      'GET /sync',
      'POST /sync',
      'POST /account/export',
      'POST /account/receipt',
      'DELETE /account',
    ])('are needed for %s', async route => {
      expect((await send(route)).status).toBe(401);
    });

    it("do not do each other's job", async () => {
      const {login} = await logIn(world.server);
      expect(await statusWith(login.refreshToken)).toBe(401);
      expect((await refresh({refreshToken: login.accessToken})).status).toBe(
        401,
      );
    });

    it('expire, and rotate on refresh', async () => {
      const {login} = await logIn(world.server);
      world.time += 15 * MINUTE;
      expect(await statusWith(login.accessToken)).toBe(401);
      const {data} = await refresh(login);
      expect(data.refreshToken).not.toBe(login.refreshToken);
      expect(await statusWith(data.accessToken)).toBe(200);
    });

    it('survive a lost reply, even when the retry comes weeks later', async () => {
      const {login} = await logIn(world.server);
      await refresh(login);
      world.time += 30 * 24 * 60 * MINUTE;
      const {data} = await refresh(login);
      expect(await statusWith(data.accessToken)).toBe(200);
      expect((await refresh(data)).status).toBe(200);
    });

    it('end when one is used after its successor', async () => {
      const {login} = await logIn(world.server);
      const {data: latest} = await refresh((await refresh(login)).data);
      expect((await refresh(login)).status).toBe(401);
      expect((await refresh(latest)).status).toBe(401);
    });

    it('end at sign-out, on that phone only', async () => {
      const {login, email} = await logIn(world.server);
      const other = await logIn(world.server, email);
      expect((await send('POST /auth/sign-out', login)).status).toBe(204);
      expect(await statusWith(login.accessToken)).toBe(401);
      expect((await refresh(login)).status).toBe(401);
      expect(await statusWith(other.login.accessToken)).toBe(200);
    });
  });

  describe('an account', () => {
    it('becomes premium by a valid receipt only', async () => {
      const user = await logIn(world.server);
      const submit = receipt =>
        user.send('POST /account/receipt', {receipt, isPremium: true});
      expect((await submit('made up')).data.error).toBe('badReceipt');
      expect((await refresh(user.login)).data.user.isPremium).toBe(false);
      expect((await submit(VALID_RECEIPT)).data.isPremium).toBe(true);
      expect((await refresh(user.login)).data.user.isPremium).toBe(true);
    });

    it('exports everything', async () => {
      const user = await logIn(world.server);
      const changes = [...oneChangeOfEachKind(), ...solveChanges(1200)];
      const deletion = deletionOf(solveChange(), START);
      await user.pushAll([...changes, deletion]);
      const {data} = await user.send('POST /account/export', {});
      expect(data.account).toMatchObject(user.login.user);
      expect(data.deleted.solves).toEqual([deletion.record]);
      for (const {kind} of oneChangeOfEachKind()) {
        expect(data.records[kind]).toEqual(
          changes.filter(each => each.kind === kind).map(each => each.record),
        );
      }
    });

    it('loses its rows and every token when it is deleted', async () => {
      const user = await logIn(world.server);
      const otherPhone = await logIn(world.server, user.email);
      const neighbour = await logIn(world.server);
      const changes = oneChangeOfEachKind();
      await user.push(changes);
      await neighbour.push(changes);

      expect((await user.send('DELETE /account')).status).toBe(204);
      const again = await logIn(world.server, user.email);
      expect((await again.pullAll()).changes).toEqual([]);
      expect(await statusWith(otherPhone.login.accessToken)).toBe(401);
      expect((await refresh(otherPhone.login)).status).toBe(401);
      expect((await neighbour.pullAll()).changes).toEqual(changes);
    });
  });
});
