import {readFileSync} from 'node:fs';
import {expect} from '@playwright/test';
import {readBackup} from '../../src/features/Backup/model';
import {firstSessionChange, solveChanges} from '../sync/samples';
import {logIn, newEmail} from '../sync/testServer';
import {
  expectAccessible,
  goBack,
  inFront,
  openApp,
  openSettings,
  savedSolves,
  seedSolves,
  setSettings,
} from './app';
import {padOf} from './pad';
import {
  askForCode,
  confirm,
  expectTimer,
  openSignedIn,
  signIn,
  test,
} from './syncedPhones';

async function solvesOnServer(account: Awaited<ReturnType<typeof logIn>>) {
  const {changes} = await account.pullAll();
  return changes.filter(({kind}) => kind === 'solves').length;
}

test('check 10: Offline sync', async ({server, newPhone}) => {
  const email = newEmail();
  const first = await openSignedIn(await newPhone(), server, email);
  const second = await openSignedIn(await newPhone(), server, email);

  await first.context().setOffline(true);
  await setSettings(first, {inspection: false});
  const pad = await padOf(first);
  for (let solves = 0; solves < 3; solves++) {
    await pad.solve();
  }
  await openSettings(first);
  const status = first.getByTestId('sync-status');
  // Three solves, their session and the setting.
  await expect(status).toContainText('5 changes waiting');
  await expect(first.getByText('No connection to the server')).toBeVisible();

  await first.context().setOffline(false);
  await expect(status).toContainText('No changes waiting');
  const solves = await savedSolves(first);
  expect(solves).toHaveLength(3);
  await goBack(first);

  await second.reload();
  await expect(inFront(second, 'timer-display')).toHaveText(
    await inFront(first, 'timer-display').innerText(),
  );
  expect(await savedSolves(second)).toEqual(solves);
});

test('2,257 solves on the server and 3 on a new phone make 2,260 on both', async ({
  server,
  newPhone,
}) => {
  const account = await logIn(server);
  await account.pushAll([firstSessionChange(), ...solveChanges(2257)]);
  const page = await newPhone();
  await openApp(page);
  await seedSolves(page, [9000, 10000, 11000]);

  await openSettings(page);
  await page.getByTestId('account-sign-in').click();
  await signIn(page, server, account.email);
  await expect(page.getByTestId('merge-solves')).toHaveText('3');
  await expectAccessible(page);
  await page.getByTestId('merge-accept').click();

  await expect.poll(() => solvesOnServer(account)).toBe(2260);
  expect(await savedSolves(page)).toHaveLength(2260);
  await expect(inFront(page, 'timer-ao12')).toHaveText(/\d\.\d\d/);

  await openSettings(page);
  const download = page.waitForEvent('download');
  await page.getByTestId('account-export').click();
  const file = readFileSync(await (await download).path(), 'utf8');
  expect(readBackup(file).solves).toHaveLength(2260);
});

test('sign-in names what is wrong, and keeps the language', async ({
  server,
  newPhone,
}) => {
  const email = newEmail();
  const page = await newPhone();
  await openApp(page, {language: 'de'});
  await openSettings(page);
  await page.getByTestId('account-sign-in').click();
  await page.getByTestId('sign-in-email').fill('cuber@');
  await page.getByTestId('sign-in-send').click();
  await expect(page.getByRole('alert')).toContainText('name@example.com');
  await expectAccessible(page);

  await askForCode(page, email);
  expect(server.mailTo(email).subject).toContain('Anmeldecode');
  const code = server.codeFor(email);
  const field = page.getByTestId('sign-in-code');
  await field.fill(code === '000000' ? '111111' : '000000');
  await expect(page.getByRole('alert')).toContainText('Der Code ist falsch');
  await expectAccessible(page);
  await field.fill(`${code.slice(0, 3)} ${code.slice(3)}`);
  await expectTimer(page);
  await openSettings(page);
  await expect(page.getByTestId('sync-status')).toContainText('Zuletzt');
  await expectAccessible(page);
});

test('nothing syncs during a solve', async ({server, newPhone}) => {
  const account = await logIn(server);
  const page = await openSignedIn(await newPhone(), server, account.email);
  const pad = await padOf(page);
  await pad.tap();
  await seedSolves(page, [9000]);
  await pad.start();
  await page.waitForTimeout(3000);
  expect(await solvesOnServer(account)).toBe(0);
  await pad.stop();
  await expect.poll(() => solvesOnServer(account)).toBe(2);
});

test('unsent solves outlast a sign-out and an ended login', async ({
  server,
  newPhone,
}) => {
  const email = newEmail();
  const page = await openSignedIn(await newPhone(), server, email);
  await server.sql(`
    delete from logins using users
    where users.id = user_id and email = '${email}'`);
  await seedSolves(page, [9000, 10000]);
  await openSettings(page);
  await expect(page.getByText('Sign in again to keep syncing')).toBeVisible();

  await confirm(page, 'sign-out');
  await expectTimer(page);
  expect(await savedSolves(page)).toEqual([]);
  await openSettings(page);
  await page.getByTestId('account-sign-in').click();
  await signIn(page, server, email);
  await expectTimer(page);
  const account = await logIn(server, email);
  await expect.poll(() => solvesOnServer(account)).toBe(2);
});

test('a sync that is killed halfway carries on at the next launch', async ({
  server,
  newPhone,
}) => {
  const account = await logIn(server);
  const page = await openSignedIn(await newPhone(), server, account.email);
  const pushing = page.waitForRequest(request => request.method() === 'POST');
  await seedSolves(page, Array(3500).fill(9000));
  await pushing;
  await page.reload();
  await expectTimer(page);
  await expect.poll(() => solvesOnServer(account)).toBe(3500);
  expect(await savedSolves(page)).toHaveLength(3500);
});

test('a purchase reaches the account', async ({server, newPhone}) => {
  const email = newEmail();
  const page = await openSignedIn(await newPhone(), server, email);
  page.on('dialog', dialog => dialog.accept());
  await openSettings(page);
  await page.getByTestId(/^buy-/).click();
  await expect
    .poll(() =>
      server.sql(`select is_premium from users where email = '${email}'`),
    )
    .toEqual([{is_premium: true}]);
});

test('deleting the account clears it, and a signed-out user can clear the phone', async ({
  server,
  newPhone,
}) => {
  const account = await logIn(server);
  await account.push(solveChanges(5));
  const page = await newPhone();
  await openApp(page);
  await seedSolves(page, [9000]);
  await openSettings(page);
  await page.getByTestId('account-sign-in').click();
  await signIn(page, server, account.email);
  await page.getByTestId('merge-decline').click();
  await expectTimer(page);
  await expect.poll(() => savedSolves(page)).toHaveLength(5);

  await openSettings(page);
  await confirm(page, 'delete-account');
  await expectTimer(page);
  expect((await account.send('GET /sync')).status).toBe(401);
  expect(await savedSolves(page)).toMatchObject([{timeMs: 9000}]);

  await openSettings(page);
  await confirm(page, 'clear-phone');
  await expect(page.getByTestId('onboarding-continue')).toBeVisible();
  expect(await savedSolves(page)).toEqual([]);
});
