export function createNarrator() {
  return {pause() {}};
}
