export {listenToTimer, type Reading, type TimerListener} from './listenToTimer';
export {checksumOf, type Packet} from './packet';
export {createPacketDecoder} from './packetDecoder';
