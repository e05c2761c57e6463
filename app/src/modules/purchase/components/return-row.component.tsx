import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../../shared/components/button.component';
import { Calendar } from '../../../shared/components/date-field/calendar.component';
import { Icon } from '../../../shared/components/icon.component';
import { Sheet } from '../../../shared/components/sheet.component';
import { Row } from '../../../shared/components/stack.component';
import { Tappable } from '../../../shared/components/tappable.component';
import { Text } from '../../../shared/components/text.component';
import { useWording } from '../../../shared/hooks/wording.hook';
import { space } from '../../../shared/theme/theme';

interface Props {
  validFrom: string;
  /** The last day on sale. */
  lastDate: string;
  returnOn?: string;
  onChange: (returnOn?: string) => void;
}

/** A row of a `ListCard` that adds, changes or removes the way back. */
export function ReturnRow({ validFrom, lastDate, returnOn, onChange }: Props) {
  const { t, date } = useWording();
  const [open, setOpen] = useState(false);
  return (
    <Row gap="none" style={styles.row}>
      <Tappable
        testID="return-field"
        style={styles.field}
        onPress={() => setOpen(true)}
      >
        <Row wrap spread style={styles.words}>
          <Text bold>{t('purchase.trip.return')}</Text>
          <Row gap="xs" style={styles.value}>
            <Text bold ink="accent">
              {returnOn ? date(returnOn) : t('purchase.trip.addReturn')}
            </Text>
            {!returnOn && <Icon name="calendar-outline" />}
          </Row>
        </Row>
      </Tappable>
      {returnOn && (
        <IconButton
          icon="close-circle"
          ink="muted"
          label={t('purchase.trip.removeReturn')}
          onPress={() => onChange(undefined)}
        />
      )}
      <Sheet
        open={open}
        title={t('purchase.trip.returnDate')}
        onClose={() => setOpen(false)}
      >
        <Calendar
          firstDate={validFrom}
          lastDate={lastDate}
          value={returnOn ?? ''}
          onChange={day => {
            setOpen(false);
            onChange(day);
          }}
        />
      </Sheet>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingRight: space.md },
  field: {
    flex: 1,
    minHeight: 52,
    paddingLeft: space.lg,
    paddingRight: space.xs,
  },
  words: { rowGap: 0 },
  value: { flexShrink: 1 },
});
