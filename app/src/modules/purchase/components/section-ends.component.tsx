import type { StationLabel } from '@railticket/contract';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../shared/components/button.component';
import { Card, Divider } from '../../../shared/components/card.component';
import { Column } from '../../../shared/components/stack.component';
import { StationSign } from '../../../shared/components/station-sign.component';
import { Tappable } from '../../../shared/components/tappable.component';
import { Text } from '../../../shared/components/text.component';
import type { SectionEnd } from '../../../shared/routes/purchase-routes.type';
import { radius, space } from '../../../shared/theme/theme';
import { themedStyles } from '../../../shared/theme/theme.hook';

interface Props {
  origin?: StationLabel;
  dest?: StationLabel;
  onPick: (end: SectionEnd) => void;
  onSwap: () => void;
}

export function SectionEnds({ onPick, onSwap, ...ends }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();

  function drawEnd(end: SectionEnd) {
    const station = ends[end];
    return (
      <Tappable
        testID={`section-${end}`}
        style={styles.end}
        onPress={() => onPick(end)}
      >
        <Text size="caption" ink="muted">
          {t(`purchase.section.${end}`)}
        </Text>

        {station ? (
          <StationSign station={station} size="heading" />
        ) : (
          <Text size="heading" ink="accent">
            {t('purchase.section.choose')}
          </Text>
        )}
      </Tappable>
    );
  }

  return (
    <Card style={styles.card}>
      <Column grow gap="none">
        {drawEnd('origin')}
        <Divider />
        {drawEnd('dest')}
      </Column>
      <IconButton
        icon="swap-vertical"
        label={t('purchase.section.swap')}
        disabled={!ends.origin && !ends.dest}
        style={styles.swap}
        onPress={onSwap}
      />
    </Card>
  );
}

const useStyles = themedStyles(colours => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: 0,
    paddingRight: space.md,
  },
  end: { minHeight: 72, paddingVertical: space.sm + 2 },
  swap: { borderRadius: radius.pill, backgroundColor: colours.accentSoft },
}));
