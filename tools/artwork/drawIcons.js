import {Resvg} from '@resvg/resvg-js';
import {opaquePng} from './opaquePng.js';

const ANDROID = 'android/app/src/main/res';
const IOS = 'ios/Berea/Images.xcassets';
const DENSITIES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};

// The master is drawn for a square; a circle needs more room at the corners.
const ROUND_SCALE = 0.88;
// A launcher shows the middle 72 dp of an adaptive icon's 108.
const ADAPTIVE_SCALE = (ROUND_SCALE * 72) / 108;

const GROUND = '<use href="#ground"/>';
const mark = scale =>
  `<use href="#mark" transform="translate(512 512) scale(${scale}) translate(-512 -512)"/>`;

const SQUARE = GROUND + mark(1);
const FOREGROUND = mark(ADAPTIVE_SCALE);
const ROUND = `
  <clipPath id="disc"><circle cx="512" cy="512" r="512"/></clipPath>
  <g clip-path="url(#disc)">${GROUND}${mark(ROUND_SCALE)}</g>`;
const MONOCHROME = `
  <style>
    #mark * {fill: #fff}
    #mark .page {stroke: #000; stroke-width: 22; stroke-linejoin: round}
    #mark .print {fill: none; stroke: #000}
    #mark .hollow {fill: #000}
  </style>
  <mask id="shape">${FOREGROUND}</mask>
  <rect width="1024" height="1024" mask="url(#shape)"/>`;

/** Every launcher and launch-screen picture, as [{file, bytes}]. */
export function drawIcons(masterSvg) {
  const draw = (picture, width) =>
    new Resvg(
      `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1024 1024"><defs>${masterSvg}</defs>${picture}</svg>`,
      {fitTo: {mode: 'width', value: width}, font: {loadSystemFonts: false}},
    ).render();
  const png = (file, picture, width) => ({
    file,
    bytes: draw(picture, width).asPng(),
  });

  return [
    ...Object.entries(DENSITIES).flatMap(([density, scale]) => {
      const stem = `${ANDROID}/mipmap-${density}/ic_launcher`;
      return [
        png(`${stem}.png`, ROUND, 48 * scale),
        png(`${stem}_foreground.png`, FOREGROUND, 108 * scale),
        png(`${stem}_monochrome.png`, MONOCHROME, 108 * scale),
      ];
    }),
    png(`${ANDROID}/drawable-nodpi/launch_icon.png`, ROUND, 120 * 4),
    ...[2, 3].map(scale =>
      png(`${IOS}/LaunchIcon.imageset/icon@${scale}x.png`, ROUND, 120 * scale),
    ),
    {
      file: `${IOS}/AppIcon.appiconset/icon.png`,
      bytes: opaquePng(draw(SQUARE, 1024)),
    },
  ];
}
