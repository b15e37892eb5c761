const HTTPS_FOLDER = /^https:\/\/[^\s/?#@]+(\/[^\s?#]*)?$/i;

/** The `mediaHost` of app.json without its closing slash, or null while it is unset. */
export function readMediaHost(setting) {
  const host = (setting ?? '').trim().replace(/\/+$/, '');
  if (host && !HTTPS_FOLDER.test(host)) {
    throw new Error(
      `mediaHost in app.json must be an HTTPS address such as https://media.example/berea, not "${setting}".`,
    );
  }
  return host || null;
}

export const mediaUrl = (host, path) =>
  `${host}/${path.split('/').map(encodeURIComponent).join('/')}`;
