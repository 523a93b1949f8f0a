import { StageGroup } from '@/components/onset/StageGroup';
import { HelpButton } from '@/components/practice/HelpButton';
import { ScreenContainer, Columns, ScrollPage, TopBar, AppText } from '@/components/ui';
import { STAGES } from '@/content/catalogue';

export function OnsetListScreen() {
  return (
    <ScreenContainer accent="onset" bottomless>
      <TopBar title="Easy onset">
        <HelpButton tool="onset" />
      </TopBar>
      <ScrollPage>
        <AppText tone="soft" centred>
          From a quiet breath to whole sentences.
        </AppText>
        <Columns>
          {STAGES.map((stage) => (
            <StageGroup key={stage} stage={stage} />
          ))}
        </Columns>
      </ScrollPage>
    </ScreenContainer>
  );
}
