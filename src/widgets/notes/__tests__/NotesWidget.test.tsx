import { screen } from '@testing-library/react-native';

import { buildLayout } from '../../../../test/builders/layout';
import { buildNote } from '../../../../test/builders/notes';
import { pressButton, pressControl, typeText } from '../../../../test/interactions';
import { readStoredRecords, relaunchApp, renderApp } from '../../../../test/renderApp';

function renderNotes(notes = []) {
  return renderApp({ records: { widgets: buildLayout(['notes', 0, 0, 2, 2]), notes } });
}

async function typeNewNote(text) {
  await pressButton(/Add note/);
  await typeText('Note', text);
}

test('adds a note of 280 characters, counting an emoji once', async () => {
  const text = '🎂'.repeat(280);
  await renderNotes();

  await typeNewNote(` ${text} `);
  await pressButton('Save');

  expect(screen.getByRole('button', { name: `Note: ${text}` })).toBeOnTheScreen();
});

test.each([
  ['over the limit', 'a'.repeat(283), 'Too long by 3. The limit is 280 characters.'],
  ['blank', '  \n', 'Write something first.'],
])('refuses a note that is %s and keeps the text', async (_description, text, expectedMessage) => {
  await renderNotes();

  await typeNewNote(text);
  await pressButton('Save');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByLabelText('Note')).toHaveProp('value', text);
});

test('edits the text and colour of a note', async () => {
  const services = await renderNotes([buildNote()]);

  await pressButton('Note: Buy milk');
  await typeText('Note', 'Buy oat milk');
  await pressControl('radio', 'green');
  await pressButton('Save');

  expect(await readStoredRecords(services, 'notes')).toMatchObject([
    { id: 'note-1', text: 'Buy oat milk', colour: 'green' },
  ]);
});

test('Undo restores a deleted note', async () => {
  await renderNotes([buildNote()]);
  await pressButton('Note: Buy milk');
  await pressButton('Delete note');
  expect(screen.queryByText('Buy milk')).not.toBeOnTheScreen();

  await pressButton('Undo');

  expect(screen.getByText('Buy milk')).toBeOnTheScreen();
});

test('keeps an unsaved note across a relaunch', async () => {
  const services = await renderNotes();
  await typeNewNote('Half a thou');

  await relaunchApp(services);
  await pressButton(/Add note/);

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Half a thou');
});

test('lists the notes that do not fit', async () => {
  await renderNotes([
    buildNote(),
    buildNote({ id: 'note-2', text: 'Older note', updatedAt: '2027-04-01T09:00:00.000Z' }),
  ]);

  await pressButton('Show all 2 notes');

  expect(screen.getByText('Older note')).toBeOnTheScreen();
});

test('does not show the notes of another profile', async () => {
  await renderNotes([buildNote({ profileId: 'other' })]);

  expect(screen.getByText('No notes')).toBeOnTheScreen();
});
