import { daysBetween } from '@railticket/rules';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import type { SaleDate } from '../../hooks/sale-date.hook';
import { useWording } from '../../hooks/wording.hook';
import { space } from '../../theme/theme';
import { Badge } from '../badge.component';
import { TappableCard } from '../card.component';
import { Icon } from '../icon.component';
import { Notice } from '../notice.component';
import { Sheet } from '../sheet.component';
import { Column, Row } from '../stack.component';
import { Loaded } from '../state.component';
import { Text } from '../text.component';
import { Calendar, type ClosedDays } from './calendar.component';

const NEAR_DAYS = ['today', 'tomorrow'] as const;

/** Says so when the chosen day has gone off sale, and which day took its place. */
export function DateMovedNotice({
  chosen,
  date,
}: Pick<SaleDate, 'chosen' | 'date'>) {
  const wording = useWording();
  return chosen && chosen !== date ? (
    <Notice
      tone="warning"
      text={wording.t('purchase.date.moved', {
        chosen: wording.date(chosen),
        date: wording.date(date),
      })}
    />
  ) : null;
}

interface Props {
  label: string;
  day: SaleDate;
  closed?: ClosedDays;
  onChange: (date: string) => void;
}

export function DateField({ label, day, closed, onChange }: Props) {
  const wording = useWording();
  const { date, today, onSale } = day;
  const [open, setOpen] = useState(false);
  const near = NEAR_DAYS[daysBetween(today, date)];
  return (
    <Column>
      <TappableCard
        testID="date-field"
        style={styles.field}
        onPress={() => setOpen(true)}
      >
        <Icon name="calendar-outline" />
        <Column grow gap="none">
          <Text size="caption" ink="muted">
            {label}
          </Text>
          <Row wrap style={styles.value}>
            <Text bold>{wording.date(date)}</Text>
            {near && (
              <Badge tone="accent" label={wording.t(`purchase.date.${near}`)} />
            )}
          </Row>
        </Column>
        <Icon name="chevron-down" size={18} ink="muted" />
      </TappableCard>
      <DateMovedNotice {...day} />
      <Sheet open={open} title={label} onClose={() => setOpen(false)}>
        <Loaded query={onSale}>
          {days => (
            <Calendar
              {...days}
              closed={closed}
              value={date}
              onChange={picked => {
                setOpen(false);
                onChange(picked);
              }}
            />
          )}
        </Loaded>
      </Sheet>
    </Column>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: space.md,
  },
  value: { rowGap: 0 },
});
