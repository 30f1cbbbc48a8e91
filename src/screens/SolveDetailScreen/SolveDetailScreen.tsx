export function SolveDetailScreen(): null {
  return null;
}
