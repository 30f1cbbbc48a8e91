export {beginAttempt, reachedGoal, tapPeg} from './attempt';
export type {Attempt} from './attempt';
export {drawProblems, SCORED_PROBLEMS} from './problems';
export {scoreTowers} from './score';
export {PEG_HEIGHTS} from './tower';
export type {Ball, Tower} from './tower';
