import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { EditorErrorBanner } from '@/components/texts/EditorErrorBanner';
import {
  AppText,
  ConfirmDialog,
  Row,
  ScreenContainer,
  SmallButton,
  TextButton,
  TextField,
  TopBar,
} from '@/components/ui';
import { useTextEditor } from '@/hooks/texts/useTextEditor';
import { useFrame } from '@/hooks/useFrame';
import { useOwnTexts } from '@/hooks/useStores';
import { formatCount } from '@/lib/format';
import { countCharacters, countGaps, MAX_BODY_LENGTH } from '@/lib/ownTexts';
import { GAP, TARGET } from '@/theme';
import type { ScreenProps } from '@/types/navigation';

/** The fraction of the length limit from which the character count is shown. */
const COUNTER_THRESHOLD = 0.9;

function formatBodyHint(body: string): string {
  const characterCount = countCharacters(body);
  if (characterCount >= COUNTER_THRESHOLD * MAX_BODY_LENGTH) {
    return `${characterCount.toLocaleString('en-GB')} characters`;
  }
  const gapCount = countGaps(body);
  return gapCount > 0 ? `${formatCount(gapCount, 'gap')} in [brackets] to fill` : ' ';
}

function TextEditor({ navigation, route }: ScreenProps<'TextEditor'>) {
  const { columnGutter } = useFrame();
  const editor = useTextEditor(route.params);
  const { id, isNew, fields, error } = editor;
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  async function handleSave() {
    if (!(await editor.saveText()) || !navigation.isFocused()) return;
    if (isNew) navigation.replace('OwnText', { id });
    else navigation.popTo('OwnText', { id });
  }

  function handleDiscard() {
    setIsConfirmingDiscard(false);
    editor.discardDraft();
  }

  return (
    <ScreenContainer accent="read">
      <TopBar title={isNew ? 'New text' : 'Edit text'}>
        <SmallButton text="Save" dismisses onPress={handleSave} />
      </TopBar>
      {error && (
        <View style={{ paddingHorizontal: columnGutter, paddingBottom: GAP.medium }}>
          <EditorErrorBanner error={error} fields={fields} />
        </View>
      )}
      <KeyboardAwareScrollView
        bottomOffset={GAP.wide}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.form, { paddingHorizontal: columnGutter }]}
      >
        {editor.isResumed && editor.hasDraft && (
          <TextButton
            label="Keep this draft and start another"
            onPress={() => navigation.replace('TextEditor', { isBlank: true })}
          />
        )}
        <TextField
          label="Title"
          placeholder="Optional"
          value={fields.title}
          isInvalid={error === 'titleTooLong'}
          onChangeText={(title) => editor.changeFields({ title })}
        />
        <TextField
          label="Text"
          placeholder="Type or paste what you need to say. For a list of words, put one on each line."
          multiline
          value={fields.body}
          isInvalid={error === 'bodyTooLong' || error === 'noWords'}
          onChangeText={(body) => editor.changeFields({ body })}
        />
        <Row spread style={styles.footer}>
          <AppText variant="small" tone="soft" style={styles.hint}>
            {formatBodyHint(fields.body)}
          </AppText>
          {editor.hasDraft && (
            <TextButton
              label="Discard draft"
              tone="soft"
              onPress={() => setIsConfirmingDiscard(true)}
            />
          )}
        </Row>
      </KeyboardAwareScrollView>
      {isConfirmingDiscard && (
        <ConfirmDialog
          title="Discard this draft?"
          confirmLabel="Discard"
          confirmTone="danger"
          onConfirm={handleDiscard}
          onClose={() => setIsConfirmingDiscard(false)}
        >
          What you have typed and not saved is removed.
        </ConfirmDialog>
      )}
    </ScreenContainer>
  );
}

export function TextEditorScreen(props: ScreenProps<'TextEditor'>) {
  const isLoaded = useOwnTexts((state) => state.isLoaded);
  return isLoaded ? <TextEditor {...props} /> : <ScreenContainer accent="read" />;
}

const styles = StyleSheet.create({
  form: { flexGrow: 1, gap: GAP.large },
  footer: { minHeight: TARGET, flexWrap: 'wrap', marginTop: -GAP.medium },
  hint: { flexShrink: 1 },
});
