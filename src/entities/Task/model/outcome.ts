/** The raw metrics that each task keeps. */
export interface TaskMetrics {
  tol:
    | 'moves'
    | 'minimumMoves'
    | 'problems'
    | 'solvedInMinimum'
    | 'meanPlanningMs';
  angle: 'correct' | 'items' | 'meanResponseMs';
  memory: 'span' | 'errors' | 'pairsFound' | 'meanResponseMs';
  motor:
    | 'hits'
    | 'misses'
    | 'tapHits'
    | 'traceHits'
    | 'meanDeviationPx'
    | 'meanResponseMs';
  cubeplan:
    | 'planAccuracy'
    | 'plannedMoves'
    | 'madeMoves'
    | 'shortestMoves'
    | 'crossSolved'
    | 'countedByCube'
    | 'planningMs'
    | 'executionMs';
}

/** What a finished run reports. `score` runs from 0 to 100. */
export interface TaskOutcome<Task extends keyof TaskMetrics> {
  score: number;
  metrics: Partial<Record<TaskMetrics[Task], number>>;
}

export interface TaskProps<Task extends keyof TaskMetrics> {
  onFinish(outcome: TaskOutcome<Task>): void;
}
