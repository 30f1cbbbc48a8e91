import {SOLVED_CUBE} from '../../../src/entities/Cube/model';
import {parseMac, scanForCubes} from '../../../src/features/SmartCube/model';
import {FIRMWARES, SECRETIVE_GAN} from '../firmware';
import {after, foundCube, SCRAMBLE, wait} from './rig';

const [gan, , , moyu, qiyi] = FIRMWARES;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test.each(FIRMWARES)(
  '$name pairs scrambled, with its state and battery',
  async firmware => {
    const rig = await foundCube(firmware);
    await rig.turn(SCRAMBLE);
    await rig.connect();
    expect(rig.status()).toMatchObject({
      phase: 'connected',
      cube: after(SCRAMBLE),
      battery: 87,
    });
    await rig.turn("L' B D");
    expect(rig.status().cube).toBe(after(`${SCRAMBLE} L' B D`));
  },
);

test('tries each address and keeps the one that worked', async () => {
  const rig = await foundCube(moyu);
  await rig.connect({...rig.device, macs: [...rig.device.macs].reverse()});
  expect(rig.status()).toMatchObject({
    phase: 'connected',
    device: {macs: ['cf3016004b2c']},
  });
});

test('asks for an address that it cannot work out', async () => {
  const rig = await foundCube(SECRETIVE_GAN);
  await rig.connect();
  expect(rig.status().problem).toBe('needsMac');
  await rig.connect({...rig.device, macs: [parseMac('AB:12:34:5A:7E:32')]});
  expect(rig.status().problem).toBe('needsMac');
  await rig.connect({...rig.device, macs: [parseMac('AB:12:34:5A:7E:31')]});
  expect(rig.status().phase).toBe('connected');
});

test('does not take a first-generation GAN for the QiYi whose service it has', async () => {
  const rig = await foundCube({...qiyi, name: 'GAN-1a2b3'});
  await rig.connect();
  expect(rig.status().problem).toBe('unknownModel');
  expect(rig.radio.conditions().isLinked).toBe(false);
});

test('"my cube is solved" holds through state reports and reconnection', async () => {
  const rig = await foundCube(qiyi);
  await rig.turn(SCRAMBLE);
  await rig.connect();
  rig.connection.markSolved();
  expect(rig.status().cube).toBe(SOLVED_CUBE);
  await rig.turn('R U');
  rig.radio.set({isInRange: false});
  await rig.turn("F D' B");
  rig.radio.set({isInRange: true});
  await rig.connect();
  expect(rig.status().cube).toBe(after("R U F D' B"));
});

test('drops that correction once another app has reset the cube', async () => {
  const rig = await foundCube(gan);
  await rig.connect({...rig.device, solvedAs: after(SCRAMBLE)});
  expect(rig.status().cube).toBe(SOLVED_CUBE);
});

test('leaves the radio alone until a screen needs the last cube', async () => {
  const rig = await foundCube(gan);
  rig.services.permissions.request.mockClear();
  rig.connection.restore(rig.device);
  await wait(5000);
  expect(rig.services.permissions.request).not.toHaveBeenCalled();
  rig.connection.keepConnected();
  await wait(100);
  expect(rig.status().phase).toBe('connected');
});

test.each([
  ['isInRange', 'unreachable'],
  ['isOn', 'off'],
])('reconnects by itself when %s is true again', async (condition, problem) => {
  const rig = await foundCube(gan);
  rig.connection.keepConnected();
  await rig.connect();
  rig.radio.set({[condition]: false});
  await wait(9000);
  expect(rig.status()).toMatchObject({problem, cube: null});
  rig.radio.set({[condition]: true});
  await wait(2500);
  expect(rig.status()).toMatchObject({phase: 'connected', problem: null});
});

test.each(['denied', 'blocked'])(
  'reports %s, and does not ask again unbidden',
  async answer => {
    const rig = await foundCube(gan);
    const {request} = rig.services.permissions;
    request.mockClear().mockResolvedValue(answer);
    rig.connection.keepConnected();
    await rig.connect();
    rig.connection.keepConnected();
    expect([rig.status().problem, request.mock.calls.length]).toEqual([
      answer,
      1,
    ]);

    const onEnd = jest.fn();
    scanForCubes(rig.services, {onEnd});
    await wait(0);
    expect(onEnd).toHaveBeenCalledWith(answer);
  },
);

test('forgetting hangs up, also in the middle of connecting', async () => {
  const rig = await foundCube(gan);
  const kept = [];
  rig.connection.onPaired(device => kept.push(device?.name));
  rig.connection.keepConnected();
  await rig.connect();
  rig.connection.forget();
  rig.connection.connect(rig.device);
  rig.connection.forget();
  await wait(10000);
  expect(kept).toEqual([gan.name, undefined, undefined]);
  expect(rig.status()).toMatchObject({device: null, phase: 'idle'});
  expect([rig.radio.conditions().isLinked, jest.getTimerCount()]).toEqual([
    false,
    0,
  ]);
});
