import {createRuntime} from '../../../../data/runtime.js';
import {
  selectIsSaved,
  selectPosition,
  selectWeekSave,
} from '../../../../data/state/playbackSlice.js';
import {settle, storageOver} from '../../../support/studyApp.js';
import {editionOf} from '../../../support/studyLessons.js';

export const HOST = 'https://media.example';
export const RECORDING = `ID3${'sound'.repeat(2000)}`;

const plainPath = (language, id) => `audio/${language}/${id}.mp3`;

/** Two weeks in English and Spanish, each day 200 seconds long. */
export function narratedLessons({pathOf = plainPath, ...quarter} = {}) {
  const narrate = language => {
    const edition = editionOf({length: 2, ...quarter});
    const outline = JSON.parse(edition.quarters[0].outline);
    for (const day of outline.weeks.flatMap(week => week.days)) {
      day.audioPath = pathOf(language, day.id);
      day.audioDurationSec = 200;
    }
    edition.quarters[0].outline = JSON.stringify(outline);
    return edition;
  };
  return {en: narrate('en'), es: narrate('es')};
}

/** A player that does as it is told once `wait` lets it, and says only what a test makes it `emit`. */
export function fakePlayer(wait = () => {}) {
  const command = change => async argument => {
    await wait();
    Object.assign(player, change(argument));
  };
  const player = {
    track: null,
    isOn: false,
    onEvent: listener => (player.listener = listener),
    emit: (type, details) =>
      player.listener({type, trackId: player.track.id, ...details}),
    load: command(track => ({track, isOn: false, at: track.startSec})),
    play: command(() => ({isOn: true})),
    pause: command(() => ({isOn: false})),
    seekTo: command(at => ({at})),
    stop: command(() => ({track: null, isOn: false})),
    playFor(seconds, durationSec = 200) {
      for (let i = 0; i < seconds; i++) {
        player.emit('progress', {positionSec: ++player.at, durationSec});
      }
    },
  };
  return player;
}

/** Files in a Map. A download holds whatever `files.fetch(url)` resolves to. */
export function fakeFiles(fetch = async () => RECORDING) {
  const folder = new Map();
  const files = {
    folder,
    fetch: jest.fn(fetch),
    list: jest.fn(async () => [...folder.keys()]),
    download: (url, name) => ({
      cancel() {},
      done: files.fetch(url).then(body => {
        folder.set(name, body);
        return {status: 200, bytes: body.length, totalBytes: body.length};
      }),
    }),
    readHead: async (name, bytes) => folder.get(name).slice(0, bytes),
    rename: async (from, to) => folder.set(to, folder.get(from)).delete(from),
    remove: async name => folder.delete(name),
    urlOf: async name => `file:///${name}`,
    freeBytes: async () => 1e9,
  };
  return files;
}

export const noDownloads = () =>
  fakeFiles(() => Promise.reject(new Error('Offline')));

/** The app without its screens. To restart it, hand the same `disk` and `files` to another. */
export async function startListening({
  disk = new Map(),
  storage = storageOver(disk),
  lessons = narratedLessons(),
  ...parts
} = {}) {
  const audio = {
    host: HOST,
    player: fakePlayer(),
    files: fakeFiles(),
    askToNotify: jest.fn(async () => {}),
    onRemote: listener => (audio.remote = listener),
    ...parts,
  };
  const runtime = createRuntime({
    storage,
    lessons,
    audio,
    now: () => new Date(2027, 0, 7, 9),
    preferredLanguages: () => ['en-US'],
  });
  await runtime.opened;
  const {getState} = runtime.store;
  const week = runtime.editionFor('en').week('2027-Q1-w02');
  const [thursday, friday] = week.days.slice(5);
  return {
    ...audio,
    runtime,
    disk,
    week,
    thursday,
    friday,
    jueves: runtime.editionFor('es').day(thursday.id),
    narrator: runtime.narrator,
    /** The status, followed by its cause if it has one. */
    status() {
      const {status, cause} = getState().playback;
      return cause ? `${status}: ${cause}` : status;
    },
    position: (day = thursday) => selectPosition(getState(), day).positionSec,
    duration: (day = thursday) => selectPosition(getState(), day).durationSec,
    savedDays: () =>
      week.days
        .filter(day => selectIsSaved(getState(), day))
        .map(day => day.weekday),
    weekSave: () => selectWeekSave(getState(), week),
  };
}

/** Presses Play on a day, and lets it sound for some seconds. Needs Jest's fake timers. */
export async function listen({narrator, player}, day, seconds = 0) {
  narrator.play(day);
  await settle();
  player.emit('ready');
  player.playFor(seconds);
  await settle();
}
