export function ChallengeScreen(): null {
  return null;
}
