import { TOOL_ORDER, TOOLS } from '@/components/practice/tools';
import { AppText, IconDisc, ListRow } from '@/components/ui';
import { STAGE_NAMES, STAGES } from '@/content/catalogue';
import { formatCount, formatTotalDuration } from '@/lib/format';
import { getSettingTrend, type PeriodSummary } from '@/lib/log/summary';
import type { Tool } from '@/lib/schemas';

const UNITS: Record<Tool, string> = {
  daf: ' ms',
  paced: ' SPM',
  onset: '',
  read: ' words a minute',
};

function formatSetting(tool: Tool, value: number): string {
  const stage = tool === 'onset' && STAGES[value];
  return stage ? STAGE_NAMES[stage].toLowerCase() : String(value);
}

function formatTrend(summary: PeriodSummary, tool: Tool): string {
  const trend = getSettingTrend(summary.weeks, tool);
  if (!trend) {
    return formatCount(
      summary.sessions.filter((session) => session.tool === tool).length,
      'session',
    );
  }
  const finalSetting = formatSetting(tool, trend.to) + UNITS[tool];
  if (trend.from === null || trend.from === trend.to) {
    return `${tool === 'onset' ? 'On' : 'At'} ${finalSetting}`;
  }
  return `From ${formatSetting(tool, trend.from)} to ${finalSetting}`;
}

/** Each practised tool's time, and how its setting changed. */
export function ToolTotals({ summary }: { summary: PeriodSummary }) {
  return TOOL_ORDER.filter((tool) => summary.secondsByTool[tool] > 0).map((tool) => (
    <ListRow
      key={tool}
      title={TOOLS[tool].name}
      detail={formatTrend(summary, tool)}
      leading={<IconDisc name={TOOLS[tool].icon} tone={tool} />}
      trailing={
        <AppText variant="action" maxFontSizeMultiplier={1.1}>
          {formatTotalDuration(summary.secondsByTool[tool])}
        </AppText>
      }
    />
  ));
}
