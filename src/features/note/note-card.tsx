import Pencil from 'lucide-react-native/icons/pencil';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Card } from '@/ui/card';
import { Icon, IconTile } from '@/ui/icon';
import { Text } from '@/ui/text';

import { type NoteRequest, openNoteEditor } from './note-request';

interface NoteCardProps extends Pick<NoteRequest, 'subtitle' | 'saveNote'> {
  note: string;
}

/** A saved record's note. Pressing it opens the note editor. */
export function NoteCard({ note, subtitle, saveNote }: NoteCardProps): ReactNode {
  const { t } = useTranslation('saved');
  const title = t(note ? 'record.editNote' : 'record.addNote');
  return (
    <Card>
      <Pressable
        role="button"
        aria-label={note ? `${title}: ${note}` : title}
        onPress={() => openNoteEditor({ title, subtitle, initialNote: note, saveNote })}
        className="flex-row gap-3 p-3.5 active:bg-primary-soft"
      >
        <IconTile glyph={StickyNote} />
        <Text
          font={note ? 'regular' : 'strong'}
          color={note ? 'text' : 'primary'}
          className="flex-1 self-center"
        >
          {note || title}
        </Text>
        <View className="pt-2.5">
          <Icon glyph={Pencil} size={18} color="muted" />
        </View>
      </Pressable>
    </Card>
  );
}
