import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View, type TextInput } from 'react-native';
import { Icon } from '../../components/icon';
import { Spinner } from '../../components/spinner';
import { BareInput } from '../../components/text-field';

interface SearchFieldProps {
  isLoading: boolean;
  onChangeText: (text: string) => void;
}

/** Uncontrolled: writing `value` back during Japanese composition would commit the pending text. */
export function SearchField({ isLoading, onChangeText }: SearchFieldProps): ReactNode {
  const { t } = useTranslation('textSearch');
  const input = useRef<TextInput>(null);
  const [hasText, setHasText] = useState(false);

  function handleChangeText(text: string): void {
    setHasText(text !== '');
    onChangeText(text);
  }

  function clearText(): void {
    input.current?.clear();
    input.current?.focus();
    handleChangeText('');
  }

  return (
    <View className="justify-center">
      <BareInput
        ref={input}
        role="searchbox"
        aria-label={t('fieldLabel')}
        onChangeText={handleChangeText}
        autoCapitalize="none"
        autoComplete="off"
        autoFocus
        returnKeyType="search"
        className="rounded-pill border border-control bg-input pl-13 pr-target focus:border-primary"
      />
      <View className="pointer-events-none absolute left-4">
        {isLoading ? <Spinner color="secondary" /> : <Icon name="search" color="secondary" />}
      </View>
      {hasText && (
        <Pressable
          role="button"
          aria-label={t('clear')}
          onPress={clearText}
          className="absolute right-0 h-target w-target items-center justify-center active:opacity-70"
        >
          <Icon name="x" />
        </Pressable>
      )}
    </View>
  );
}
