import {
  REMINDER_DAYS,
  daysBetween,
  validityOn,
  type HeldPass,
} from '@railticket/rules';
import { View } from 'react-native';
import { Badge } from '../../../shared/components/badge.component';
import { Column, Row } from '../../../shared/components/stack.component';
import { Text } from '../../../shared/components/text.component';
import { useWording } from '../../../shared/hooks/wording.hook';
import { radius, space } from '../../../shared/theme/theme';
import { themedStyles, useColours } from '../../../shared/theme/theme.hook';

interface Props {
  held: Pick<HeldPass, 'pass' | 'last' | 'own'>;
  today: string;
}

const withTermUnbroken = (name: string) => name.replace(/(\d) /, '$1\u00a0');

function useTimeLeft({ held: { pass, last }, today }: Props) {
  const { t, date } = useWording();
  const validity = validityOn(pass, today);
  if (validity === 'upcoming') {
    const label = t('pass.starts', { date: date(pass.validFrom, 'short') });
    return { label, tone: 'accent', share: 1 } as const;
  }
  if (validity === 'past') {
    return { label: t('pass.ended'), tone: 'danger', share: 0 } as const;
  }
  const count = daysBetween(today, pass.validTo);
  return {
    label: count === 0 ? t('pass.lastDay') : t('pass.daysLeft', { count }),
    tone: count <= REMINDER_DAYS[0] && last === pass ? 'warning' : 'accent',
    share: (count + 1) / (daysBetween(pass.validFrom, pass.validTo) + 1),
  } as const;
}

/** What a pass is, whose, and how long it still runs. */
export function PassSummary({ held, today }: Props) {
  const { t, name, scope, via, date } = useWording();
  const styles = useStyles();
  const colours = useColours();
  const { label, tone, share } = useTimeLeft({ held, today });
  const { pass, own, last } = held;
  const route = via(pass.item.section?.via ?? []);
  return (
    <Column>
      {!own && (
        <Row style={styles.inset}>
          <Badge
            icon="person"
            label={t('pass.forRider', { name: pass.holder?.nameKanji })}
          />
        </Row>
      )}
      <Column gap="xs" style={styles.inset}>
        <Text size="label" bold ink="accent">
          {withTermUnbroken(name(pass.item))}
        </Text>
        <Text size="heading" maxScale={1.6}>
          {scope(pass.item)}
        </Text>
        {route ? (
          <Text size="label" ink="muted">
            {route}
          </Text>
        ) : null}
      </Column>
      <Column gap="xs">
        <Row wrap spread>
          <Text bold ink={tone}>
            {label}
          </Text>
          <Text size="label" ink="muted">
            {t('pass.validTo', { date: date(pass.validTo, 'full') })}
          </Text>
        </Row>
        <View style={styles.track}>
          <View
            style={[
              styles.left,
              { width: `${share * 100}%`, backgroundColor: colours[tone] },
            ]}
          />
        </View>
      </Column>
      {last !== pass && (
        <Row>
          <Badge
            tone="success"
            icon="checkmark-circle"
            label={t('pass.renewed', { date: date(last.validTo, 'full') })}
          />
        </Row>
      )}
    </Column>
  );
}

const useStyles = themedStyles(colours => ({
  // Clear of the chevron of a card that can be opened.
  inset: { paddingRight: space.xl },
  track: {
    height: 6,
    borderRadius: radius.pill,
    backgroundColor: colours.sunken,
  },
  left: { height: '100%', borderRadius: radius.pill },
}));
