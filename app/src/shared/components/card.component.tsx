import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { radius, space } from '../theme/theme';
import { themedStyles } from '../theme/theme.hook';
import { Icon } from './icon.component';
import { Column } from './stack.component';
import { Tappable, type TappableProps } from './tappable.component';

export function Card({ style, ...rest }: ViewProps) {
  const styles = useStyles();
  return <View style={[styles.card, styles.padded, style]} {...rest} />;
}

export function TappableCard({ style, ...rest }: TappableProps) {
  const styles = useStyles();
  return (
    <Tappable
      style={[
        styles.card,
        styles.padded,
        rest.disabled && styles.disabled,
        style,
      ]}
      {...rest}
    />
  );
}

/** Rows on one card, with a hairline between them. */
export function ListCard({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      {Children.toArray(children).map((child, index) => (
        // A row keeps its key, and a tap on it, when another appears above it.
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <View style={[styles.divider, styles.inset]} />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

interface ChoiceProps extends TappableProps {
  chosen: boolean;
  /** Several may be ticked, or it stands alone. */
  checkbox?: boolean;
  children: ReactNode;
}

/** One option of a set. Wrap radio options in a view with `role="radiogroup"`. */
export function ChoiceCard({
  chosen,
  checkbox,
  children,
  style,
  ...rest
}: ChoiceProps) {
  const styles = useStyles();
  const [on, off] = checkbox
    ? (['checkbox', 'square-outline'] as const)
    : (['checkmark-circle', 'ellipse-outline'] as const);
  return (
    <TappableCard
      role={checkbox ? 'checkbox' : 'radio'}
      aria-checked={chosen}
      style={[styles.choice, chosen && styles.chosen, style]}
      {...rest}
    >
      <Icon
        name={rest.disabled ? 'remove-circle-outline' : chosen ? on : off}
        size={24}
        ink={chosen ? 'accent' : 'muted'}
      />
      <Column grow gap="xs">
        {children}
      </Column>
    </TappableCard>
  );
}

const useStyles = themedStyles(colours => ({
  card: {
    backgroundColor: colours.card,
    borderRadius: radius.card,
    boxShadow: `0 2px 8px ${colours.shadow}`,
  },
  padded: { padding: space.lg, gap: space.md },
  disabled: { backgroundColor: colours.sunken, boxShadow: 'none' },
  divider: { height: 1, backgroundColor: colours.hairline },
  inset: { marginLeft: space.lg },
  choice: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.lg - 2,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  chosen: { borderColor: colours.accent, backgroundColor: colours.accentSoft },
}));
