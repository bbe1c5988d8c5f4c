import { textScaleSchema } from '@anouta/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { setTextScale, useTextScale } from '../stores/preferences-store';
import { ChipGroup } from './chip-group';

/** Changes this device's text size at once. */
export function TextSizeChoice(): ReactNode {
  const { t } = useTranslation();
  const textScale = useTextScale();
  return (
    <ChipGroup
      accessibilityLabel={t('textSize.label')}
      options={textScaleSchema.options.map((value) => ({ value, label: t(`textSize.${value}`) }))}
      value={textScale}
      onChange={setTextScale}
    />
  );
}
