import {
  PASS_TERMS,
  type PassOption,
  type TermMonths,
} from '@railticket/contract';
import { useWindowDimensions } from 'react-native';
import {
  Divider,
  TappableCard,
} from '../../../shared/components/card.component';
import { Group } from '../../../shared/components/screen.component';
import { Column, Row } from '../../../shared/components/stack.component';
import { Text } from '../../../shared/components/text.component';
import { useWording } from '../../../shared/hooks/wording.hook';
import { radius, space } from '../../../shared/theme/theme';
import { themedStyles } from '../../../shared/theme/theme.hook';
import { formatYen } from '../../../shared/utils/format.util';

/** Beyond this text size, three prices no longer fit side by side. */
const STACK_ABOVE_FONT_SCALE = 1.2;

function TermFacts({ term }: { term: PassOption }) {
  const { t, date } = useWording();
  return (
    <Column gap="sm" style={useStyles().facts}>
      <Column gap="xs">
        <Text bold centred>
          {formatYen(term.priceYen)}
        </Text>
        <Text size="caption" centred>
          {t('pass.until', {
            day: date(term.validTo, 'short'),
            year: term.validTo.slice(0, 4),
          })}
        </Text>
      </Column>
      <Divider />
      {term.roundTripsToPayOff !== null && (
        <Text size="caption" ink="muted" centred>
          {t('pass.paysOff', { count: term.roundTripsToPayOff })}
        </Text>
      )}
      {term.savingYen > 0 && (
        <Text size="caption" ink="success" bold centred>
          {t('pass.saves', { saving: formatYen(term.savingYen) })}
        </Text>
      )}
    </Column>
  );
}

interface Props {
  /** Empty until the purpose is known. */
  terms: PassOption[];
  value: TermMonths;
  onChange: (termMonths: TermMonths) => void;
}

export function TermChoices({ terms, value, onChange }: Props) {
  const { t } = useWording();
  const styles = useStyles();
  const stacked = useWindowDimensions().fontScale > STACK_ABOVE_FONT_SCALE;
  return (
    <Group title={t('pass.term')}>
      <Row
        wrap
        role="radiogroup"
        aria-label={t('pass.term')}
        style={styles.row}
      >
        {PASS_TERMS.map(months => {
          const chosen = months === value;
          const term = terms.find(({ termMonths }) => termMonths === months);
          return (
            <TappableCard
              key={months}
              role="radio"
              aria-checked={chosen}
              testID={`term-${months}`}
              style={[
                styles.term,
                stacked && styles.stacked,
                chosen && styles.chosen,
              ]}
              onPress={() => onChange(months)}
            >
              <Text
                size="label"
                bold
                centred
                ink={chosen ? 'onAccent' : 'text'}
                style={[styles.months, chosen && styles.chosenMonths]}
              >
                {t('common.months', { count: months })}
              </Text>
              {term && <TermFacts term={term} />}
            </TappableCard>
          );
        })}
      </Row>
      <Text size="caption" ink="muted">
        {t(terms.length > 0 ? 'pass.termsNote' : 'pass.pricesByLevel')}
      </Text>
    </Group>
  );
}

const useStyles = themedStyles(colours => ({
  row: { alignItems: 'stretch' },
  term: {
    flexGrow: 1,
    flexBasis: 0,
    minWidth: 'auto',
    justifyContent: 'flex-start',
    gap: space.sm,
    padding: space.xs,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  facts: { paddingBottom: space.sm },
  stacked: { flexBasis: '100%' },
  chosen: { borderColor: colours.accent, backgroundColor: colours.accentSoft },
  months: {
    paddingVertical: space.xs + 2,
    borderRadius: radius.inner - 2,
    overflow: 'hidden',
    backgroundColor: colours.sunken,
  },
  chosenMonths: { backgroundColor: colours.accent },
}));
