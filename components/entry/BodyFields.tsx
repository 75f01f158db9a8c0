import type { ReactNode } from 'react';

import { LiveStatus } from './LiveStatus';
import { NumberErrors } from './NumberErrors';
import { NumberTile } from './NumberTile';
import { TileRow } from './TileRow';

export function BodyFields({ autoFocus }: { autoFocus: boolean }): ReactNode {
  return (
    <>
      <TileRow>
        <NumberTile field="weightKg" autoFocus={autoFocus} />
        <NumberTile field="heightCm" />
      </TileRow>
      <NumberErrors kind="body" />
      <LiveStatus kind="body" />
    </>
  );
}
