import type { SchoolLevel, Traveller } from '@railticket/contract';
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
import { space } from '../../../shared/theme/theme';
import type { PassWishes } from '../../draft/store/draft.slice';

const USES = ['work', 'school'] as const;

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
        <Text size="caption" ink="muted" aria-live="polite">
          {hint}
        </Text>
      )}
    </Column>
  );
}

interface Props {
  holder: {
    /** Undefined is the payer. */
    id?: string;
    name: string;
    /** Linked riders who could hold it instead; undefined once the holder is settled. */
    others?: { id: string; name: string }[];
    choose: (id?: string) => void;
  };
  traveller: Traveller;
  choices: {
    use: (typeof USES)[number];
    levels: SchoolLevel[];
    level?: SchoolLevel;
    enrolled: boolean;
  };
  onChoose: (change: PassWishes) => void;
}

function Holder({ holder, traveller }: Pick<Props, 'holder' | 'traveller'>) {
  const { t } = useTranslation();
  const { id, name, others, choose } = holder;
  const priced = t(`pass.pricedFor.${traveller}`, { name });
  return others?.length ? (
    <Question
      label={t('pass.traveller')}
      hint={priced}
      options={[
        { value: undefined, label: t('pass.myself') },
        ...others.map(other => ({ value: other.id, label: other.name })),
      ]}
      value={id}
      onChange={choose}
    />
  ) : (
    <Column gap="xs" style={styles.question}>
      <Text size="label">{priced}</Text>
      {others && traveller === 'adult' && (
        <Text size="caption" ink="muted">
          {t('pass.linkHint')}
        </Text>
      )}
    </Column>
  );
}

export function HolderChoices({ choices, onChoose, ...who }: Props) {
  const { t } = useTranslation();
  const { use, levels, level, enrolled } = choices;
  const school = use === 'school';
  return (
    <Column>
      <ListCard>
        <Holder {...who} />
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
            options={levels.map(value => ({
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
