import {useSyncExternalStore} from 'react';
import {Glyph} from '../../components/text/Glyph.jsx';
import {clockTime} from '../../logic/clockTime.js';
import {SKIP_SEC} from '../../logic/narration/position.js';
import {notification} from '../standIns/audio/notification.js';
import './notification.css';

function Control({icon, label, ...command}) {
  return (
    <button
      type="button"
      aria-label={`Notification: ${label}`}
      onClick={() => notification.send(command)}>
      <Glyph name={icon} tone="onAccent" />
    </button>
  );
}

/** Stands in for the phone's media notification and lock-screen controls. */
export function Notification() {
  const shown = useSyncExternalStore(notification.subscribe, notification.read);
  if (!shown) {
    return <p>Play a day’s narration, and its notification appears here.</p>;
  }
  const {title, subtitle, album, isPlaying, positionSec, durationSec} = shown;
  const toggle = isPlaying ? 'pause' : 'play';
  return (
    <section id="notification" aria-label="Notification">
      <small>{album} · notification</small>
      <strong>{title}</strong>
      <small>{subtitle}</small>
      <input
        type="range"
        aria-label="Notification: seek"
        aria-valuetext={clockTime(positionSec)}
        max={Math.floor(durationSec)}
        value={Math.floor(positionSec)}
        onChange={({target}) =>
          notification.send({type: 'seek', seconds: target.valueAsNumber})
        }
      />
      <div>
        <Control
          icon="rewind-15"
          label="rewind"
          type="skip"
          seconds={-SKIP_SEC}
        />
        <Control icon={toggle} label={toggle} type={toggle} />
        <Control
          icon="fast-forward-15"
          label="skip ahead"
          type="skip"
          seconds={SKIP_SEC}
        />
      </div>
    </section>
  );
}
