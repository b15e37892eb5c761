import {isSameWording} from '../../logic/wording.js';

test.each([
  ['Why does He frogive first?', 'Why does He forgive first?'],
  ['What does the the Father say?', 'What does the Father say?'],
  ['What does Father say?', 'What does the Father say?'],
  ['Whatdid they leave?', 'What did they leave?'],
  ['¿Que dejo Levi?', '¿Qué dejó Leví?'],
  ['Read Mark 2:72. What changes', 'Read Mark 2:27. What changes?'],
  [
    'Where is the resurection in Mark, and what does it mean for yuor week?',
    'Where is the resurrection in Mark, and what does it mean for your week?',
  ],
])('"%s" is a slip for "%s"', (slip, mended) => {
  expect([isSameWording(slip, mended), isSameWording(mended, slip)]).toEqual([
    true,
    true,
  ]);
});

test.each([
  ['Why did Jesus heal?', 'Why did Jesus weep?'],
  ['Who was sent?', 'Why was sent?'],
  ['Why did they believe?', 'Why did they not believe?'],
  ['What is possible here?', 'What is impossible here?'],
  ['Read Mark 2:5. What do you learn?', 'Read Mark 3:5. What do you learn?'],
  ['What did the man say?', 'What did the son say?'],
  ['What do you see?', 'What do you see in the life of Peter?'],
  ['¿Por qué creyeron?', '¿Por qué no creyeron?'],
])('"%s" is another question than "%s"', (one, other) => {
  expect([isSameWording(one, other), isSameWording(other, one)]).toEqual([
    false,
    false,
  ]);
});
