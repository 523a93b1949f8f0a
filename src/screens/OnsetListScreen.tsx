import { StageGroup } from '@/components/onset/StageGroup';
import { HelpButton } from '@/components/practice/HelpButton';
import { OwnTextsLink } from '@/components/texts/OwnTextsLink';
import { ScreenContainer, Columns, ScrollPage, TopBar, AppText } from '@/components/ui';
import { STAGES } from '@/content/catalogue';

export function OnsetListScreen() {
  return (
    <ScreenContainer accent="onset" omitsBottomInset>
      <TopBar title="Easy onset">
        <HelpButton topic="onset" />
      </TopBar>
      <ScrollPage>
        <AppText tone="soft" centred>
          A soft start is another way into a hard word.
        </AppText>
        <OwnTextsLink />
        <Columns>
          {STAGES.map((stage) => (
            <StageGroup key={stage} stage={stage} />
          ))}
        </Columns>
      </ScrollPage>
    </ScreenContainer>
  );
}
