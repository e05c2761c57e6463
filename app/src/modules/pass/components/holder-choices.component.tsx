import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ChoiceCard } from '../../../shared/components/card.component';
import { Pills } from '../../../shared/components/pills.component';
import { Group } from '../../../shared/components/screen.component';
import { Column, Row } from '../../../shared/components/stack.component';
import { Text } from '../../../shared/components/text.component';
import type { Traveller } from '../../../shared/routes/pass-routes.type';
import { LEVELS, type PassChoices } from '../utils/pass-choice.util';

const USES = ['work', 'school'] as const;
const TRAVELLERS = ['adult', 'child'] as const;

interface Props {
  choices: PassChoices & { traveller: Traveller; enrolled: boolean };
  onChoose: (change: Partial<PassChoices>) => void;
}

export function HolderChoices({ choices, onChoose }: Props) {
  const { t } = useTranslation();
  const { use, traveller, level, enrolled } = choices;
  return (
    <>
      <Column gap="sm">
        <Row wrap spread gap="lg" style={styles.pair}>
          <Column style={styles.half}>
            <Group title={t('pass.use')}>
              <Pills
                label={t('pass.use')}
                options={USES.map(value => ({
                  value,
                  label: t(`pass.uses.${value}`),
                }))}
                value={use}
                onChange={value => onChoose({ use: value })}
              />
            </Group>
          </Column>
          <Column style={styles.half}>
            <Group title={t('pass.traveller')}>
              <Pills
                label={t('pass.traveller')}
                options={TRAVELLERS.map(value => ({
                  value,
                  label: t(`common.${value}`),
                }))}
                value={traveller}
                onChange={value => onChoose({ traveller: value })}
              />
            </Group>
          </Column>
        </Row>
        {(traveller === 'child' || use === 'school') && (
          <Text size="caption" ink="muted">
            {t('pass.childHint')}
          </Text>
        )}
      </Column>

      {use === 'school' && (
        <Group title={t('pass.level')}>
          <Pills
            label={t('pass.level')}
            options={LEVELS[traveller].map(value => ({
              value,
              label: t(`pass.levels.${value}`),
            }))}
            value={level}
            onChange={value => onChoose({ level: value })}
          />
          {level && (
            <ChoiceCard
              checkbox
              chosen={enrolled}
              onPress={() =>
                onChoose({ enrolledAt: enrolled ? undefined : level })
              }
            >
              <Text size="label" bold>
                {t('pass.enrolled')}
              </Text>
              <Text size="caption" ink="muted">
                {t('pass.studentId')}
              </Text>
            </ChoiceCard>
          )}
        </Group>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pair: { alignItems: 'flex-start' },
  half: { flexGrow: 1, flexShrink: 1 },
});
