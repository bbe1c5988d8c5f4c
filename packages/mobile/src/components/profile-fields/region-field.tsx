import { REGION_NAMES, type Region } from '@anouta/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable } from 'react-native';
import { useLanguage } from '../../stores/preferences-store';
import { Button } from '../button';
import { ChipGroup } from '../chip-group';
import { Dialog } from '../dialog';
import { FieldFrame, type FieldFrameProps } from '../field-frame';
import { Icon } from '../icon';
import { Section } from '../section';
import { Text } from '../text';
import { REGION_GROUPS } from './region-groups';

interface RegionFieldProps extends FieldFrameProps {
  value: Region | null;
  onChange: (region: Region | null) => void;
  isOptional?: boolean;
}

export function RegionField({
  value,
  onChange,
  isOptional,
  ...frame
}: RegionFieldProps): ReactNode {
  const { t } = useTranslation(['profile', 'common']);
  const language = useLanguage();
  const [isOpen, setIsOpen] = useState(false);
  const valueText = value ? REGION_NAMES[value][language] : t('chooseRegion');

  function openDialog(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function closeDialog(): void {
    setIsOpen(false);
  }

  function selectRegion(region: Region | null): void {
    onChange(region);
    closeDialog();
  }

  return (
    <FieldFrame {...frame}>
      <Pressable
        role="button"
        aria-label={`${frame.label}: ${valueText}`}
        onPress={openDialog}
        className={`min-h-target flex-row items-center gap-2 rounded-card border bg-input px-4 py-2.5 active:opacity-70 ${frame.error ? 'border-error' : 'border-control'}`}
      >
        <Text
          variant="label"
          isBold={false}
          color={value ? 'primary' : 'secondary'}
          className="flex-1"
        >
          {valueText}
        </Text>
        <Icon name="chevron-down" color="secondary" />
      </Pressable>
      <Dialog
        isVisible={isOpen}
        title={frame.label}
        onClose={closeDialog}
        footer={<Button label={t('common:close')} variant="secondary" onPress={closeDialog} />}
      >
        {isOptional && (
          <Button label={t('clearRegion')} variant="secondary" onPress={() => selectRegion(null)} />
        )}
        {REGION_GROUPS.map(({ name, regions }) => (
          <Section key={name} title={t(`regionGroups.${name}`)}>
            <ChipGroup
              accessibilityLabel={t(`regionGroups.${name}`)}
              options={regions.map((region) => ({
                value: region,
                label: REGION_NAMES[region][language],
              }))}
              value={value}
              onChange={selectRegion}
            />
          </Section>
        ))}
      </Dialog>
    </FieldFrame>
  );
}
