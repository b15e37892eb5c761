export function NarrationDock() {
  return null;
}
