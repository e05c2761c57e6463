import { useTranslation } from 'react-i18next';
import { Icon } from '../../../shared/components/icon.component';
import { Row } from '../../../shared/components/stack.component';
import { Tappable } from '../../../shared/components/tappable.component';
import { Text } from '../../../shared/components/text.component';
import { radius, space } from '../../../shared/theme/theme';
import { themedStyles } from '../../../shared/theme/theme.hook';
import type { Answer, Answered, Step } from '../utils/wizard.util';

interface Props {
  answered: Answered[];
  label: (step: Step, answer: Answer) => string;
  onReopen: (index: number) => void;
}

/** The conditions so far. A tap goes back to that step. */
export function AnswerChips({ answered, label, onReopen }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  return answered.length === 0 ? null : (
    <Row wrap>
      {answered.map(({ step, answer }, index) => (
        <Tappable
          key={step}
          aria-label={t('discount.change', {
            step: t(`discount.steps.${step}`),
            answer: label(step, answer),
          })}
          style={styles.chip}
          onPress={() => onReopen(index)}
        >
          <Text size="label" bold ink="accent">
            {label(step, answer)}
          </Text>
          <Icon name="close" size={16} />
        </Tappable>
      ))}
    </Row>
  );
}

const useStyles = themedStyles(colours => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: space.md,
    borderRadius: radius.sheet,
    backgroundColor: colours.accentSoft,
  },
}));
