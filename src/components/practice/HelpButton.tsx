import { useState } from 'react';

import { Passages, RoundButton, Sheet } from '@/components/ui';
import { TOOL_GUIDES } from '@/content/guides';
import type { Tool } from '@/lib/records';

import { TOOLS } from './tools';

export function HelpButton({ tool }: { tool: Tool }) {
  const [open, setOpen] = useState(false);
  const { name } = TOOLS[tool];
  return (
    <>
      <RoundButton
        label={`About ${name}`}
        icon="information-circle-outline"
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={name} onClose={() => setOpen(false)}>
          <Passages guide={TOOL_GUIDES[tool]} />
        </Sheet>
      )}
    </>
  );
}
