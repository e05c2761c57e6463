import { Button } from '../../../shared/components/button.component';
import { Notice } from '../../../shared/components/notice.component';
import { Column } from '../../../shared/components/stack.component';
import { useWording } from '../../../shared/hooks/wording.hook';
import type { Advice } from '../hooks/trip-advice.hook';
import { HeldNotice } from './held-notice.component';
import { OptionChoices } from './option-choices.component';

/** `brief` leaves out what the step before has already offered. */
type Props = Advice & { brief?: boolean };

/** What a rider should know before paying for a trip: a fare of the wrong age, what they hold, and what is cheaper. */
export function TripAdvice({ brief, ...advice }: Props) {
  const { t, name } = useWording();
  const { choice, riderName, onChoose, onFitParty } = advice;
  const age = choice.ownerIsChild ? 'child' : 'adult';
  const holds = !brief && choice.held.length > 0;
  const offers = !brief && choice.offered.length > 0;
  const unusable = brief ? undefined : choice.notOnExpress[0];
  const silent =
    !unusable && !onFitParty && !choice.lapsed && !holds && !offers;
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
      {holds && <HeldNotice {...advice} />}
      {unusable && (
        <Notice
          text={t('purchase.held.notOnExpress', { ticket: name(unusable) })}
        />
      )}
      {choice.lapsed && (
        <Notice tone="warning" text={t('purchase.option.lapsed')} />
      )}
      {offers && <OptionChoices choice={choice} onChoose={onChoose} />}
    </Column>
  );
}
