import { act, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { notes } from '@/database/schema/notes';
import type { NoteInput } from '@/domain/note-form';

import { seedNote } from '../../../../test/builders/notes';
import { createDevice, renderApp } from '../../../../test/render-app';
import { flushUpdates, openTab, pressButton, pressControl } from '../../../../test/user-actions';

async function openNotes(...noteInputs: Partial<NoteInput>[]) {
  const device = await createDevice();
  for (const input of noteInputs) await seedNote(device, input);
  await renderApp(device);
  await openTab('Notes');
  return device;
}

/** Drags the first seeded note by `translationX`; a positive value is to the right. */
async function swipeNote(translationX: number) {
  act(() => fireGestureHandler(getByGestureTestId('note-swipe-id-000001'), [{ translationX }]));
  await flushUpdates();
}

describe('NotesScreen', () => {
  it('groups the open notes by due time', async () => {
    await openNotes(
      { title: 'Note D' },
      { title: 'Note C', dueAt: '2027-01-13T00:00' },
      { title: 'Note B', dueAt: '2027-01-12T11:30' },
      { title: 'Note A', dueAt: '2027-01-12T11:29' },
      { title: 'Note E', done: true },
    );

    const texts = screen
      .getAllByText(/^(Overdue|Today|Upcoming|No date|Note .)$/)
      .map((element) => element.props.children);

    expect(texts).toEqual([
      'Overdue',
      'Note A',
      'Today',
      'Note B',
      'Upcoming',
      'Note C',
      'No date',
      'Note D',
    ]);
  });

  it('moves a note to the Done list on a swipe to the right', async () => {
    await openNotes({ title: 'Gym' });

    await swipeNote(120);
    await pressControl('radio', 'Done');

    expect(await screen.findByRole('checkbox', { name: 'Gym, done' })).toBeChecked();
  });

  it('deletes a note on a swipe to the left', async () => {
    const device = await openNotes({ title: 'Gym' });

    await swipeNote(-120);

    expect(await device.database.reader.select().from(notes)).toEqual([]);
  });

  it.each([-120, 120])('undoes a swipe by %d dp', async (translationX) => {
    await openNotes({ title: 'Gym' });
    await swipeNote(translationX);

    await pressButton('Undo');

    expect(await screen.findByRole('checkbox', { name: 'Gym, done' })).not.toBeChecked();
  });

  it('ignores a short swipe', async () => {
    await openNotes({ title: 'Gym' });

    await swipeNote(-40);

    expect(screen.getByRole('button', { name: 'Gym' })).toBeOnTheScreen();
  });

  it('reopens a done note', async () => {
    await openNotes({ title: 'Gym', done: true });
    await pressControl('radio', 'Done');

    await pressControl('checkbox', 'Gym, done');

    expect(await screen.findByText('1 open')).toBeOnTheScreen();
  });

  it('reports a failed write', async () => {
    const device = await openNotes({ title: 'Gym' });
    device.sqlite.failMatchingStatement(/^delete from "notes"/);

    await swipeNote(-120);

    expect(device.toast.messages).toEqual([
      "Couldn't save. Nothing was changed. Please try again.",
    ]);
  });
});
