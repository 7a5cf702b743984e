import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';

import { RowGroup } from '@/components/Card';
import { CheckRow } from '@/components/CheckRow';
import { FormScreen } from '@/components/FormScreen';
import { FormTextField } from '@/components/FormTextField';
import { IconButton } from '@/components/IconButton';
import { IconTile } from '@/components/IconTile';
import { QueryScreen } from '@/components/QueryScreen';
import { findNote } from '@/database/note.repository';
import type { Note } from '@/domain/note';
import { createNoteInput, noteFormSchema, type NoteInput } from '@/domain/note-form';
import { useDatabaseQuery } from '@/hooks/use-database-query';
import { useEditor } from '@/hooks/use-editor';
import { useEnvironment } from '@/hooks/use-environment';
import { useServiceContext } from '@/hooks/use-service-context';
import { saveNote } from '@/services/note.service';
import type { RootScreenProps } from '@/types/navigation';

import { DueTimeFields } from '../components/DueTimeFields';
import { useNoteActions } from '../hooks/use-note-actions';

function NoteEditor({ note }: { note?: Note }): ReactNode {
  const { toast } = useServiceContext();
  const { defaultReminderMin } = useEnvironment().settings;
  const { removeNote } = useNoteActions();
  const form = useForm<NoteInput>({
    resolver: zodResolver(noteFormSchema),
    defaultValues: note ?? createNoteInput(defaultReminderMin),
  });
  const { field: doneField } = useController({ control: form.control, name: 'done' });
  const editor = useEditor({
    form,
    save: (context, input) => saveNote(context, input, note?.id),
    onSaved: () => toast.show('Note saved'),
  });

  return (
    <FormScreen
      title={note ? 'Edit note' : 'New note'}
      saveLabel="Save note"
      submission={editor}
      actions={
        note && (
          <IconButton
            icon="trash-outline"
            label="Delete note"
            onPress={() => removeNote(note, { onSuccess: editor.closeEditor })}
          />
        )
      }
    >
      <FormTextField
        form={form}
        name="title"
        nextName="body"
        label="Title"
        placeholder="What needs doing?"
        autoFocus={!note}
      />
      <FormTextField form={form} name="body" label="Details" placeholder="Optional" multiline />
      <DueTimeFields control={form.control} />
      {note && (
        <RowGroup>
          <CheckRow
            role="checkbox"
            title="Done"
            leading={<IconTile icon="checkmark-done-outline" tone="success" />}
            isChecked={doneField.value}
            onPress={() => doneField.onChange(!doneField.value)}
          />
        </RowGroup>
      )}
    </FormScreen>
  );
}

function ExistingNoteEditor({ noteId }: { noteId: string }): ReactNode {
  const query = useDatabaseQuery(['note', noteId], (reader) => findNote(reader, noteId));
  return <QueryScreen query={query}>{(note) => <NoteEditor note={note} />}</QueryScreen>;
}

export function NoteEditorScreen({ route }: RootScreenProps<'NoteEditor'>): ReactNode {
  return route.params ? <ExistingNoteEditor noteId={route.params.noteId} /> : <NoteEditor />;
}
