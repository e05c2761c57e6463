import { View } from 'react-native';
import { useWording } from '../../hooks/wording.hook';
import { radius } from '../../theme/theme';
import { themedStyles } from '../../theme/theme.hook';
import type { IconName } from '../icon.component';
import { IconLine } from '../icon-line.component';
import { Column, Row } from '../stack.component';
import { Tappable } from '../tappable.component';
import { Text, type Ink } from '../text.component';
import { calendarMonths, weekOf } from './calendar.util';

// Sunday red and Saturday blue, as on Japanese calendars.
const WEEKEND_INKS: Record<number, Ink> = { 0: 'danger', 6: 'accent' };

// So that seven targets of 44 pt fit a 320 pt phone.
const INTO_GUTTER = 14;

/** Days on sale that cannot be chosen all the same. */
export interface ClosedDays {
  /** Why, by date. */
  reasons: Map<string, string>;
  /** The same in a few lines, to show above the calendar. */
  legend: { icon: IconName; text: string }[];
}

interface Props {
  firstDate: string;
  lastDate: string;
  closed?: ClosedDays;
  value: string;
  onChange: (date: string) => void;
}

export function Calendar({
  firstDate,
  lastDate,
  closed,
  value,
  onChange,
}: Props) {
  const { t, date, list } = useWording();
  const styles = useStyles();

  function drawDay(day: string | null, weekday: number) {
    if (!day) {
      return <View key={weekday} style={styles.cell} />;
    }
    const reason = closed?.reasons.get(day);
    const onSale = day >= firstDate && day <= lastDate && !reason;
    const chosen = day === value;
    const ink = onSale ? WEEKEND_INKS[weekday] : 'muted';
    return (
      <Tappable
        key={weekday}
        role="radio"
        aria-label={list([date(day), reason])}
        aria-checked={chosen}
        testID={`day-${day}`}
        disabled={!onSale}
        style={[
          styles.cell,
          styles.day,
          onSale && styles.onSale,
          day === firstDate && styles.today,
          chosen && styles.chosen,
        ]}
        onPress={() => onChange(day)}
      >
        <Text
          centred
          bold={onSale}
          maxScale={1.5}
          ink={chosen ? 'onAccent' : ink}
          style={reason ? styles.struck : undefined}
        >
          {Number(day.slice(-2))}
        </Text>
      </Tappable>
    );
  }

  return (
    <Column gap="lg" style={styles.calendar}>
      <Column gap="xs" style={styles.words}>
        <Text size="label" ink="muted">
          {t(
            closed?.reasons.size
              ? 'discount.lastStart'
              : 'purchase.date.onSale',
            { last: date(lastDate) },
          )}
        </Text>
        {closed?.legend.map(({ icon, text }) => (
          <IconLine key={text} icon={icon} text={text} />
        ))}
      </Column>
      {calendarMonths(firstDate, lastDate).map(({ start, weeks }) => (
        <Column key={start} gap="xs">
          <Text bold role="heading" aria-level={2} style={styles.words}>
            {date(start, 'month')}
          </Text>
          <View role="radiogroup" aria-label={date(start, 'month')}>
            <Row gap="none" aria-hidden>
              {weekOf(start).map((day, weekday) => (
                <Text
                  key={day}
                  size="caption"
                  centred
                  maxScale={1.3}
                  ink={WEEKEND_INKS[weekday] ?? 'muted'}
                  style={styles.cell}
                >
                  {date(day, 'weekday')}
                </Text>
              ))}
            </Row>
            {weeks.map((week, index) => (
              <Row key={index} gap="none">
                {week.map(drawDay)}
              </Row>
            ))}
          </View>
        </Column>
      ))}
    </Column>
  );
}

const useStyles = themedStyles(colours => ({
  calendar: { marginHorizontal: -INTO_GUTTER },
  words: { paddingHorizontal: INTO_GUTTER },
  cell: { width: `${100 / 7}%`, minWidth: 0 },
  day: {
    minHeight: 48,
    borderRadius: radius.inner,
    borderWidth: 2,
    borderColor: colours.ground,
  },
  onSale: { backgroundColor: colours.card },
  struck: { textDecorationLine: 'line-through' },
  today: { borderColor: colours.accent },
  chosen: { backgroundColor: colours.accent },
}));
