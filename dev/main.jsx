import {useState} from 'react';
import {createRoot} from 'react-dom/client';
import {createPortal} from 'react-dom';
import {App} from '../App.jsx';
import {createRuntime} from '../data/runtime.js';
import {version} from '../package.json';
import {Panel} from './panel/Panel.jsx';
import {imitatePhoneTouches} from './phoneTouches.js';
import {previewServices} from './standIns/previewServices.js';

function Preview({runtime}) {
  const [launches, setLaunches] = useState(0);
  return (
    <>
      <App key={launches} runtime={runtime} />
      {createPortal(
        <Panel onRelaunch={() => setLaunches(launches + 1)} />,
        document.body,
      )}
    </>
  );
}

// A phone has its lessons and fonts from the start, so the preview loads them all before it begins.
const [lessons] = await Promise.all([
  fetch('/lessons.json').then(response => response.json()),
  ...[...document.fonts].map(font => font.load()),
]);
const runtime = createRuntime({...previewServices, lessons, version});

imitatePhoneTouches();
createRoot(document.getElementById('app')).render(
  <Preview runtime={runtime} />,
);
