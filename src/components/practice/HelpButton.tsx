import { useState } from 'react';

import { Passages, RoundButton, Sheet } from '@/components/ui';
import { HELP_TOPICS } from '@/content/guides';

export function HelpButton({ topic }: { topic: keyof typeof HELP_TOPICS }) {
  const [isOpen, setIsOpen] = useState(false);
  const { title, guide } = HELP_TOPICS[topic];
  return (
    <>
      <RoundButton
        label={`About ${title}`}
        icon="information-circle-outline"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          <Passages guide={guide} />
        </Sheet>
      )}
    </>
  );
}
