import type { Song } from '@anouta/core';
import type { ReactNode } from 'react';

export function JotSection(_props: { song: Song }): ReactNode {
  return null;
}
