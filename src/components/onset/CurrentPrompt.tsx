import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { TitleBlock } from '@/components/practice/TitleBlock';
import type { OnsetTool } from '@/stores/tools/onsetTool';
import type { OnsetPrompt } from '@/types/content';

function getPromptScale(text: string): number {
  if (text.length <= 9) return 2.1;
  if (text.length <= 24) return 1.5;
  return text.length <= 70 ? 1.25 : 1;
}

export function CurrentPrompt({ tool, prompts }: { tool: OnsetTool; prompts: OnsetPrompt[] }) {
  const promptIndex = useStore(tool, (state) => state.promptIndex);
  const prompt = prompts[promptIndex];
  if (!prompt) return null;
  return (
    <View style={styles.prompt}>
      <TitleBlock
        eyebrow={`Prompt ${promptIndex + 1} of ${prompts.length}`}
        title={prompt.text}
        spokenTitle={prompt.spokenLabel}
        titleScale={getPromptScale(prompt.text)}
        detail={prompt.coaching}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: { flexGrow: 1, justifyContent: 'center' },
});
