// Remakes the sample clips from the drawings in media/: node dev/standIns/videos/makeClips.js
// It needs espeak-ng and ffmpeg.
import {execFileSync} from 'node:child_process';
import {mkdtempSync, readFileSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {Resvg} from '@resvg/resvg-js';

const DRAWINGS = ['lake', 'village', 'pasture', 'lamp'];
const SPEECH = {
  en: [
    'en-us',
    'This is a sample clip for the Berea preview. On a phone, the videos chosen for the week play here.',
  ],
  es: [
    'es-419',
    'Este es un video de muestra de Berea. En el teléfono, aquí se ven los videos elegidos para la semana.',
  ],
  pt: [
    'pt-br',
    'Este é um vídeo de exemplo do Berea. No celular, aqui passam os vídeos escolhidos para a semana.',
  ],
};
const FFMPEG_OPTIONS = [
  '-y -loglevel error',
  ...DRAWINGS.map(name => `-loop 1 -framerate 20 -t 4 -i ${name}.png`),
  '-i speech.wav -filter_complex',
  '[0][1]xfade=slideleft:0.5:2.5[a];[a][2]xfade=slideleft:0.5:5.5[b];[b][3]xfade=slideleft:0.5:8.5,format=yuv420p;[4]apad',
  '-t 12 -c:v libx264 -preset veryslow -crf 31 -c:a aac -b:a 24k -movflags +faststart -bitexact',
].flatMap(options => options.split(' '));

const media = path.join(import.meta.dirname, 'media');
const cwd = mkdtempSync(path.join(tmpdir(), 'berea-clips-'));
try {
  for (const name of DRAWINGS) {
    const drawing = new Resvg(readFileSync(path.join(media, `${name}.svg`)));
    writeFileSync(path.join(cwd, `${name}.png`), drawing.render().asPng());
  }
  for (const [language, [voice, words]] of Object.entries(SPEECH)) {
    const clip = path.join(media, `${language}.mp4`);
    execFileSync(
      'espeak-ng',
      ['-v', voice, '-s', '140', '-w', 'speech.wav', words],
      {cwd},
    );
    execFileSync('ffmpeg', [...FFMPEG_OPTIONS, clip], {cwd});
  }
} finally {
  rmSync(cwd, {recursive: true});
}
