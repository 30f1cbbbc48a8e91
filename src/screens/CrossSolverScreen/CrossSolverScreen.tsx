export function CrossSolverScreen(): null {
  return null;
}
