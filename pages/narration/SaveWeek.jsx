export function SaveWeek() {
  return null;
}
