import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View, type TextInput } from 'react-native';
import type { Search } from '../../hooks/station-search.hook';
import { MIN_TARGET, space } from '../../theme/theme';
import { themedStyles } from '../../theme/theme.hook';
import { IconButton } from '../button.component';
import { Icon } from '../icon.component';
import { Column } from '../stack.component';
import { EmptyState, Loaded } from '../state.component';
import { TextField } from '../text-field.component';
import { StationBrowser } from './station-browser.component';
import { StationList } from './station-list.component';
import { StationRow } from './station-row.component';

const MAX_QUERY_LENGTH = 100;

interface Props extends Search {
  /** Station ids, latest first. */
  recent?: string[];
}

/** Fills the height it is given: put it in an `unscrolled` screen. */
export function StationSearch({ recent = [], ...search }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const input = useRef<TextInput>(null);
  const { choice, text, matches, directory, onType, onSubmit } = search;
  const clear = () => {
    onType('');
    input.current?.focus();
  };

  function results() {
    if (matches?.data?.length) {
      return (
        <StationList
          // New matches start at the top.
          key={matches.data[0]?.id}
          data={matches.data}
          renderItem={({ item }) => <StationRow station={item} {...choice} />}
        />
      );
    }
    if (!matches && directory.data) {
      return <StationBrowser {...directory.data} recent={recent} {...choice} />;
    }
    return (
      <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled">
        <Loaded<unknown> query={matches ?? directory}>
          {() => (
            <EmptyState
              icon="search-outline"
              title={t('purchase.search.noMatch')}
              text={t('purchase.search.noMatchHint')}
            />
          )}
        </Loaded>
      </ScrollView>
    );
  }

  return (
    <Column grow gap="none">
      <View style={styles.field}>
        <TextField
          ref={input}
          autoFocus
          label={t('purchase.search.label')}
          placeholder={t('purchase.search.example')}
          autoComplete="off"
          enterKeyHint="search"
          maxLength={MAX_QUERY_LENGTH}
          value={text}
          onChangeText={onType}
          onSubmitEditing={onSubmit}
          style={styles.input}
        />
        {text === '' ? (
          <View style={[styles.end, styles.lens]}>
            <Icon name="search-outline" ink="muted" />
          </View>
        ) : (
          <IconButton
            icon="close-circle"
            ink="muted"
            label={t('purchase.search.clear')}
            style={styles.end}
            onPress={clear}
          />
        )}
      </View>
      {results()}
    </Column>
  );
}

const useStyles = themedStyles(colours => ({
  field: {
    paddingVertical: space.md,
    paddingHorizontal: space.gutter,
    borderBottomWidth: 1,
    borderBottomColor: colours.hairline,
  },
  input: { paddingRight: MIN_TARGET },
  end: { position: 'absolute', right: space.gutter, bottom: space.md + 2 },
  lens: {
    width: MIN_TARGET,
    height: MIN_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
}));
