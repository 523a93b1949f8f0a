import { useState } from 'react';
import { useStore } from 'zustand';

import { AudioWarnings } from '@/components/audio/AudioWarnings';
import { PacerOptions } from '@/components/pacer/PacerOptions';
import { PacerSoundSheet } from '@/components/pacer/PacerSoundSheet';
import { ReadyButton } from '@/components/pacer/ReadyButton';
import { HelpButton } from '@/components/practice/HelpButton';
import { ToolLayout } from '@/components/practice/ToolLayout';
import { IconDisc, PillButton, ScreenContainer, Sheet, TopBar } from '@/components/ui';
import { ContentRow } from '@/components/unlock/ContentRow';
import { usePacerPractice } from '@/hooks/practice/usePacerPractice';
import { usePacerSheets } from '@/hooks/practice/usePacerSheets';
import { useVisit } from '@/hooks/practice/useVisit';
import { useStores } from '@/hooks/useStores';
import { getSentenceStart } from '@/lib/pace/pacerSteps';
import { findNextText } from '@/lib/texts';
import { createReaderTool } from '@/stores/tools/readerTool';
import type { ReaderContent } from '@/types/content';
import type { VisitParams } from '@/types/navigation';

import { ReaderControls } from './ReaderControls';
import { ReaderStatus } from './ReaderStatus';
import { ReaderText } from './ReaderText';

interface Props {
  text: ReaderContent;
  params: VisitParams;
  onFinish(): void;
}

export function ReaderView({ text, params, onFinish }: Props) {
  const stores = useStores();
  const { settings, repeatsDaf } = useVisit(params);
  const [practice] = useState(() => createReaderTool(stores, settings, text));
  const [startsWithDaf] = useState(
    () => repeatsDaf && stores.entitlement.getState().value.unlocked,
  );
  const { phase, isDafOn, isOpening, problems } = usePacerPractice(practice, startsWithDaf);
  const { openSheet, showSheet, closeSheet } = usePacerSheets(practice);
  const { pacer } = practice;
  const isFinished = useStore(practice, ({ finishedSec }) => finishedSec !== null);
  const hasMoved = useStore(pacer, ({ step }) => step.sentenceIndex + step.unitIndex > 0);
  const nextText = isFinished ? findNextText(text.id) : undefined;

  function readAgain() {
    pacer.moveTo(getSentenceStart(0));
    void practice.start();
  }

  function getMainAction() {
    if (phase === 'running')
      return { label: 'Pause', icon: 'pause', onPress: practice.pause } as const;
    if (isFinished) return { label: 'Read again', icon: 'refresh', onPress: readAgain } as const;
    const label = phase === 'paused' || hasMoved ? 'Resume' : 'Start';
    return { label, icon: 'play', onPress: practice.start } as const;
  }

  return (
    <ScreenContainer accent="read">
      <TopBar title={text.title}>
        <HelpButton topic="read" />
      </TopBar>
      <ToolLayout
        largeStage
        status={
          <>
            <ReaderStatus practice={practice} caption={text.caption} />
            {nextText && (
              <ContentRow
                title="Next text"
                detail={nextText.title}
                leading={<IconDisc name="book" />}
                content={nextText}
                destination={['Reader', { id: nextText.id }]}
              />
            )}
            <AudioWarnings problems={problems} />
          </>
        }
        stage={<ReaderText text={text} pacer={pacer} />}
        stageAction={<ReadyButton practice={practice} modeSetting="readSentenceMode" />}
        controls={<ReaderControls practice={practice} isDafOn={isDafOn} onShowSheet={showSheet} />}
        actions={
          <>
            <PillButton variant="plain" label="Finish" dismisses onPress={onFinish} />
            <PillButton
              {...getMainAction()}
              actionId={phase === 'running' ? 'pause' : 'start'}
              busy={isOpening}
            />
          </>
        }
      />
      {openSheet === 'options' && (
        <Sheet title="Options" onClose={closeSheet}>
          <PacerOptions settings={settings} modeSetting="readSentenceMode" />
        </Sheet>
      )}
      {openSheet === 'sound' && <PacerSoundSheet settings={settings} onClose={closeSheet} />}
    </ScreenContainer>
  );
}
