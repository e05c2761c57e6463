import type { RefusalCode, Station } from '@railticket/contract';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorText } from '../../hooks/error-text.hook';
import { themedStyles } from '../../theme/theme.hook';
import { Icon } from '../icon.component';
import { Row } from '../stack.component';
import { StationSign } from '../station-sign.component';
import { Tappable } from '../tappable.component';
import { Text } from '../text.component';
import { listRow } from './list-row.style';

export interface StationChoice {
  onChoose: (station: Station) => void;
  /** The choice is not for a ticket, so no station is blocked. */
  unrestricted?: boolean;
}

// Any other block lies in the pair, and the rider may be about to change its other end.
const UNCHOOSABLE: RefusalCode[] = ['stationNotSaleable', 'sameStation'];

export const StationRow = memo(function StationRowView({
  station,
  onChoose,
  unrestricted,
}: StationChoice & { station: Station }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const errorText = useErrorText();
  const code = unrestricted ? undefined : station.blocked;
  const note = code
    ? errorText({ code })
    : station.operator === 'partner' && t('purchase.route.partnerLine');
  return (
    <Tappable
      testID={`station-${station.id}`}
      disabled={code && UNCHOOSABLE.includes(code)}
      style={[styles.row, code && styles.blocked]}
      onPress={() => onChoose(station)}
    >
      <StationSign station={station} greyed={code !== undefined} />
      {note && (
        <Row gap="xs">
          {code && <Icon name="ban-outline" size={14} ink="muted" />}
          <Text size="caption" ink={code ? 'muted' : 'warning'}>
            {note}
          </Text>
        </Row>
      )}
    </Tappable>
  );
});

const useStyles = themedStyles(colours => ({
  row: { ...listRow(colours), gap: 2 },
  blocked: { backgroundColor: colours.sunken },
}));
