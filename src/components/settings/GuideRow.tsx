import { type ComponentProps, useState } from 'react';

import { Passages, Sheet } from '@/components/ui';
import type { Guide } from '@/content/guides';

import { LinkRow } from './LinkRow';

interface Props extends Omit<ComponentProps<typeof LinkRow>, 'onPress'> {
  guide: Guide;
}

/** A row that opens a few passages in a sheet. */
export function GuideRow({ guide, ...row }: Props) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <LinkRow {...row} onPress={() => setOpen(true)} />
      {open && (
        <Sheet title={row.title} onClose={() => setOpen(false)}>
          <Passages guide={guide} />
        </Sheet>
      )}
    </>
  );
}
