import { screen } from '@testing-library/react-native';

import { findNote } from '@/database/note.repository';
import type { NoteInput } from '@/domain/note-form';

import { seedNoteWithReminder } from '../../../../test/builders/notes';
import { createDevice, renderApp } from '../../../../test/render-app';
import type { TestContext } from '../../../../test/test-context';
import {
  fillField,
  openTab,
  pickDateTime,
  pressButton,
  pressControl,
} from '../../../../test/user-actions';

async function startNewNote(device?: TestContext) {
  const context = await renderApp(device);
  await openTab('Notes');
  await pressButton('New note');
  await fillField('Title', 'Gym');
  return context;
}

async function saveWithDefaultReminder() {
  await pressControl('switch', 'Date and time');
  await pressButton('Save note');
}

async function openNoteFromTimeline(changes: Partial<NoteInput> = {}) {
  const device = await createDevice();
  const noteId = await seedNoteWithReminder(device, changes);
  await renderApp(device);
  await pressButton('Note, 14:00 Buy foils');
  return { device, noteId };
}

describe('NoteEditorScreen', () => {
  it('adds a note in 3 taps', async () => {
    await startNewNote();

    await pressButton('Save note');

    expect(await screen.findByRole('button', { name: 'Gym' })).toBeOnTheScreen();
  });

  it('requires a title', async () => {
    await startNewNote();
    await fillField('Title', '   ');

    await pressButton('Save note');

    expect(await screen.findByText('Enter a title')).toBeOnTheScreen();
  });

  it('does not ask for permission for a note without a due time', async () => {
    const device = await startNewNote();

    await pressButton('Save note');
    await screen.findByRole('button', { name: 'Gym' });

    expect(await device.notifier.getPermission()).toBe('undetermined');
  });

  it('asks for permission when the first reminder is saved', async () => {
    const device = await startNewNote();

    await saveWithDefaultReminder();

    expect(await device.notifier.getPermission()).toBe('granted');
  });

  it('schedules nothing when the reminder is switched off', async () => {
    const { device } = await openNoteFromTimeline();

    await pressControl('switch', 'Remind me');
    await pressButton('Save note');

    expect(device.notifier.listPending()).toEqual([]);
  });

  it('saves the note and reports the failure when the notifier rejects', async () => {
    const device = await startNewNote();
    device.notifier.setScheduleError(new Error('alarm limit reached'));

    await saveWithDefaultReminder();

    expect(await screen.findByRole('button', { name: /^Gym, 13:00/ })).toBeOnTheScreen();
    expect(device.toast.messages).toContain("Couldn't set your reminders");
  });

  it('warns when notification permission is denied', async () => {
    const device = await createDevice();
    device.notifier.setPermission('denied');
    await startNewNote(device);

    await pressControl('switch', 'Date and time');

    expect(await screen.findByText(/^Notifications are off/)).toBeOnTheScreen();
  });

  it.each([
    ['11:00', 0],
    ['12:00', 1],
    ['12:01', 0],
  ])(
    'at 11:30, for a 30 min reminder of a note due at %s, shows %d warnings',
    async (time, expectedCount) => {
      const device = await startNewNote();
      await pressControl('switch', 'Date and time');

      await pickDateTime(device, /^Time/, `2027-01-12T${time}`);

      expect(screen.queryAllByText(/^The time for this reminder has passed/)).toHaveLength(
        expectedCount,
      );
    },
  );

  it('keeps every value on a save without changes', async () => {
    const { device, noteId } = await openNoteFromTimeline({
      body: 'Two rolls\nGloves',
      reminderMin: 47,
    });
    const expectedNote = await findNote(device.database.reader, noteId);

    await pressButton('Save note');

    expect(await findNote(device.database.reader, noteId)).toEqual(expectedNote);
  });

  it('marks the note done', async () => {
    const { device, noteId } = await openNoteFromTimeline();

    await pressControl('checkbox', 'Done');
    await pressButton('Save note');

    expect(await findNote(device.database.reader, noteId)).toMatchObject({ done: true });
  });

  it('restores the reminder of a deleted note on Undo', async () => {
    const { device } = await openNoteFromTimeline();
    await pressButton('Delete note');

    await pressButton('Undo');

    expect(device.notifier.listPending()).toMatchObject([{ title: 'Buy foils' }]);
  });
});
