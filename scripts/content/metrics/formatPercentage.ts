export function formatPercentage(ratio: number): string {
  return `${(ratio * 100).toFixed(1)} %`;
}
