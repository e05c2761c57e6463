import { daysBetween, saleWindow } from '@railticket/rules';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useToday } from '../../hooks/clock.hook';
import { useNetwork } from '../../hooks/network.hook';
import { useSaleDate } from '../../hooks/sale-date.hook';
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
  forPass,
}: {
  chosen?: string;
  forPass?: boolean;
}) {
  const wording = useWording();
  const { date, moved } = useSaleDate(chosen, forPass);
  return moved && chosen ? (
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
  /** What the rider chose, if anything. The day that counts is `useSaleDate(value).date`. */
  value: string | undefined;
  /** Passes go on sale their own number of days ahead. */
  forPass?: boolean;
  closed?: ClosedDays;
  onChange: (date: string) => void;
}

export function DateField({ label, value, forPass, closed, onChange }: Props) {
  const wording = useWording();
  const network = useNetwork();
  const today = useToday();
  const { date } = useSaleDate(value, forPass);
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
      <DateMovedNotice chosen={value} forPass={forPass} />
      <Sheet open={open} title={label} onClose={() => setOpen(false)}>
        <Loaded query={network}>
          {({ advanceDays, passAdvanceDays }) => (
            <Calendar
              {...saleWindow(today, forPass ? passAdvanceDays : advanceDays)}
              closed={closed}
              value={date}
              onChange={day => {
                setOpen(false);
                onChange(day);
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
