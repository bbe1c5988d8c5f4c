import type { Song } from '@anouta/core';
import type { ReactNode } from 'react';

export function CardSection(_props: { song: Song }): ReactNode {
  return null;
}
