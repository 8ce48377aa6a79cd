import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TitleHeader } from '@/components/common/Header';
import { IconButton } from '@/components/common/IconButton';
import { Fill, Row } from '@/components/common/Row';
import { TextBox } from '@/components/common/TextBox';
import { spacing } from '@/constants/theme';
import { useBackHandler } from '@/hooks/useBackHandler';

const MAX_SEARCH_LENGTH = 100;

interface HistoryHeaderProps {
  canSearch: boolean;
  /** Null while the search field is closed. */
  searchText: string | null;
  onSearchTextChange(searchText: string | null): void;
}

export function HistoryHeader({
  canSearch,
  searchText,
  onSearchTextChange,
}: HistoryHeaderProps): ReactElement {
  const closeSearch = (): void => onSearchTextChange(null);
  useBackHandler(useIsFocused() && searchText !== null, closeSearch);

  if (searchText === null) {
    return (
      <TitleHeader title="History">
        {canSearch && (
          <View style={styles.searchButton}>
            <IconButton icon="magnify" label="Search" onPress={() => onSearchTextChange('')} />
          </View>
        )}
      </TitleHeader>
    );
  }
  return (
    <Row style={styles.searchBar}>
      <Fill>
        <TextBox
          label="Search titles and notes"
          placeholder="Search titles and notes"
          value={searchText}
          onChangeText={onSearchTextChange}
          maxLength={MAX_SEARCH_LENGTH}
          autoFocus
          autoCorrect={false}
          enterKeyHint="search"
        />
      </Fill>
      <IconButton icon="close" label="Close search" onPress={closeSearch} />
    </Row>
  );
}

const styles = StyleSheet.create({
  // Aligns the icon, not its touch target, with the screen margin.
  searchButton: { marginRight: -spacing.md },
  searchBar: { padding: spacing.sm, paddingLeft: spacing.lg, gap: spacing.xs },
});
