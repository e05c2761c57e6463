import { Button } from '../../../shared/components/button.component';
import { Notice } from '../../../shared/components/notice.component';
import { Group } from '../../../shared/components/screen.component';
import { Column } from '../../../shared/components/stack.component';
import { useWording } from '../../../shared/hooks/wording.hook';
import type { Advice } from '../hooks/trip-advice.hook';
import { HeldNotice } from './held-notice.component';
import { OptionChoices } from './option-choices.component';

/** `titled` sets the options apart from other choices above them. */
type Props = Advice & { titled?: boolean };

/** What a rider should know before paying for a trip: a fare of the wrong age, what is cheaper, and what they hold. */
export function TripAdvice({ titled, ...advice }: Props) {
  const { t, name } = useWording();
  const { choice, riderName, onChoose, onFitParty } = advice;
  const age = choice.ownerIsChild ? 'child' : 'adult';
  const holds = choice.held.length > 0;
  const offers = choice.offered.length > 0;
  const unusable = choice.notOnExpress[0];
  const silent =
    !unusable && !onFitParty && !choice.lapsed && !holds && !offers;
  const options = <OptionChoices choice={choice} onChoose={onChoose} />;
  return silent ? null : (
    <Column>
      {onFitParty && (
        <Notice
          tone="warning"
          text={
            riderName
              ? t(`purchase.age.${age}.rider`, { name: riderName })
              : t(`purchase.age.${age}.own`)
          }
        >
          <Button
            look="secondary"
            label={t(`purchase.age.${age}.change`)}
            onPress={onFitParty}
          />
        </Notice>
      )}
      {unusable && (
        <Notice
          text={t('purchase.held.notOnExpress', { ticket: name(unusable) })}
        />
      )}
      {choice.lapsed && (
        <Notice tone="warning" text={t('purchase.option.lapsed')} />
      )}
      {/* The saving comes first, to be in view on a small phone. */}
      {offers &&
        (titled ? (
          <Group title={t('purchase.option.title')}>{options}</Group>
        ) : (
          options
        ))}
      {holds && <HeldNotice {...advice} />}
    </Column>
  );
}
