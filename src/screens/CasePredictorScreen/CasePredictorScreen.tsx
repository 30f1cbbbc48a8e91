export function CasePredictorScreen(): null {
  return null;
}
