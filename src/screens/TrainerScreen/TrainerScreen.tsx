export function TrainerScreen(): null {
  return null;
}
