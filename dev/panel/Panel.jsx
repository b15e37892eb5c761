import {useState} from 'react';
import {dateOf} from '../../logic/calendar.js';
import {clock} from '../standIns/clock.js';
import {network} from '../standIns/network.js';
import {Notification} from './Notification.jsx';

/** The controls beside the phone frame. As a popover it is drawn outside the frame that holds it. */
export function Panel({onRelaunch}) {
  const [date, setDate] = useState(() => dateOf(clock.now()));

  function changeDate({target}) {
    setDate(target.value);
    if (target.validity.valid) {
      clock.setDate(target.value);
      onRelaunch();
    }
  }

  return (
    <aside
      id="panel"
      popover="manual"
      aria-label="Preview"
      ref={panel => {
        panel?.togglePopover(true);
      }}>
      <h2>Preview</h2>
      <label>
        Date
        <input
          type="date"
          min="2000-01-01"
          max="2099-12-31"
          value={date}
          onChange={changeDate}
        />
      </label>
      <label>
        Offline
        <input
          type="checkbox"
          onChange={event => network.setOffline(event.target.checked)}
        />
      </label>
      <Notification />
      <p>
        Hold the mouse button on a word to select it. Esc closes popups, as
        Android’s Back does.
      </p>
    </aside>
  );
}
