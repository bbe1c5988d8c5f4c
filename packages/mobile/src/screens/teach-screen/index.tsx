import { useState, type ReactNode } from 'react';
import type { RouteProps } from '../../navigation/routes';
import { TakeRecorder } from './take-recorder';
import { TeachIntro } from './teach-intro';

export function TeachScreen({ route }: RouteProps<'Teach'>): ReactNode {
  const { song } = route.params;
  const [hasStarted, setHasStarted] = useState(false);
  if (hasStarted) return <TakeRecorder song={song} />;
  return <TeachIntro song={song} onStart={() => setHasStarted(true)} />;
}
