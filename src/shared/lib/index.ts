export {clamp} from './clamp';
export {createEmitter, type Unsubscribe} from './emitter';
export {daysAfter, localDateOf, type LocalDate} from './localDate';
