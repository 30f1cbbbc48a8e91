export function PerformanceScreen(): null {
  return null;
}
