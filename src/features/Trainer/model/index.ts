export {deckOf, dueBy, gradeCard} from './deck';
export type {DeckCard} from './deck';
export {nextSchedule} from './schedule';
export {setUpsOf} from './setUps';
