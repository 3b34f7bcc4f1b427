import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from './button';
import { Icon } from './icon';
import { TextField } from './text-field';

interface SearchFieldProps {
  placeholder: string;
  query: string;
  onChangeQuery: (query: string) => void;
}

export function SearchField({ placeholder, query, onChangeQuery }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const borderClasses = isFocused
    ? 'border-2 border-primary pl-[13px]'
    : 'border border-border pl-3.5 pr-px';
  return (
    <View className={`h-[52px] flex-row items-center rounded-field bg-surface ${borderClasses}`}>
      <Icon glyph={Search} color="muted" />
      <TextField
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        value={query}
        onChangeText={onChangeQuery}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        className="min-w-0 flex-1 self-stretch px-2.5 font-regular text-[16px]"
      />
      {query !== '' && (
        <IconButton
          icon={CircleX}
          label={t('clearSearch')}
          color="muted"
          onPress={() => onChangeQuery('')}
        />
      )}
    </View>
  );
}
