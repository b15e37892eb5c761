// Lower bounds, so that an estimate errs towards rendering too many sections.
const CHARACTER_WIDTH_EM = 0.45;
const LINE_HEIGHT_EM = 1.5;
const ANSWER_BOX_HEIGHT = 120;

function estimateSectionHeight([block], width, fontSize) {
  const textWidth = block.text.length * fontSize * CHARACTER_WIDTH_EM;
  const textHeight = Math.ceil(textWidth / width) * fontSize * LINE_HEIGHT_EM;
  return block.type === 'question'
    ? textHeight + ANSWER_BOX_HEIGHT
    : textHeight;
}

/** Estimates, before layout, how many leading `sections` fill a viewport of `width` by `height`. */
export function countVisibleSections(sections, {width, height, fontSize}) {
  let sectionCount = 0;
  let totalHeight = 0;
  while (sectionCount < sections.length && totalHeight < height) {
    totalHeight += estimateSectionHeight(
      sections[sectionCount],
      width,
      fontSize,
    );
    sectionCount++;
  }
  return sectionCount;
}
