/** A valid video record, on a host name that leads nowhere. */
export const videoOf = (id, fields) => ({
  id,
  title: `Video ${id}`,
  durationSec: 312,
  thumbnailUrl: `https://media.example/t/${id}.jpg`,
  embedUrl: `https://media.example/e/${id}`,
  ...fields,
});
