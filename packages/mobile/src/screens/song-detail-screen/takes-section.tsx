import type { Song } from '@anouta/core';
import type { ReactNode } from 'react';

export function TakesSection(_props: { song: Song }): ReactNode {
  return null;
}
