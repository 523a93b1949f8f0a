import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { TitleBlock } from '@/components/practice/TitleBlock';
import { IconDisc } from '@/components/ui';
import { ContentRow } from '@/components/unlock/ContentRow';
import { EXERCISES, findBundledExercise } from '@/content/catalogue';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { formatVerdictCounts } from '@/lib/format';
import type { OnsetTool } from '@/stores/tools/onsetTool';
import { COLUMN_WIDTH, GAP, TAB_BAR_HEIGHT } from '@/theme';

export function ExerciseResult({ tool, exerciseId }: { tool: OnsetTool; exerciseId: string }) {
  const { gentle, sudden } = useStore(tool, (state) => state.counts);
  const exercise = findBundledExercise(exerciseId);
  const nextExercise = exercise && EXERCISES.find(({ order }) => order === exercise.order + 1);
  const countsText = formatVerdictCounts(gentle, sudden);
  useAnnouncement(`Finished. ${countsText}`);

  return (
    <View style={styles.result}>
      <View style={styles.icon}>
        <IconDisc name="leaf" size={72} />
      </View>
      <TitleBlock eyebrow="Finished" title={countsText} detail="Every try counts as practice." />
      {nextExercise && (
        <ContentRow
          title="Next exercise"
          detail={nextExercise.title}
          content={nextExercise}
          destination={['OnsetExercise', { id: nextExercise.id }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  result: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    gap: GAP.large,
    // Leaves space for the "Saved" toast.
    paddingBottom: TAB_BAR_HEIGHT,
  },
  icon: { alignItems: 'center' },
});
