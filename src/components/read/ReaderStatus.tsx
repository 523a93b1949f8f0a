import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { SentenceButton } from '@/components/pacer/SentenceButton';
import { ElapsedTime } from '@/components/practice/ElapsedTime';
import { AppText, Meter, Row } from '@/components/ui';
import { useVisitSetting } from '@/hooks/useStores';
import { formatExactDuration } from '@/lib/format';
import { getProgress } from '@/lib/pace/pacerSteps';
import type { PacerPractice } from '@/stores/practice/pacerPractice';
import { GAP } from '@/theme';

export function ReaderStatus({ practice, caption }: { practice: PacerPractice; caption: string }) {
  const { pacer, session, settings } = practice;
  const finishedSec = useStore(practice, (state) => state.finishedSec);
  const isRepeating = useVisitSetting(settings, 'readSentenceMode').value === 'repeat';
  const percent = useStore(pacer, ({ step, sentences }) =>
    Math.round(100 * getProgress(step, sentences)),
  );

  return (
    <Row gap={GAP.small}>
      <View style={styles.progress}>
        <Row spread>
          <AppText variant="caps" tone="soft" maxFontSizeMultiplier={1.4} style={styles.caption}>
            {finishedSec === null ? caption : 'Finished'}
          </AppText>
          {finishedSec === null ? (
            <ElapsedTime session={session} />
          ) : (
            <AppText variant="subheading" maxFontSizeMultiplier={1.4}>
              {formatExactDuration(finishedSec)}
            </AppText>
          )}
        </Row>
        <Meter label="Reading progress" ratio={percent / 100} />
      </View>
      <SentenceButton pacer={pacer} direction="back" />
      {isRepeating && finishedSec === null && <SentenceButton pacer={pacer} direction="next" />}
    </Row>
  );
}

const styles = StyleSheet.create({
  progress: { flex: 1, gap: GAP.small, paddingRight: GAP.tight },
  caption: { flexShrink: 1 },
});
