import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  ChoiceCard,
  ListCard,
} from '../../../shared/components/card.component';
import { Pills } from '../../../shared/components/pills.component';
import { Column, Row } from '../../../shared/components/stack.component';
import { Text } from '../../../shared/components/text.component';
import type { Traveller } from '../../../shared/routes/pass-routes.type';
import { space } from '../../../shared/theme/theme';
import { LEVELS, type PassChoices } from '../utils/pass-choice.util';

const USES = ['work', 'school'] as const;
const TRAVELLERS = ['adult', 'child'] as const;

/** A question, with its answers beside it while they fit. */
function Question<Value>({
  hint,
  ...pills
}: ComponentProps<typeof Pills<Value>> & { hint?: string }) {
  return (
    <Column gap="xs" style={styles.question}>
      <Row wrap spread>
        <Text bold>{pills.label}</Text>
        <Column style={styles.answers}>
          <Pills {...pills} />
        </Column>
      </Row>
      {hint && (
        <Text size="caption" ink="muted">
          {hint}
        </Text>
      )}
    </Column>
  );
}

interface Props {
  choices: PassChoices & { traveller: Traveller; enrolled: boolean };
  onChoose: (change: Partial<PassChoices>) => void;
}

export function HolderChoices({ choices, onChoose }: Props) {
  const { t } = useTranslation();
  const { use, traveller, level, enrolled } = choices;
  const school = use === 'school';
  return (
    <Column>
      <ListCard>
        <Question
          label={t('pass.traveller')}
          hint={t('pass.childHint')}
          options={TRAVELLERS.map(value => ({
            value,
            label: t(`common.${value}`),
          }))}
          value={traveller}
          onChange={value => onChoose({ traveller: value })}
        />
        <Question
          label={t('pass.use')}
          options={USES.map(value => ({
            value,
            label: t(`pass.uses.${value}`),
          }))}
          value={use}
          onChange={value => onChoose({ use: value })}
        />
        {school && (
          <Question
            label={t('pass.level')}
            options={LEVELS[traveller].map(value => ({
              value,
              label: t(`pass.levels.${value}`),
            }))}
            value={level}
            onChange={value => onChoose({ level: value })}
          />
        )}
      </ListCard>
      {school && level && (
        <ChoiceCard
          checkbox
          chosen={enrolled}
          onPress={() => onChoose({ enrolledAt: enrolled ? undefined : level })}
        >
          <Text size="label" bold>
            {t('pass.enrolled')}
          </Text>
          <Text size="caption" ink="muted">
            {t('pass.studentId')}
          </Text>
        </ChoiceCard>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  question: { paddingVertical: space.md, paddingHorizontal: space.lg },
  answers: { flexShrink: 1 },
});
