export {checksumOf, type Packet, type PacketStatus} from './packet';
export {createPacketDecoder} from './packetDecoder';
export {createRunDetector} from './runDetector';
