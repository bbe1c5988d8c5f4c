import { LIMITS } from '@anouta/core';
import { useMutation } from '@tanstack/react-query';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Keyboard, Pressable, View, type TextInput } from 'react-native';
import { Icon } from '../../components/icon';
import { IconButton } from '../../components/icon-button';
import { Text } from '../../components/text';
import { BareInput } from '../../components/text-field';
import { useAnnouncement } from '../../hooks/use-announcement';
import { useErrorMessage } from '../../hooks/use-error-message';
import { useTextLimit } from '../../hooks/use-text-limit';
import { editDraft, sendDraft, useMessageDraftStore } from '../../stores/message-draft-store';

/** Its text uses the toolbar size, so that it fits above the keyboard on the smallest phones. */
export function Composer({ onSent }: { onSent: () => void }): ReactNode {
  const { t } = useTranslation('talk');
  const inputRef = useRef<TextInput>(null);
  const draft = useMessageDraftStore();
  const { counter, lengthError } = useTextLimit(draft.text, LIMITS.maxMessageLength);
  const sending = useMutation({
    mutationFn: sendDraft,
    onSuccess() {
      AccessibilityInfo.announceForAccessibility(t('composer.sent'));
      onSent();
    },
  });
  // Without an id, the draft that failed has since been edited or has arrived after all.
  const sendError = useErrorMessage(draft.id === null ? null : sending.error);
  const errorMessage = lengthError ?? sendError;
  useAnnouncement(errorMessage);
  const hasText = draft.text.trim() !== '';

  function submitDraft(): void {
    if (!hasText || lengthError) return inputRef.current?.focus();
    Keyboard.dismiss();
    if (!sending.isPending) sending.mutate();
  }

  return (
    <View className={hasText && !errorMessage ? '-mt-2.5' : 'mt-0'}>
      {errorMessage && (
        <Text variant="toolbar" color="error" isBold={false} role="alert" className="pb-2">
          {errorMessage}
        </Text>
      )}
      {hasText && (
        <View className="flex-row items-center justify-between gap-2">
          <PersonModeCheckbox isChecked={draft.forPersonMode} />
          <Text variant="tab" color={lengthError ? 'error' : 'secondary'}>
            {counter}
          </Text>
        </View>
      )}
      <View className="flex-row items-center gap-2">
        <BareInput
          ref={inputRef}
          aria-label={t('composer.label')}
          placeholder={t('composer.label')}
          value={draft.text}
          onChangeText={(text) => editDraft({ text })}
          multiline
          numberOfLines={hasText ? 3 : 1}
          className={`max-h-31 flex-1 rounded-dialog border bg-input px-4 py-3 ${lengthError ? 'border-error' : 'border-control'}`}
        />
        <IconButton
          icon="send"
          label={t('composer.send')}
          accessibilityLabel={t('composer.send')}
          isFilled={hasText && !lengthError}
          isLoading={sending.isPending}
          onPress={submitDraft}
        />
      </View>
    </View>
  );
}

function PersonModeCheckbox({ isChecked }: { isChecked: boolean }): ReactNode {
  const { t } = useTranslation('talk');
  const color = isChecked ? 'memory' : 'content';
  return (
    <Pressable
      role="checkbox"
      aria-label={t('forPersonMode')}
      aria-checked={isChecked}
      onPress={() => editDraft({ forPersonMode: !isChecked })}
      className="min-h-target shrink flex-row items-center gap-2 active:opacity-70"
    >
      <Icon name={isChecked ? 'check-square' : 'square'} size={26} color={color} />
      <Text variant="toolbar" color={color} isBold={false} className="shrink">
        {t('forPersonMode')}
      </Text>
    </Pressable>
  );
}
