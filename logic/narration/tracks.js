import uuid from 'react-native-uuid';

/** Names a day or a week in one language: `en/2027-Q1-w02-d5`. */
export const keyOf = ({language, id}) => `${language}/${id}`;

export const narratedDays = week => week.days.filter(day => day.audioPath);

/** The name of a day's saved recording: plain ASCII whatever its path holds, and new when the path is. */
export function fileNameOf({language, id, audioPath}) {
  // iOS picks its decoder by the extension.
  const extension = audioPath.match(/\.\w+$/)?.[0] ?? '.mp3';
  return `${language}_${id}_${uuid.v5(audioPath, uuid.URL)}${extension}`;
}

export const keyOfFile = name => name.split('_', 2).join('/');
