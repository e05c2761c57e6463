import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View, type TextInput } from 'react-native';
import { MIN_TARGET, space } from '../../theme/theme';
import { themedStyles } from '../../theme/theme.hook';
import { IconButton } from '../button.component';
import { Icon } from '../icon.component';
import { Column } from '../stack.component';
import { EmptyState, Loaded } from '../state.component';
import { TextField } from '../text-field.component';
import { StationBrowser } from './station-browser.component';
import { StationList } from './station-list.component';
import { StationRow, type StationChoice } from './station-row.component';
import { useDirectory, useStationMatches } from './station-search.hook';

const MAX_QUERY_LENGTH = 100;

interface Props extends StationChoice {
  /** The section's other end, which decides what is blocked. */
  originId?: string;
  /** Station ids, latest first. */
  recent?: string[];
}

/** Fills the height it is given: put it in an `unscrolled` screen. */
export function StationSearch({ originId, recent = [], ...choice }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const input = useRef<TextInput>(null);
  const [text, setText] = useState('');
  const typed = text.trim();
  const matches = useStationMatches(typed, originId);
  const directory = useDirectory(originId);

  // The search key may come before the matches do, and then waits for them.
  const [submitted, setSubmitted] = useState(false);
  const { onChoose, unrestricted } = choice;
  const arrived = matches.isPlaceholderData ? undefined : matches.data;
  useEffect(() => {
    if (submitted && arrived) {
      setSubmitted(false);
      const [best] = arrived;
      if (best && (unrestricted || !best.blocked)) {
        onChoose(best);
      }
    }
  }, [submitted, arrived, unrestricted, onChoose]);

  const type = (next: string) => {
    setSubmitted(false);
    setText(next);
  };
  const clear = () => {
    type('');
    input.current?.focus();
  };

  function results() {
    if (typed && matches.data?.length) {
      return (
        <StationList
          // New matches start at the top.
          key={matches.data[0]?.id}
          data={matches.data}
          renderItem={({ item }) => <StationRow station={item} {...choice} />}
        />
      );
    }
    if (!typed && directory.data) {
      return <StationBrowser {...directory.data} recent={recent} {...choice} />;
    }
    return (
      <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled">
        <Loaded<unknown> query={typed ? matches : directory}>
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
          onChangeText={type}
          onSubmitEditing={() => setSubmitted(typed !== '')}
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
