export function ScopeScreen(): null {
  return null;
}
