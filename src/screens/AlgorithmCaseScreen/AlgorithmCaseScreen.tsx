export function AlgorithmCaseScreen(): null {
  return null;
}
