import {hexToBytes} from '@noble/ciphers/utils.js';
import {parseMac} from '../protocols/mac';
import {candidateMacs} from '../protocols/registry';

test.each([
  'AB:12:34:00:DE:EF',
  ' ab-12-34-00-de-ef\n',
  'AB 12 34\u00a000 DE EF',
  'ab12.3400.deef',
  'ＡＢ：12–34–00–DE–EF',
])('reads the address %j', text => expect(parseMac(text)).toBe('ab123400deef'));

test.each(['', 'AB:12:34:00:DE', 'AB:12:34:OO:DE:EF', 'AB:12:34:00:DE:EF:01'])(
  'refuses %j',
  text => expect(parseMac(text)).toBeNull(),
);

const IOS_ID = '5B1F3E0A-7C52-4D0B-9E11-2A6C8D4F7B90';

test.each([
  ['GANi4_A26E', '0C:3D:5E:BD:A2:6E', '', '0c3d5ebda26e'],
  ['GANi4_A26E', IOS_ID, '01070000006ea2bd5e3d0c6463', '0c3d5ebda26e'],
  ['GANi4_A26E', IOS_ID, '01076ea2bd5e3d0c', '0c3d5ebda26e'],
  ['GANi4_A26E', IOS_ID, '010700', undefined],
  ['WCU_MY32_A388', IOS_ID, '', 'cf301600a388'],
  ['WCU_MY33_AF9E', IOS_ID, '00009eaf021630cf', 'cf301602af9e'],
  ['QY-QYSC-S-A0E6', IOS_ID, '0405e6a00100a3cc', 'cca30001a0e6'],
  ['XMD-TornadoV4-i-034C', IOS_ID, '', 'cca60000034c'],
])(
  '%s with the id %s and the data "%s" is first tried as %s',
  (name, id, data, mac) => {
    expect(
      candidateMacs({id, name, manufacturerData: hexToBytes(data)})[0],
    ).toBe(mac);
  },
);
