import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../components/ActionButton';
import { InputBox } from '../../components/form/InputBox';
import { useAppStore } from '../../hooks/useAppStore';
import { useAppTheme } from '../../hooks/useAppTheme';
import { spacing } from '../../theme/tokens';

const SEARCH_LABEL = 'Search code, station or material';

export const SearchBox = observer(function SearchBox(): ReactNode {
  const { archive } = useAppStore();
  const { isNarrow } = useAppTheme();
  return (
    <InputBox
      label={SEARCH_LABEL}
      placeholder={isNarrow ? 'Search dies' : SEARCH_LABEL}
      icon="search-outline"
      autoCapitalize="none"
      returnKeyType="search"
      value={archive.searchText}
      onChangeText={(text) => archive.setSearchText(text)}
      trailing={
        archive.searchText !== '' && (
          <IconButton
            label="Erase search text"
            icon="close-circle-outline"
            onPress={() => archive.setSearchText('')}
            style={styles.eraseButton}
          />
        )
      }
    />
  );
});

const styles = StyleSheet.create({ eraseButton: { marginRight: -spacing.md } });
