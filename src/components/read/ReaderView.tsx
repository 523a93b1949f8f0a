import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AudioWarnings } from '@/components/audio/AudioWarnings';
import { DelayControl } from '@/components/daf/DelayControl';
import { ElapsedTime } from '@/components/practice/ElapsedTime';
import { HelpButton } from '@/components/practice/HelpButton';
import { LitText } from '@/components/practice/LitText';
import { ToolLayout } from '@/components/practice/ToolLayout';
import {
  ScreenContainer,
  PillButton,
  Quantity,
  RoundButton,
  Row,
  Sheet,
  Stepper,
  TopBar,
  AppText,
} from '@/components/ui';
import { levelAndTopic } from '@/content/catalogue';
import { useReader } from '@/hooks/tools/useReader';
import { useFrame } from '@/hooks/useFrame';
import { useSetting } from '@/hooks/useStores';
import { paragraphsOf } from '@/lib/pace/script';
import { PACE_WPM } from '@/lib/ranges';
import { GAP } from '@/theme';
import type { ReadingText } from '@/types/content';

import { ReaderDaf } from './ReaderDaf';
import { ReadingProgress } from './ReadingProgress';

export function ReaderView({ text, onLeave }: { text: ReadingText; onLeave(): void }) {
  const reader = useReader(text);
  const { practice, running, finished, underWay, script, place, echo, dafOn } = reader;
  const { isTablet, isCompact } = useFrame();
  const [wpm, setWpm] = useSetting('readWpm');
  const [adjustingDaf, setAdjustingDaf] = useState(false);
  const goLabel = finished ? 'Read again' : underWay ? 'Resume' : 'Start';

  return (
    <ScreenContainer accent="read">
      <TopBar title={text.title}>
        <HelpButton tool="read" />
      </TopBar>
      <ToolLayout
        largeStage
        status={
          <>
            <Row>
              <View style={styles.progress}>
                <Row spread>
                  <AppText variant="caps" tone="soft" style={styles.caption}>
                    {finished ? 'Finished' : levelAndTopic(text)}
                  </AppText>
                  <ElapsedTime practice={practice} />
                </Row>
                <ReadingProgress script={script} place={place} finished={finished} />
              </View>
              <RoundButton
                label="Back a sentence"
                icon="arrow-undo-outline"
                onPress={reader.backASentence}
              />
            </Row>
            <AudioWarnings problems={reader.problems} />
          </>
        }
        stage={
          <LitText
            variant="reading"
            scale={isTablet ? 1.1 : isCompact ? 0.86 : 1}
            spokenTone="faint"
            script={script}
            paragraphs={paragraphsOf(script)}
            place={place}
            lit={underWay}
            onPick={reader.goTo}
            minHeight={130}
            style={styles.text}
          />
        }
        controls={
          <>
            <Stepper
              name="pace"
              unit="words a minute"
              value={wpm}
              range={PACE_WPM}
              onChange={setWpm}
            >
              <Quantity
                value={wpm}
                unit="words a minute"
                variant={isCompact ? 'heading' : 'title'}
              />
            </Stepper>
            <ReaderDaf
              on={dafOn}
              plan={echo.plan}
              onChange={reader.switchDaf}
              onShowAll={() => setAdjustingDaf(true)}
            />
          </>
        }
        actions={
          <>
            <PillButton variant="plain" label="Finish" onPress={onLeave} />
            <PillButton
              label={running ? 'Pause' : goLabel}
              icon={running ? 'pause' : finished ? 'refresh' : 'play'}
              disabled={!running && dafOn && echo.blocked}
              busy={echo.status === 'opening'}
              onPress={running ? reader.pause : reader.read}
            />
          </>
        }
      />
      {adjustingDaf && (
        <Sheet title="DAF while reading" onClose={() => setAdjustingDaf(false)}>
          <Quantity value={echo.plan.delayMs} unit="ms delay" />
          <DelayControl plan={echo.plan} />
        </Sheet>
      )}
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  progress: { flex: 1, gap: GAP.small },
  caption: { flexShrink: 1 },
  // About 60 characters a line.
  text: { width: '100%', maxWidth: 760, alignSelf: 'center' },
});
