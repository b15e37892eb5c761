/** Each language of the app: its own name for itself, and the locale that its dates follow. */
export const LANGUAGES = {
  en: {name: 'English', locale: 'en-US'},
  es: {name: 'Español', locale: 'es-419'},
  pt: {name: 'Português', locale: 'pt-BR'},
};

export const LANGUAGE_CODES = Object.keys(LANGUAGES);

/** The first of the device's preferred tags (`pt-BR`, `es-419`) that the app speaks, else English. */
export function pickLanguage(preferredTags) {
  const codes = preferredTags.map(tag => tag.split(/[-_]/)[0].toLowerCase());
  return codes.find(code => LANGUAGE_CODES.includes(code)) ?? 'en';
}
