import { StyleSheet, View } from 'react-native';

import { TOOLS } from '@/components/practice/tools';
import { Glow, IconDisc, Row, AppPressable, useSurface, AppText } from '@/components/ui';
import { useFontScale } from '@/hooks/useFontScale';
import { useFrame } from '@/hooks/useFrame';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useAudioRoute } from '@/hooks/useStores';
import { isHeadphones } from '@/lib/route';
import type { Tool } from '@/lib/schemas';
import { CORNER, GAP, useTone } from '@/theme';

import { ToolIllustration } from './ToolIllustration';

const SCREENS = { daf: 'Daf', paced: 'Paced', onset: 'OnsetList', read: 'ReadList' } as const;
const GLOW_SHAPE = { cx: 0, cy: 0, rx: 130, ry: 130 };

function ToolCard({ tool }: { tool: Tool }) {
  const navigation = useRootNavigation();
  const { isTablet, isCompact } = useFrame();
  const { name, icon } = TOOLS[tool];
  const hasHeadphones = isHeadphones(useAudioRoute().output);
  const description =
    tool === 'daf' && !hasHeadphones ? 'Needs wired headphones' : TOOLS[tool].description;
  const scale = isTablet ? 1.3 : isCompact ? 0.85 : 1;

  return (
    <AppPressable
      aria-label={`${name}. ${description}`}
      onPress={() => navigation.navigate(SCREENS[tool])}
      style={[styles.card, useSurface(), { padding: GAP.large * scale * scale }]}
    >
      <Glow colour={useTone(tool)} strength={0.2} shape={GLOW_SHAPE} />
      <Row spread gap={GAP.tight}>
        <IconDisc name={icon} tone={tool} size={48 * scale} />
        <ToolIllustration tool={tool} width={62 * scale * scale} />
      </Row>
      <View style={styles.text}>
        <AppText variant="subheading" scale={scale}>
          {name}
        </AppText>
        <AppText variant={isTablet ? 'body' : 'small'} tone="soft">
          {description}
        </AppText>
      </View>
    </AppPressable>
  );
}

export function ToolCards() {
  // Large text needs the whole width for a word.
  const pair = [styles.cards, useFontScale() < 1.4 && styles.row];
  return (
    <View style={styles.cards}>
      <View style={pair}>
        <ToolCard tool="daf" />
        <ToolCard tool="paced" />
      </View>
      <View style={pair}>
        <ToolCard tool="onset" />
        <ToolCard tool="read" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { flexGrow: 1, gap: GAP.medium },
  row: { flexDirection: 'row' },
  card: {
    flexGrow: 1,
    flexShrink: 1,
    width: '100%',
    justifyContent: 'space-between',
    gap: GAP.medium,
    borderRadius: CORNER.large,
    overflow: 'hidden',
  },
  text: { gap: GAP.tight },
});
