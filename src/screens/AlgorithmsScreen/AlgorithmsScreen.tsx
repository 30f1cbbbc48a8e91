export function AlgorithmsScreen(): null {
  return null;
}
