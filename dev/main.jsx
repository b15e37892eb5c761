import {useState} from 'react';
import {createRoot} from 'react-dom/client';
import {createPortal} from 'react-dom';
import {App} from '../App.jsx';
import {createRuntime} from '../data/runtime.js';
import {version} from '../package.json';
import {loadBundled} from './loadBundled.js';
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

const lessons = await loadBundled('/lessons.json');
const runtime = createRuntime({...previewServices, lessons, version});

imitatePhoneTouches();
createRoot(document.getElementById('app')).render(
  <Preview runtime={runtime} />,
);
