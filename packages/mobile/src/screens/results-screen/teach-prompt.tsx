import type { ReactNode } from 'react';

export function TeachPrompt(): ReactNode {
  return null;
}
