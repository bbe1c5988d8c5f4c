import type { ReactNode } from 'react';
import { FamilyStep } from './family-step';
import { ProfileStep } from './profile-step';
import { TextSizeStep } from './text-size-step';
import { useSetup } from './use-setup';

export function SetupScreen(): ReactNode {
  const setup = useSetup();
  switch (setup.step) {
    case 'profile':
      return <ProfileStep setup={setup} />;
    case 'family':
      return <FamilyStep setup={setup} />;
    case 'textSize':
      return <TextSizeStep />;
  }
}
