import { radius, space } from '../theme/theme';
import { themedStyles } from '../theme/theme.hook';
import { Row } from './stack.component';
import { Tappable } from './tappable.component';
import { Text } from './text.component';

interface Props<Value> {
  /** Names the set for screen readers. */
  label: string;
  options: {
    value: Value;
    label: string;
    count?: number;
  }[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  /** They switch the view below, and are no form field. */
  tabs?: boolean;
}

export function Pills<Value>({
  label,
  options,
  value,
  onChange,
  tabs,
}: Props<Value>) {
  const styles = useStyles();
  return (
    <Row wrap role={tabs ? 'tablist' : 'radiogroup'} aria-label={label}>
      {options.map(option => {
        const chosen = option.value === value;
        const ink = chosen ? 'onAccent' : 'text';
        return (
          <Tappable
            key={String(option.value)}
            {...(tabs
              ? { role: 'tab', 'aria-selected': chosen }
              : { role: 'radio', 'aria-checked': chosen })}
            onPress={() => onChange(option.value)}
            style={[styles.pill, chosen && styles.chosen]}
          >
            <Text size="label" bold ink={ink}>
              {option.label}
            </Text>
            {option.count !== undefined && (
              <Text size="label" ink={chosen ? ink : 'muted'}>
                {option.count}
              </Text>
            )}
          </Tappable>
        );
      })}
    </Row>
  );
}

const useStyles = themedStyles(colours => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colours.hairline,
    backgroundColor: colours.card,
  },
  chosen: { backgroundColor: colours.accent, borderColor: colours.accent },
}));
