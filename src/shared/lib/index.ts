export {createEmitter, type Emitter, type Unsubscribe} from './emitter';
export {daysAfter, localDateOf, type LocalDate} from './localDate';
