/** A phone has its data and fonts from the start, so a page loads them all before it draws. */
export async function loadBundled(jsonPath) {
  const [data] = await Promise.all([
    fetch(jsonPath).then(response => response.json()),
    ...[...document.fonts].map(font => font.load()),
  ]);
  return data;
}
