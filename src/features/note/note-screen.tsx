import { Redirect, useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { countCharacters, MAX_NOTE_LENGTH } from '@/domain/saved/note-length';
import { Button } from '@/ui/button';
import { ConfirmPrompt } from '@/ui/confirm-dialog';
import { FadeIn } from '@/ui/fade-in';
import { goBack } from '@/ui/go-back';
import { useBottomPadding } from '@/ui/screen';
import { Text } from '@/ui/text';
import { TextField } from '@/ui/text-field';
import { useAnnouncement } from '@/ui/use-announcement';

import { type NoteRequest, releaseNoteRequest, useNoteRequest } from './note-request';

function Sheet({ children }: { children: ReactNode }): ReactNode {
  return (
    <View
      className="shrink gap-2.5 rounded-t-sheet border-t border-border bg-surface px-margin pt-5"
      style={{ paddingBottom: useBottomPadding() }}
    >
      {children}
    </View>
  );
}

function NoteEditor({
  title,
  subtitle,
  placeholder,
  initialNote = '',
  saveNote,
}: NoteRequest): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [note, setNote] = useState(initialNote);
  const [status, setStatus] = useState<'editing' | 'saving' | 'failed' | 'saved'>('editing');
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  const characterCount = countCharacters(note);
  const isTooLong = characterCount > MAX_NOTE_LENGTH;
  const saveError = status === 'failed' ? t('note.saveFailed') : '';
  const errorText = isTooLong ? t('note.tooLong', { max: MAX_NOTE_LENGTH }) : saveError;
  useAnnouncement(blockedAction ? t('note.discardTitle') : errorText);

  // Going back from the question returns to the note.
  usePreventRemove(note.trim() !== initialNote && status !== 'saved', ({ data }) =>
    setBlockedAction(blockedAction ? undefined : data.action),
  );
  useEffect(() => {
    if (status === 'saved') goBack();
  }, [status]);

  function submitNote(): void {
    setStatus('saving');
    saveNote(note.trim()).then(
      () => setStatus('saved'),
      () => setStatus('failed'),
    );
  }

  // Not a ConfirmDialog: iOS can freeze when a Modal and the screen under it close together.
  // https://github.com/software-mansion/react-native-screens/issues/2125
  if (blockedAction) {
    return (
      <Sheet>
        <ConfirmPrompt
          title={t('note.discardTitle')}
          message={t('note.discardMessage')}
          confirmLabel={t('note.discard')}
          cancelLabel={t('note.keepEditing')}
          isDestructive
          onConfirm={() => navigation.dispatch(blockedAction)}
          onCancel={() => setBlockedAction(undefined)}
        />
      </Sheet>
    );
  }
  return (
    <Sheet>
      <View>
        <Text role="heading" size="header" font="strong">
          {title}
        </Text>
        {subtitle ? (
          <Text size="caption" color="muted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      <TextField
        aria-label={t('note.label')}
        placeholder={placeholder ?? t('note.placeholder')}
        value={note}
        onChangeText={setNote}
        multiline
        autoFocus
        textAlignVertical="top"
        className={`h-28 min-h-12 shrink rounded-field border-2 bg-surface-alt p-3 font-regular text-[16px] ${isTooLong ? 'border-critical' : 'border-primary'}`}
      />
      <View className="flex-row gap-3">
        <Text role="alert" size="caption" color="criticalText" className="flex-1">
          {errorText}
        </Text>
        <Text
          size="caption"
          font="mono"
          color={isTooLong ? 'criticalText' : 'muted'}
        >{`${characterCount}/${MAX_NOTE_LENGTH}`}</Text>
      </View>
      <View className="flex-row gap-2">
        <Button label={t('cancel')} variant="outline" onPress={goBack} />
        <Button
          label={t('note.save')}
          onPress={submitNote}
          isDisabled={isTooLong || status === 'saving' || status === 'saved'}
          className="flex-1"
        />
      </View>
    </Sheet>
  );
}

/** A sheet over the previous screen that edits the note passed to openNoteEditor. */
export function NoteScreen(): ReactNode {
  const { t } = useTranslation();
  const request = useNoteRequest((state) => state.request);
  const insets = useSafeAreaInsets();
  useEffect(() => () => releaseNoteRequest(request), [request]);
  if (!request) return <Redirect href="/" />;
  return (
    <KeyboardAvoidingView behavior="padding" className="flex-1 bg-scrim">
      <Pressable
        role="button"
        aria-label={t('close')}
        onPress={goBack}
        className="flex-1"
        style={{ minHeight: insets.top }}
      />
      <FadeIn motion="sheet">
        <NoteEditor {...request} />
      </FadeIn>
    </KeyboardAvoidingView>
  );
}
