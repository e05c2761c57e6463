import type { Support } from '@railticket/contract';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';
import { space } from '../theme/theme';
import { ListCard } from './card.component';
import type { IconName } from './icon.component';
import { ListRow } from './list-row.component';
import { Group } from './screen.component';
import { Row } from './stack.component';
import { Tappable } from './tappable.component';
import { Text } from './text.component';
import { showToast } from './toast.component';

interface Page {
  key: keyof Support;
  icon: IconName;
  /** For a contact, which is shown as the pack writes it and opened as this. */
  urlOf?: (address: string) => string;
}

const PAGES: Page[] = [
  {
    key: 'phone',
    icon: 'call-outline',
    urlOf: number => `tel:${number.replace(/[^+\d]/g, '')}`,
  },
  { key: 'email', icon: 'mail-outline', urlOf: email => `mailto:${email}` },
  { key: 'termsUrl', icon: 'document-text-outline' },
  { key: 'privacyUrl', icon: 'shield-checkmark-outline' },
  { key: 'commerceUrl', icon: 'business-outline' },
];

function usePages(support?: Support) {
  const { t } = useTranslation();
  return PAGES.flatMap(({ key, icon, urlOf }) => {
    const address = support?.[key];
    if (!address) {
      return [];
    }
    const onPress = () =>
      Linking.openURL(urlOf?.(address) ?? address).catch(() =>
        showToast(t('discount.railway.cannotOpen', { address }), 'danger'),
      );
    const label = t(`discount.railway.${key}`);
    return { icon, label, hint: urlOf && address, onPress };
  });
}

interface Props {
  support?: Support;
  compact?: boolean;
}

/** The railway's contacts and legal pages, as far as its pack gives them. */
export function RailwayPages({ support, compact }: Props) {
  const { t } = useTranslation();
  const pages = usePages(support);
  if (pages.length === 0) {
    return null;
  }
  return compact ? (
    <Row wrap style={styles.links}>
      {pages.map(({ label, onPress }) => (
        <Tappable key={label} role="link" style={styles.link} onPress={onPress}>
          <Text size="label" ink="accent" style={styles.underlined}>
            {label}
          </Text>
        </Tappable>
      ))}
    </Row>
  ) : (
    <Group title={t('discount.railway.title')}>
      <ListCard>
        {pages.map(page => (
          <ListRow key={page.label} {...page} />
        ))}
      </ListCard>
    </Group>
  );
}

const styles = StyleSheet.create({
  links: { rowGap: 0, columnGap: space.lg },
  link: { maxWidth: '100%' },
  underlined: { textDecorationLine: 'underline' },
});
