import { MAX_TRAVELLERS, type Party } from '@railticket/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../shared/components/button.component';
import { ListCard } from '../../../shared/components/card.component';
import { Column, Row } from '../../../shared/components/stack.component';
import { Text } from '../../../shared/components/text.component';
import { radius, space } from '../../../shared/theme/theme';
import { themedStyles } from '../../../shared/theme/theme.hook';

interface Props {
  party: Party;
  onChange: (party: Party) => void;
  /** Why no child can be added. */
  noChildren?: string;
  /** A row that shares the card, above the travellers. */
  firstRow?: ReactNode;
}

export function PartyField({ party, onChange, noChildren, firstRow }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { travellers, childCount } = party;
  const full = travellers >= MAX_TRAVELLERS;

  function drawStepper(group: 'adults' | 'children') {
    const children = group === 'children';
    const count = children ? childCount : travellers - childCount;
    const barred = children ? noChildren : undefined;
    const stepButton = (step: 1 | -1, disabled: boolean) => (
      <IconButton
        icon={step > 0 ? 'add' : 'remove'}
        label={t(`purchase.party.${group}.${step > 0 ? 'more' : 'fewer'}`)}
        disabled={disabled}
        repeatable
        style={[styles.step, disabled && styles.spent]}
        onPress={() =>
          onChange({
            travellers: travellers + step,
            childCount: childCount + (children ? step : 0),
          })
        }
      />
    );
    return (
      <Row wrap style={styles.row}>
        <Column gap="none" style={styles.words}>
          <Text bold ink={barred ? 'muted' : 'text'}>
            {t(`purchase.party.${group}.name`)}
          </Text>
          <Text size="caption" ink="muted">
            {barred ?? t(`purchase.party.${group}.hint`)}
          </Text>
        </Column>
        <Row gap="xs">
          {stepButton(-1, count === 0 || travellers === 1)}
          <Text
            size="heading"
            centred
            testID={`party-${group}`}
            aria-live="polite"
            style={styles.count}
          >
            {count}
          </Text>
          {stepButton(1, full || barred !== undefined)}
        </Row>
      </Row>
    );
  }

  return (
    <Column gap="sm" role="group" aria-label={t('purchase.party.title')}>
      <ListCard>
        {firstRow}
        {drawStepper('adults')}
        {drawStepper('children')}
      </ListCard>
      {full && (
        <Text size="caption" ink="muted" aria-live="polite">
          {t('purchase.party.full', { max: MAX_TRAVELLERS })}
        </Text>
      )}
    </Column>
  );
}

const useStyles = themedStyles(colours => ({
  row: {
    justifyContent: 'flex-end',
    paddingVertical: space.xs + 2,
    paddingLeft: space.lg,
    paddingRight: space.md,
  },
  words: { flexGrow: 1, flexShrink: 1 },
  step: { borderRadius: radius.pill, backgroundColor: colours.accentSoft },
  spent: { backgroundColor: 'transparent' },
  count: { minWidth: 28 },
}));
