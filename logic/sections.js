/** A day's blocks as they stack down the page: each alone, except that a table row's cells go together. */
export function sectionsOf(blocks) {
  const sections = [];
  for (const block of blocks) {
    if (block.type === 'cell' && block.column > 0) {
      sections.at(-1).push(block);
    } else {
      sections.push([block]);
    }
  }
  return sections;
}

// A spot is a place in a page that survives reflow: a section's `index` and a `fraction` of its height.

export function spotAt(heights, y) {
  let index = 0;
  let rest = Math.max(0, y);
  while (index < heights.length - 1 && rest >= heights[index]) {
    rest -= heights[index++];
  }
  return {index, fraction: heights[index] ? rest / heights[index] : 0};
}

export const offsetOf = (heights, {index, fraction}) =>
  heights.slice(0, index).reduce((sum, height) => sum + height, 0) +
  fraction * (heights[index] ?? 0);
