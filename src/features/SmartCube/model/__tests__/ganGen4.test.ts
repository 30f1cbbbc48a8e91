import {bytesToHex, hexToBytes} from '@noble/ciphers/utils.js';
import {formatMove} from '../../../../entities/Cube/model';
import {ganCipher} from '../protocols/gan/common';
import {GAN_GEN4} from '../protocols/gan/gen3And4';
import {zeroFilled} from '../protocols/wire';

const CUBE = {name: 'GANi4', mac: 'ab1234567890'};
const cipher = ganCipher(CUBE.name, CUBE.mac);

/** Takes plain packets as hex, and gives moves as text and requests as hex. */
function solvedAt(counter) {
  const driver = GAN_GEN4.createDriver(CUBE);
  const receive = hex => {
    const bytes = cipher.encode(
      zeroFilled(hexToBytes(hex.replaceAll(' ', '')), 20),
    );
    return driver
      .receive({bytes, arrivalMs: 0})
      .map(({type, move, request}) =>
        request
          ? bytesToHex(cipher.decode(request.bytes).slice(0, 6))
          : move
            ? formatMove(move)
            : type,
      );
  };
  expect(receive(`ed0e ${counter}00 0539700000091a2b3c4d`)).toEqual(['state']);
  return receive;
}

test('reads both turns of a slice from one packet', () => {
  expect(solvedAt('05')('0107 10270000 0600 20 0107 14270000 0700 50')).toEqual(
    ['R', "L'"],
  );
});

test('holds a turn until the history brings those before it', () => {
  const receive = solvedAt('05');
  expect(receive('0107 10270000 0800 20')).toEqual(['d10407000200']);
  expect(receive('d102 07 36')).toEqual(['F', "U'", 'R']);
  expect(receive('d102 07 36')).toEqual([]);
});

test('asks for each side of the wrap apart, and takes no zeros for D turns', () => {
  const receive = solvedAt('fe');
  expect(receive('0107 10270000 0100 20')).toEqual([
    'd104ff000200',
    'd10401000200',
  ]);
  expect(receive('d103 01 a200')).toEqual([]);
  expect(receive('d102 ff 64')).toEqual(['F', 'U', 'R']);
});
