import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { TextField } from '@/components/ui/text-field';
import { SPACING } from '@/constants/theme';
import { parseSearchQuery } from '@/domain/search-query';
import { useColors } from '@/hooks/use-theme';

interface SearchFieldProps {
  text: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ text, onChangeText }: SearchFieldProps): ReactNode {
  const colors = useColors();
  return (
    <TextField
      label="Search places"
      isLabelHidden
      role="searchbox"
      placeholder="Town or coordinates"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="search"
      value={text}
      error={parseSearchQuery(text).message}
      style={styles.input}
      leading={
        <View style={styles.icon}>
          <Icon name="search" color={colors.secondaryText} />
        </View>
      }
      trailing={
        text !== '' && (
          <IconButton
            icon="close"
            label="Clear search"
            isOutlined={false}
            onPress={() => onChangeText('')}
          />
        )
      }
      onChangeText={onChangeText}
    />
  );
}

const styles = StyleSheet.create({
  icon: { paddingLeft: SPACING.md },
  input: { paddingLeft: SPACING.sm },
});
