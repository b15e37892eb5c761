import {useEffect, useId, useState} from 'react';
import {useSelector} from 'react-redux';
import {useRuntime} from '../../data/hooks.js';
import {selectSaveStatus} from '../../data/state/studySelectors.js';
import {isBlank} from '../../logic/entries.js';

/**
 * The text of a box that saves itself. Keystrokes stay in a draft here, so that they render only
 * this box; `save` gets the text after a pause, on `finish`, and when the box goes away or turns
 * to another `subject`.
 */
export function useAutosave({subject, entry, save}) {
  const {pendingEdits, typing, now} = useRuntime();
  const id = useId();
  const [draft, setDraft] = useState(null);
  const storedStatus = useSelector(
    state => entry && selectSaveStatus(state, entry),
  );

  useEffect(() => () => pendingEdits.flush(id), [id, pendingEdits, subject]);

  const typed = draft?.subject === subject ? draft.text : null;
  const isAhead = typed !== null && (entry || !isBlank(typed));

  return {
    text: typed ?? entry?.text ?? '',
    status: isAhead && storedStatus !== 'failed' ? 'saving' : storedStatus,
    type(text) {
      typing.lastAt = now().getTime();
      setDraft({subject, text});
      pendingEdits.schedule(id, () => {
        save(text);
        // White space alone is not stored, but it stays in the box under the reader's hands.
        if (!isBlank(text)) {
          setDraft(null);
        }
      });
    },
    finish() {
      pendingEdits.flush(id);
      setDraft(null);
    },
  };
}
