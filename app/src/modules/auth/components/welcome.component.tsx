import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../../shared/components/icon.component';
import { Column, Row } from '../../../shared/components/stack.component';
import { Text } from '../../../shared/components/text.component';
import { radius, space } from '../../../shared/theme/theme';
import { themedStyles } from '../../../shared/theme/theme.hook';

/** The app's name over a line that runs from the operator's track onto the partner's. */
export function Welcome({ brief }: { brief: boolean }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Column gap="sm" style={styles.welcome}>
      <Row gap="none" style={styles.line} aria-hidden>
        <View style={styles.train}>
          <Icon name="train" size={30} ink="onAccent" />
        </View>
        <View style={styles.track} />
        <View style={styles.stop} />
        <View style={styles.track} />
        <View style={styles.stop} />
        <View style={[styles.track, styles.partnerTrack]} />
        <View style={[styles.stop, styles.partnerStop]} />
      </Row>
      <Text size="title" role="heading">
        {t('common.appName')}
      </Text>
      {!brief && <Text ink="muted">{t('auth.welcome')}</Text>}
    </Column>
  );
}

const useStyles = themedStyles(colours => ({
  welcome: { paddingTop: space.xl },
  line: { marginBottom: space.lg },
  train: {
    padding: space.md,
    borderRadius: radius.card,
    backgroundColor: colours.accent,
  },
  track: {
    flex: 1,
    height: 6,
    marginHorizontal: -1,
    backgroundColor: colours.main,
  },
  stop: {
    width: 20,
    height: 20,
    zIndex: 1,
    borderWidth: 4,
    borderRadius: radius.pill,
    borderColor: colours.main,
    backgroundColor: colours.card,
  },
  partnerTrack: { backgroundColor: colours.partner },
  partnerStop: { borderColor: colours.partner },
}));
