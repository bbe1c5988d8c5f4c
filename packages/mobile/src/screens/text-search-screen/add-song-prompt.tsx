import type { ReactNode } from 'react';

export function AddSongPrompt(_props: { query: string }): ReactNode {
  return null;
}
