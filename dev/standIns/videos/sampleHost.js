import {network} from '../network.js';

/** A reserved name that leads nowhere. The preview never requests it. */
export const SAMPLE_HOST = 'https://media.example/';

const FILES = import.meta.glob('./media/*', {
  query: '?no-inline',
  import: 'default',
  eager: true,
});
const UNLOADABLE = 'data:,';

/** Where the preview serves a sample address. Any other fails to load, as all do when offline. */
export function localAddress(address) {
  const [name, fragment] = address.replace(SAMPLE_HOST, '').split('#');
  const file = FILES[`./media/${name}`];
  if (!file || !network.isOnline()) {
    return UNLOADABLE;
  }
  return fragment ? `${file}#${fragment}` : file;
}
