import fc from 'fast-check';
import {hasStrayed, mayLoad} from '../../../logic/videos/playerBounds.js';
import {readReport} from '../../../logic/videos/playerScripts.js';
import {playerSource} from '../../../logic/videos/playerSource.js';

const PAGE = 'https://tube.example/embed/1';
const FILE = 'https://media.example/v/1.mp4';

const ADDRESS = /<video src="((?:[^"&]|&#\d+;)*)"/;
const addressIn = ({html}) =>
  ADDRESS.exec(html)[1].replace(/&#(\d+);/g, (_, code) =>
    String.fromCharCode(code),
  );

describe('what the player loads', () => {
  test.each([PAGE, `${PAGE}?file=1.mp4`, `${FILE}/embed`, 'https://tube.mov'])(
    '%s is a page, and gets the app’s id as an HTTPS referrer',
    uri => {
      expect(playerSource(uri)).toEqual({
        uri,
        headers: {Referer: 'https://com.bereaguide/'},
      });
    },
  );

  test.each([FILE, `${FILE}?a=1&copy=2`, 'https://media.example/Lição.MP4'])(
    '%s plays in a video element',
    address => {
      expect(addressIn(playerSource(address))).toBe(address);
    },
  );

  test('a file can begin part-way', () => {
    expect(addressIn(playerSource(`${FILE}#t=5`, 90))).toBe(`${FILE}#t=90`);
  });

  test.each([
    ['https://www.youtube.com/embed/ID', '?autoplay=1&playsinline=1'],
    ['https://player.vimeo.com/video/ID?h=1', '&autoplay=1&playsinline=1'],
    ['https://www.youtube-nocookie.com/embed/ID?autoplay=0', ''],
  ])('%s gains "%s", to play at the first tap', (address, added) => {
    expect(playerSource(`${address}#t=9`).uri).toBe(`${address}${added}#t=9`);
  });

  test('an address stays text, whatever it holds', () => {
    const unit = fc.constantFrom(
      '"',
      "'",
      '<b>',
      '</video>',
      '&quot;',
      '&',
      '$&',
      'é',
      '=',
      '\\',
    );
    const outline = ({html}) => html.replace(ADDRESS, '');
    fc.assert(
      fc.property(fc.string({unit}), query => {
        const source = playerSource(`${FILE}?${query}`);
        expect(addressIn(source)).toBe(`${FILE}?${query}`);
        expect(outline(source)).toEqual(outline(playerSource(FILE)));
      }),
    );
  });
});

describe('where the player may go', () => {
  test.each([
    ['https://tube.example/embed/1?hl=es', true, true],
    ['https://WWW.Tube.example:443/@channel', true, true],
    ['about:blank', true, true],
    ['https://other.example/', false, true],
    ['https://other.example/@tube.example', false, true],
    ['https://tube.example.other.example/', false, true],
    ['https://tube.example:4430/', false, true],
    ['https://tube.example@other.example/', false, false],
    ['http://tube.example/embed/1', false, false],
    ['file:///video.html', false, false],
    ['intent://tube.example/#Intent;end', false, false],
    ['data:text/html,hello', false, false],
  ])('%s: as the page %s, as a frame in it %s', (url, asPage, asFrame) => {
    expect(mayLoad(PAGE, {url, isTopFrame: true})).toBe(asPage);
    expect(mayLoad(PAGE, {url, isTopFrame: false})).toBe(asFrame);
    expect(hasStrayed(PAGE, url)).toBe(!asPage);
  });

  test('a file’s page loads only itself, under whatever name Android gives it', () => {
    const allows = url => mayLoad(FILE, {url, isTopFrame: true});
    expect([playerSource(FILE).baseUrl, FILE, PAGE].map(allows)).toEqual([
      true,
      false,
      false,
    ]);
    expect(hasStrayed(FILE, 'data:text/html;charset=utf-8;base64,')).toBe(
      false,
    );
  });
});

test('only the player’s own reports are read', () => {
  expect(readReport('failed 75')).toEqual({event: 'failed', positionSec: 75});
  for (const message of ['', undefined, '{"event":"ready"}', 'constructor 1']) {
    expect(readReport(message)).toBeNull();
  }
});
