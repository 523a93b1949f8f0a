import { StageGroup } from '@/components/onset/StageGroup';
import { HelpButton } from '@/components/practice/HelpButton';
import { Canvas, Columns, ScrollPage, TopBar, Words } from '@/components/ui';
import { STAGES } from '@/content/catalogue';

export function OnsetListScreen() {
  return (
    <Canvas accent="onset" bottomless>
      <TopBar title="Easy onset">
        <HelpButton tool="onset" />
      </TopBar>
      <ScrollPage>
        <Words tone="soft" centred>
          From a quiet breath to whole sentences.
        </Words>
        <Columns>
          {STAGES.map((stage) => (
            <StageGroup key={stage} stage={stage} />
          ))}
        </Columns>
      </ScrollPage>
    </Canvas>
  );
}
