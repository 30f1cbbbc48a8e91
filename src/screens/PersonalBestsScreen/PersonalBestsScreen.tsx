export function PersonalBestsScreen(): null {
  return null;
}
