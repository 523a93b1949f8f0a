import { type ReactNode, useDeferredValue, useRef } from 'react';
import { ScrollView, StyleSheet, View, type ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { BottomFade } from '@/components/ui';
import { useFontScale } from '@/hooks/useFontScale';
import type { Script } from '@/lib/pace/script';
import { GAP, TEXT_STYLES } from '@/theme';

import { type Lighting, LitSentence } from './LitSentence';

/** Where in the view the lit line is held, so that the lines to come can be seen. */
const EYE_LINE = 0.4;
/** Fills a phone's viewport. Later paragraphs mount in a deferred render. */
const INITIAL_PARAGRAPH_COUNT = 2;
const MAX_FONT_SCALE = 2;

interface Props extends Lighting {
  script: Script;
  /** The sentences to show, by index. */
  paragraphs: number[][];
  centred?: boolean;
  /** At font scale 1. It grows with the font scale, so the visible line count stays the same. */
  minHeight: number;
  style?: ViewStyle;
  /** Shown after the text. */
  children?: ReactNode;
}

/** Text with one syllable or word lit, which scrolls to follow the light. */
export function LitText(props: Props) {
  const { script, paragraphs, centred, minHeight, style, children, ...lighting } = props;
  const scroller = useRef<ScrollView>(null);
  const page = useRef<View>(null);
  const viewHeight = useRef(0);
  const litLine = useRef(0);
  const reducedMotion = useReducedMotion();
  const fontScale = Math.min(MAX_FONT_SCALE, useFontScale());
  const em = TEXT_STYLES[lighting.variant].fontSize * lighting.scale * fontScale;
  const mountedParagraphCount = useDeferredValue(paragraphs.length, INITIAL_PARAGRAPH_COUNT);

  function follow(spot: View) {
    if (!page.current) return;
    spot.measureLayout(page.current, (_left, top, _width, height) => {
      if (Math.abs(top - litLine.current) < height / 2) return;
      litLine.current = top;
      const y = Math.max(0, top + height / 2 - viewHeight.current * EYE_LINE);
      scroller.current?.scrollTo({ y, animated: !reducedMotion });
    });
  }

  return (
    <View style={[styles.container, { minHeight: minHeight * fontScale }, style]}>
      <ScrollView
        ref={scroller}
        tabIndex={0}
        nestedScrollEnabled
        alwaysBounceVertical={false}
        style={styles.scroller}
        onLayout={(event) => (viewHeight.current = event.nativeEvent.layout.height)}
      >
        <View
          ref={page}
          collapsable={false}
          style={[
            styles.page,
            centred ? { gap: em * 0.3 } : { gap: em * 0.8, paddingBottom: GAP.wide },
          ]}
        >
          {paragraphs.slice(0, mountedParagraphCount).map((sentences) => (
            <View
              key={sentences[0]}
              style={[styles.paragraph, centred && styles.centred, { columnGap: em * 0.3 }]}
            >
              {sentences.map((index) => {
                const sentence = script[index];
                return (
                  sentence && (
                    <LitSentence
                      key={index}
                      {...lighting}
                      {...{ index, sentence }}
                      onLight={follow}
                    />
                  )
                );
              })}
            </View>
          ))}
          {children}
        </View>
      </ScrollView>
      {!centred && <BottomFade height={GAP.wide} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  // Out of the flow, so that a long text does not stretch its parent; wider, for the light's edge.
  scroller: { position: 'absolute', top: 0, bottom: 0, left: -GAP.small, right: -GAP.small },
  page: { paddingHorizontal: GAP.small },
  paragraph: { flexDirection: 'row', flexWrap: 'wrap' },
  centred: { justifyContent: 'center' },
});
