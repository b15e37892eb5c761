import {render} from '@testing-library/react-native';
import {Profiler, useLayoutEffect} from 'react';
import {IncrementalList} from '../../../components/layout/IncrementalList.jsx';

const ITEM_IDS = ['a', 'b', 'c', 'd', 'e'];

/** Renders five items with an initialCount of 2, and records how many are mounted at each commit. */
function renderList(initialKey) {
  const mountedIds = new Set();
  const itemCounts = [];

  function Item({id}) {
    useLayoutEffect(() => {
      mountedIds.add(id);
      return () => mountedIds.delete(id);
    }, [id]);
    return null;
  }

  const createList = resetKey => (
    <Profiler id="list" onRender={() => itemCounts.push(mountedIds.size)}>
      <IncrementalList initialCount={2} resetKey={resetKey}>
        {ITEM_IDS.map(id => (
          <Item key={id} id={id} />
        ))}
      </IncrementalList>
    </Profiler>
  );

  const {rerender} = render(createList(initialKey));
  return {itemCounts, setResetKey: resetKey => rerender(createList(resetKey))};
}

test('commits initialCount items before the rest', () => {
  const {itemCounts} = renderList('first');
  expect(itemCounts).toEqual([2, 5]);
});

test('restarts from initialCount when resetKey changes', () => {
  const {itemCounts, setResetKey} = renderList('first');
  setResetKey('second');
  expect(itemCounts).toEqual([2, 5, 2, 5]);
});

test('keeps all items mounted while resetKey is unchanged', () => {
  const {itemCounts, setResetKey} = renderList('first');
  setResetKey('first');
  expect(itemCounts).toEqual([2, 5, 5]);
});
