// Lower bounds, so that an estimate errs towards rendering too many items.
const CHARACTER_WIDTH_EM = 0.45;
const LINE_HEIGHT_EM = 1.5;
const ITEM_PADDING = 8;
const ANSWER_BOX_HEIGHT = 120;

function estimateHeight({text, type}, {width, fontSize}) {
  const lineCount = Math.ceil(
    (text.length * fontSize * CHARACTER_WIDTH_EM) / width,
  );
  const height = lineCount * fontSize * LINE_HEIGHT_EM + ITEM_PADDING;
  return type === 'question' ? height + ANSWER_BOX_HEIGHT : height;
}

/**
 * Estimates, before layout, how many leading `items` fill `viewport`, which is
 * `{width, height, fontSize}`. `getBlock` returns an item's `{text, type}`.
 */
export function countVisibleItems(items, viewport, getBlock) {
  let itemCount = 0;
  let totalHeight = 0;
  while (itemCount < items.length && totalHeight < viewport.height) {
    totalHeight += estimateHeight(getBlock(items[itemCount]), viewport);
    itemCount++;
  }
  return itemCount;
}
