import { observer } from 'mobx-react-lite';
import type { AnyTool } from '../../runs/tool';
import { formatList } from '../../text/strings';
import { findTool } from '../../tools/registry';
import { Row } from '../../ui/layout';
import { Footnote } from '../../ui/text';
import { useApp } from '../use-app';
import { FreeRunBadge, getFreeRunState } from './free-run-badge';

function formatToolTitles(toolIds: string[]): string {
  return formatList(toolIds.map((toolId) => findTool(toolId)?.title ?? toolId));
}

/** Tells a free user, before a run, which daily runs it will use. */
export const FreeRunNotice = observer(function FreeRunNotice({ tool }: { tool: AnyTool }) {
  const { premium } = useApp();
  const freeRun = getFreeRunState(tool, premium);
  if (freeRun) {
    return (
      <Row justify="center">
        <FreeRunBadge {...freeRun} />
      </Row>
    );
  }
  if (premium.isPremium || !tool.premiumSteps?.length) return null;

  const availableSteps = tool.premiumSteps.filter((toolId) => !premium.isUsedUp(toolId));
  const usedUpSteps = tool.premiumSteps.filter((toolId) => premium.isUsedUp(toolId));
  const sentences = [];
  if (availableSteps.length > 0)
    sentences.push(`Uses today’s free run of ${formatToolTitles(availableSteps)}.`);
  if (usedUpSteps.length > 0)
    sentences.push(
      `Already used today, so the next check goes without: ${formatToolTitles(usedUpSteps)}.`,
    );
  return <Footnote>{sentences.join(' ')}</Footnote>;
});
