import { getErrorMessages } from '@test/getErrorMessages';
import { createNoteField } from './noteField';

test('blank text yields null', () => {
  expect(createNoteField('Old note').schema.parse(' \n')).toBeNull();
});

test('edited text is trimmed', () => {
  expect(createNoteField(null).schema.parse(' 10W-40 ')).toBe('10W-40');
});

test('untouched text is not trimmed', () => {
  expect(createNoteField(' 10W-40 ').schema.parse(' 10W-40 ')).toBe(' 10W-40 ');
});

test('text over the limit is rejected', () => {
  expect(getErrorMessages(createNoteField(null).schema, 'x'.repeat(2001))).toEqual([
    'Keep the note to 2000 characters or fewer.',
  ]);
});
